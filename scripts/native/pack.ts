// Usage: pack.ts ios|android FOLDER. Xcode and Gradle run this on every build.
import { packKeyboard, PLATFORMS } from './packKeyboard'

const [platformName, folder] = process.argv.slice(2)
const platform = PLATFORMS.find((name) => name === platformName)
if (!platform || !folder) {
  console.error('Usage: pack.ts ios|android FOLDER')
  process.exit(2)
}
packKeyboard(platform, folder)
