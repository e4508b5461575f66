import { createHash } from 'node:crypto'
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { XcodeProject } from '@bacons/xcode'

import { expo } from './packKeyboard'

const root = mkdtempSync(path.join(tmpdir(), 'prebuild-'))
const read = (file) => readFileSync(path.join(root, file), 'utf8')

/** Returns a fingerprint of every file that it wrote. */
function prebuild() {
  expo(['prebuild', '--no-install'], { CI: '1', APP_ID: 'org.test.keys', APP_GROUP: '', APPLE_TEAM_ID: 'TEAM' }, root)
  return ['ios', 'android', 'targets']
    .flatMap((folder) =>
      readdirSync(path.join(root, folder), { recursive: true }).map((name) => path.join(root, folder, name)),
    )
    .filter((file) => statSync(file).isFile())
    .map((file) => `${file} ${createHash('sha1').update(readFileSync(file)).digest('hex')}`)
}

/** The manifest of every installed package that has Android code. */
function libraryManifests() {
  return [...Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages), 'modules/keyboard']
    .map((folder) => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .map((file) => readFileSync(file, 'utf8'))
}

let first
beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'targets']) {
    cpSync(name, path.join(root, name), { recursive: true })
  }
  for (const name of ['node_modules', 'src']) symlinkSync(path.resolve(name), path.join(root, name))
  first = prebuild()
})
afterAll(() => rmSync(root, { recursive: true }))

test('the Xcode project embeds the extension, which packs the keyboard', () => {
  const project = XcodeProject.open(path.join(root, 'ios/IslamicArabicKeyboard.xcodeproj/project.pbxproj'))
  const [app, keyboard] = project.rootObject.props.targets
  const phase = (target, name) => target.props.buildPhases.find((each) => each.getDisplayName() === name).props
  const files = ({ files }) => files.map((file) => file.props.fileRef.props.path)
  expect(files(phase(app, 'Embed Foundation Extensions'))).toEqual(['Keyboard.appex'])
  expect(files(keyboard.getSourcesBuildPhase().props)).toEqual(['../modules/keyboard/ios/Container.swift'])
  expect(phase(keyboard, 'Pack the keyboard').shellScript).toContain('scripts/native/pack.ts ios')
  expect(keyboard.getDefaultConfiguration().props.buildSettings).toMatchObject({
    PRODUCT_BUNDLE_IDENTIFIER: 'org.test.keys.keyboard',
    APP_GROUP: 'group.org.test.keys',
    DEVELOPMENT_TEAM: 'TEAM',
    INFOPLIST_FILE: '../targets/Keyboard/Info.plist',
    IPHONEOS_DEPLOYMENT_TARGET: 16.4,
  })
})

test('the Podfile loads the extension and lifts the API limit from its pods', () => {
  expect(read('ios/Podfile')).toMatch(/post_install[^]*'APPLICATION_EXTENSION_API_ONLY'\] = 'NO'[^]*'pods\.rb'/)
})

test('both iOS targets share the group, and only the expected access is asked for', () => {
  const app = 'ios/IslamicArabicKeyboard/'
  for (const file of [
    `${app}IslamicArabicKeyboard.entitlements`,
    `${app}Info.plist`,
    'ios/.targets/Keyboard/generated.entitlements',
  ]) {
    expect(read(file)).toContain('<string>group.org.test.keys</string>')
  }
  expect(read(`${app}Info.plist`)).not.toMatch(/NSCamera|NSMicrophone/)
  expect(read('targets/Keyboard/Info.plist')).toMatch(/RequestsOpenAccess<\/key>\s*<true/)
})

test('Android asks only for the network and vibration, and backs nothing up', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml')
  // Libraries merge their own permissions in at build time, unless the app's manifest removes them.
  const requests = [manifest, ...libraryManifests()].join().match(/<uses-permission[^>]*>/g)
  const nameOf = (request) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(request)[1]
  const removed = manifest.match(/<uses-permission[^>]*tools:node="remove"/g).map(nameOf)
  expect(requests.filter((request) => nameOf(request) === 'CAMERA').length).toBeGreaterThan(1)
  expect(new Set(requests.map(nameOf).filter((name) => !removed.includes(name)))).toEqual(
    new Set(['INTERNET', 'VIBRATE']),
  )
  expect(manifest).toContain('android:allowBackup="false"')
  expect(manifest).toContain('android:dataExtractionRules="@xml/keyboard_extraction_rules"')
})

test('Gradle packs the keyboard', () => {
  expect(read('android/app/build.gradle')).toContain('modules/keyboard/pack.gradle')
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=50')
})

test('a second run changes nothing', () => expect(prebuild()).toEqual(first))
