import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import vm from 'node:vm'

import { CHECK_PATH } from '@/engine/check/protocol'

import { bootKeyboard } from './bootKeyboard'
import { ModelShell } from './ModelShell'
import { bundle, KEYBOARD_BUNDLE, KEYBOARD_FONTS, packKeyboard, PLATFORMS } from './packKeyboard'

const HERMES_MAGIC = 'c61fbc03c103191f'
const REACT_NATIVE =
  /^(react|react-native|scheduler|metro-runtime|@react-native\/.*|@babel\/runtime|abort-controller|base64-js|event-target-shim|flow-enums-runtime|invariant|memoize-one|nullthrows|promise|regenerator-runtime|stacktrace-parser|whatwg-fetch)$/
const OURS = ['@shopify/flash-list', 'axios', 'date-fns', 'lodash.debounce', 'react-native-toast-message', 'tslib']

const folder = mkdtempSync(path.join(tmpdir(), 'bundles-'))
afterAll(() => rmSync(folder, { recursive: true }))
jest.setTimeout(600_000)

const APP_FILE = readFileSync('src/sharing/version1.sample.json', 'utf8')
const RELAY = 'https://relay.test'
process.env.EXPO_PUBLIC_RELAY_URL = RELAY

describe.each(PLATFORMS)('%s', (platform) => {
  const at = (name) => path.join(folder, platform, name)

  test('the app compiles to Hermes bytecode', () => {
    bundle('app', platform, at('app.hbc'), ['--bytecode'])
    expect(readFileSync(at('app.hbc')).toString('hex', 0, 8)).toBe(HERMES_MAGIC)
  })

  test('the keyboard packs into 2 MB of bytecode, with its data and fonts', () => {
    packKeyboard(platform, at('packed'))
    const bytecode = readFileSync(at(`packed/${KEYBOARD_BUNDLE}`))
    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC)
    expect(bytecode.length).toBeLessThanOrEqual(2_000_000)
    expect(readdirSync(at('packed/data'))).toEqual(readdirSync('public/data'))
    expect(readdirSync(at('packed/fonts'))).toHaveLength(KEYBOARD_FONTS.length)
  })

  describe('the release keyboard bundle', () => {
    let script
    beforeAll(() => {
      bundle('keyboard', platform, at('keyboard.js'), ['--sourcemap-output', at('keyboard.map')])
      script = new vm.Script(readFileSync(at('keyboard.js'), 'utf8'))
    })

    test('holds only the allowed packages', () => {
      const { sources } = JSON.parse(readFileSync(at('keyboard.map'), 'utf8'))
      const packages = new Set(sources.flatMap((file) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(file)?.[1] ?? []))
      const allowed = platform === 'android' ? [...OURS, 'expo-modules-core'] : OURS
      expect(packages).toContain('react-native')
      expect([...packages].filter((name) => !REACT_NATIVE.test(name) && !allowed.includes(name))).toEqual([])
    })

    test('corrects, restores and switches to Arabic', async () => {
      const shell = new ModelShell()
      const { tap, errors } = bootKeyboard(platform, script, shell)
      await tap(...'teh ')
      expect(shell.field.text).toBe('the ')
      await tap('backspace')
      expect(shell.field.text.trimEnd()).toBe('teh')
      await tap('language', 'ب')
      expect(shell.field.text).toMatch(/^teh ?ب$/)
      expect(errors).toEqual([])
    })

    test.each(['settings', 'islamic', 'pictures'])(
      'opens the %s panel, in text that a shell can draw',
      async (panel) => {
        const { fabric, tap, press, waitFor, settle, errors } = bootKeyboard(platform, script, new ModelShell())
        await waitFor('key-q')
        const views = fabric.views()
        await tap(panel)
        await waitFor(`${panel}-panel`)
        await settle()
        const texts = [...views, ...fabric.views()].map((view) => view.props).filter((props) => props.fontSize)
        expect(new Set(texts.map((text) => text.allowFontScaling))).toEqual(new Set([false]))
        expect(KEYBOARD_FONTS).toEqual(expect.arrayContaining(texts.flatMap((text) => text.fontFamily ?? [])))
        await press('panel-back')
        await waitFor('key-q')
        expect(errors).toEqual([])
      },
    )

    test('survives an uncaught error, and logs none of its message', async () => {
      const shell = new ModelShell()
      const { tap, throwUncaught, errors } = bootKeyboard(platform, script, shell)
      throwUncaught('Cannot read "my secret"')
      await tap(...'hi')
      expect(shell.field.text).toBe('hi')
      expect(errors.join()).toContain('"isFatal":false')
      expect(errors.join()).not.toContain('secret')
    })

    test.each([false, true])(
      'with the AI check set to %s, sends only a checked message, with no cookies',
      async (isOn) => {
        const shell = new ModelShell()
        const settings = { aiCheckEnabled: { at: 1, value: isOn } }
        await shell.writeFile('shared', 'app.json', JSON.stringify({ ...JSON.parse(APP_FILE), settings }))
        const { tap, press, waitFor, requests, errors } = bootKeyboard(platform, script, shell)
        await tap(...'see you soon ')
        expect(requests).toEqual([])
        await press('check-button')
        await waitFor('check-strip')
        const sent = requests.map((request) =>
          platform === 'ios' ? request[0] : { url: request[1], data: request[4], withCredentials: request[8] },
        )
        const check = { url: RELAY + CHECK_PATH, data: { string: '{"text":"see you soon "}' }, withCredentials: false }
        expect(sent).toMatchObject(isOn ? [check] : [])
        expect(errors).toEqual([])
      },
    )

    test('keeps keys pressed while the dictionaries load', async () => {
      const shell = new ModelShell()
      let release
      shell.dataReady = new Promise((resolve) => (release = resolve))
      const { tap, settle } = bootKeyboard(platform, script, shell)
      await tap(...'hel')
      release()
      await settle()
      await tap(...'lo teh ')
      expect(shell.field.text).toBe('hello the ')
    })
  })
})
