import { readdirSync, readFileSync } from 'node:fs'

import kotlin from '@ast-grep/lang-kotlin'
import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage } from '@ast-grep/napi'

import { CONTEXT_LIMIT } from '@/engine/field/protocol'

const KOTLIN = 'modules/keyboard/android/src/main/java/org/islamickeyboard'
const SWIFT = 'targets/Keyboard'
const read = (file) => readFileSync(file, 'utf8')
const names = (text, pattern) => [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort()
const EXPO_FUNCTION = /Function(?:<.*>)?\("(\w+)"\)/g

registerDynamicLanguage({ swift, kotlin })
const errors = (language, text) =>
  parse(language, text)
    .root()
    .findAll({ rule: { kind: 'ERROR' } })
    .map((node) => node.text())

describe.each([
  ['swift', /\.swift$/, [SWIFT, 'modules/keyboard/ios']],
  ['kotlin', /\.kt$/, [KOTLIN]],
])('%s', (language, extension, folders) => {
  const files = folders.flatMap((folder) => readdirSync(folder).map((name) => `${folder}/${name}`))
  test.each(files.filter((file) => extension.test(file)))('%s parses', (file) => {
    expect(errors(language, read(file))).toEqual([])
  })
  test('the parser notices a fault', () => expect(errors(language, 'class A { ) = ( }')).not.toEqual([]))
})

describe('names agree with the TypeScript', () => {
  const contract = read('src/keyboard/host/Shell.ts')
  const ios = read(`${SWIFT}/Shell.swift`)
  const android = read(`${KOTLIN}/ShellModule.kt`)

  test('methods', () => {
    const methods = names(contract, /^ {2}(?!addListener)(\w+)\(/gm)
    expect(names(android, EXPO_FUNCTION)).toEqual(methods)
    expect([...names(ios, /case "(\w+)":/g), 'loadAsset'].sort()).toEqual(methods)
    expect(names(read('targets/KeyboardReact/ShellModule.cpp'), /methodMap_\["(\w+)"\]/g)).toEqual(
      names(read('src/keyboard/host/systemHost.ios.ts'), /\bnative\.(\w+)/g),
    )
  })

  test('events', () => {
    const events = names(/type ShellEvent = .*/.exec(contract)[0], /'(\w+)'/g)
    expect(names(ios, /emit\("(\w+)"/g)).toEqual(events)
    expect(names(/Events\(.*/.exec(android)[0], /"(\w+)"/g)).toEqual(events)
    const senders = read(`${KOTLIN}/KeyboardService.kt`) + read(`${KOTLIN}/FieldEditor.kt`)
    expect(names(senders, /emit\("(\w+)"/g)).toEqual(events)
  })

  test('commands and the context limit', () => {
    const commands = names(read('src/engine/field/protocol.ts'), /\{ type: '(\w+)'/g)
    expect(names(read(`${SWIFT}/FieldEditor.swift`), /case "(\w+)":/g)).toEqual(commands)
    expect(names(read(`${KOTLIN}/FieldEditor.kt`), /"(\w+)" ->/g)).toEqual(commands)
    expect(read(`${SWIFT}/Field.swift`)).toContain(`contextLimit = ${CONTEXT_LIMIT}\n`)
    expect(read(`${KOTLIN}/FieldEditor.kt`)).toContain(`CONTEXT_LIMIT = ${CONTEXT_LIMIT}\n`)
  })

  test("the app's module", () => {
    const required = read('src/services/phone/types.ts') + read('src/sharing/files.ts')
    const methods = names(required, /^ {2}(\w+)\(/gm)
    expect(names(read('modules/keyboard/ios/PhoneModule.swift'), EXPO_FUNCTION)).toEqual(methods)
    expect(names(read(`${KOTLIN}/PhoneModule.kt`), EXPO_FUNCTION)).toEqual(methods)
  })
})
