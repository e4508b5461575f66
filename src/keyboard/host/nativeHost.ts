import type { KeyboardHost } from './KeyboardHost'
import type { Shell } from './Shell'

/** The host of the system keyboard, over either platform's shell. */
export function nativeHost(platform: 'ios' | 'android', shell: Shell): KeyboardHost {
  return {
    platform,
    connect(listener) {
      const subscriptions = [
        shell.addListener('environment', ({ json }) => listener.onEnvironment(JSON.parse(json))),
        shell.addListener('field', ({ json }) => listener.onField(JSON.parse(json))),
        shell.addListener('sharedFilesChanged', () => listener.onSharedFilesChanged()),
      ]
      void shell.connect()
      return () => subscriptions.forEach((subscription) => subscription.remove())
    },
    send: (command) => void shell.send(JSON.stringify(command)),
    setHeight: (points) => void shell.setHeight(points),
    vibrate: () => void shell.vibrate(),
    nextKeyboard: () => void shell.nextKeyboard(),
    readClipboard: () => shell.readClipboard(),
    pictureUri: (fileName) => shell.pictureUri(fileName),
    sendSticker: (fileName) => shell.sendSticker(fileName),
    readFile: (area, name) => shell.readFile(area, name),
    writeFile: (area, name, text) => shell.writeFile(area, name, text),
    loadAsset: (name) => shell.loadAsset(name),
  }
}
