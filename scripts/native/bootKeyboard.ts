import { setImmediate as nextTurn } from 'node:timers/promises'
import vm from 'node:vm'

import { ModelFabric } from './ModelFabric'
import type { ModelShell } from './ModelShell'
import type { Platform } from './packKeyboard'

const WHAT_HERMES_LACKS = `delete Intl.Segmenter; delete Array.prototype.toSorted; delete Object.groupBy; delete globalThis.WebAssembly`
const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1, densityDpi: 480 }

/** The modules of React Native's core, which both shells link, with the constants that the bundle reads. */
const CORE_CONSTANTS = {
  PlatformConstants: { reactNativeVersion: { major: 0, minor: 86, patch: 3 }, osVersion: '17.0', Version: 36 },
  DeviceInfo: { Dimensions: { window: SCREEN, screen: SCREEN } },
  I18nManager: { isRTL: false },
  SourceCode: { scriptURL: 'file:///keyboard.jsbundle' },
  AppState: { initialAppState: 'active' },
  ...Object.fromEntries(
    [
      'ImageLoader',
      'KeyboardObserver',
      'SoundManager',
      'StatusBarManager',
      'NativeAnimatedModule',
      'NativeAnimatedTurboModule',
      'DeviceEventManager',
      'HeadlessJsTaskSupport',
    ].map((name) => [name, {}]),
  ),
}

const LISTENABLE = { addListener() {}, removeListeners() {} }

const inertModule = (constants: object) =>
  new Proxy({}, { get: (_, method) => (method === 'getConstants' ? () => constants : () => undefined) })

/** Runs a release keyboard bundle in a bare JavaScript context, with only what its shell provides. */
export function bootKeyboard(platform: Platform, script: vm.Script, shell: ModelShell) {
  const fabric = new ModelFabric()
  const errors: string[] = []
  /** The arguments of each network request, none of which is answered. */
  const requests: unknown[][] = []
  const modules: Record<string, object> = {
    ...Object.fromEntries(Object.entries(CORE_CONSTANTS).map(([name, constants]) => [name, inertModule(constants)])),
    ExceptionsManager: { reportException: (report: object) => errors.push(JSON.stringify(report)) },
    Networking: { ...LISTENABLE, sendRequest: (...request: unknown[]) => void requests.push(request) },
    NativeDOMCxx: inertModule({}),
    NativeReactNativeFeatureFlagsCxx: inertModule({}),
    NativeMicrotasksCxx: { queueMicrotask },
  }
  // An ordinary global object: Node's usual one for a context makes each use of `Math` or `Object` a slow call.
  const context = Object.assign(vm.createContext(vm.constants.DONT_CONTEXTIFY), {
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    nativeModuleProxy: modules,
    nativeFabricUIManager: fabric.manager,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (message: string, level: number) => level > 2 && errors.push(message),
    __nativeComponentRegistry__hasComponent: () => true,
    setTimeout: (work: () => void, delay: number) => setTimeout(work, delay).unref(),
    requestAnimationFrame: (work: () => void) => setTimeout(work, 16).unref(),
    cancelAnimationFrame: clearTimeout,
    clearTimeout,
    TextEncoder,
  })

  if (platform === 'android') {
    context.expo = { modules: { KeyboardShell: shell } }
  } else {
    for (const event of ['field', 'environment', 'sharedFilesChanged'] as const) {
      shell.addListener(event, ({ json }) => context.__rctDeviceEventEmitter.emit(event, json))
    }
    modules.KeyboardShell = {
      mapAsset: (name: string) => shell.loadAsset(name),
      request: (method: keyof ModelShell, args: string[], done: (failure: null, result: unknown) => void) =>
        Reflect.apply(shell[method] as () => Promise<unknown>, shell, args).then((result: unknown) =>
          done(null, result),
        ),
    }
  }

  vm.runInContext(WHAT_HERMES_LACKS, context)
  script.runInContext(context)
  context.RN$AppRegistry.runApplication('Keyboard', { rootTag: 1, initialProps: {}, fabric: true })

  let clock = 0
  const settle = async () => {
    for (let turn = 0; turn < 4; turn++) await nextTurn()
  }

  async function waitFor(testID: string) {
    const giveUp = performance.now() + 10_000
    for (;;) {
      const view = fabric.find(testID)
      if (view) return view
      if (performance.now() > giveUp) throw new Error(`${testID} was never drawn. ${errors.join('\n')}`)
      await nextTurn()
    }
  }

  /** Finds a key. The result lands a finger on it, and that result lifts the finger. */
  async function aim(key: string) {
    const { props } = await waitFor(`key-${key === ' ' ? 'space' : key}`)
    const { left, top, width, height } = props as Record<string, number>
    const surface = await waitFor('key-surface')
    return () => fabric.land(surface, left + width / 2, top + height / 2, (clock += 400))
  }

  async function tap(...keys: string[]) {
    for (const key of keys) {
      const land = await aim(key)
      const lift = land()
      lift()
      await settle()
    }
  }

  /** Presses a button outside the keys. */
  async function press(testID: string) {
    const lift = fabric.land(await waitFor(testID), 1, 1, (clock += 400))
    lift()
    await settle()
  }

  /** What React Native does with an error that escapes a handler or a timer. */
  const throwUncaught = (message: string) => context.ErrorUtils.reportFatalError(new context.Error(message))

  return { fabric, errors, requests, settle, waitFor, aim, tap, press, throwUncaught }
}
