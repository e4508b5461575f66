import { transformSync } from '@babel/core'

import trimReactNative from './trimReactNative'

const transform = (code, filename = 'Panel.ts') =>
  transformSync(code, {
    filename,
    configFile: false,
    presets: ['@babel/preset-typescript'],
    plugins: [[trimReactNative, { keep: ['View'] }]],
  }).code

const GETTERS = `module.exports = { get View() { return require('./View') }, get Modal() { return require('./Modal') } }`

test("drops the other exports from React Native's index, and from no other file", () => {
  expect(transform(GETTERS, 'node_modules/react-native/index.js').match(/\.\/\w+/g)).toEqual(['./View'])
  expect(transform(GETTERS, 'node_modules/other/index.js').match(/\.\/\w+/g)).toEqual(['./View', './Modal'])
})

test.each([
  `import { Modal } from 'react-native'; draw(Modal)`,
  `import { Modal as View } from 'react-native'; draw(View)`,
  `var native = require('react-native'); draw(native.Modal)`,
  `import * as native from 'react-native'; draw(native.Modal)`,
])('refuses %s', (code) => expect(() => transform(code)).toThrow('Add Modal to KEYBOARD_EXPORTS'))

test('lets types and other packages through', () => {
  const code = `import { View, ViewProps, type Modal } from 'react-native'; import { Switch } from 'other'; draw(View, Switch)`
  expect(transform(code)).toContain('draw(View, Switch)')
})
