import { DeviceEventEmitter, type TurboModule, TurboModuleRegistry } from 'react-native'

import { nativeHost } from './nativeHost'
import type { Shell } from './Shell'

/** `targets/KeyboardReact/ShellModule.cpp`, which passes each request on to `Shell.swift`. */
interface ShellModule extends TurboModule {
  request<Result>(method: string, args: string[], done: (failure: string | null, result: Result) => void): void
  mapAsset(name: string): ArrayBuffer
}

const native = TurboModuleRegistry.getEnforcing<ShellModule>('KeyboardShell')

function request<Result>(method: keyof Shell, ...args: string[]): Promise<Result> {
  return new Promise((resolve, reject) =>
    native.request<Result>(method, args, (failure, result) =>
      failure === null ? resolve(result) : reject(new Error(`${method} failed: ${failure}`)),
    ),
  )
}

export const systemHost = nativeHost('ios', {
  addListener: (event, listener) => DeviceEventEmitter.addListener(event, (json: string) => listener({ json })),
  connect: () => request('connect'),
  send: (command) => request('send', command),
  setHeight: (points) => request('setHeight', String(points)),
  vibrate: () => request('vibrate'),
  nextKeyboard: () => request('nextKeyboard'),
  readClipboard: () => request('readClipboard'),
  pictureUri: (fileName) => request('pictureUri', fileName),
  sendSticker: (fileName) => request('sendSticker', fileName),
  readFile: (area, name) => request('readFile', area, name),
  writeFile: (area, name, text) => request('writeFile', area, name, text),
  loadAsset: async (name) => native.mapAsset(name),
})
