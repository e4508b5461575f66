import { readConfig } from './config'
import { startRelay } from './server'

async function main(): Promise<void> {
  const relay = await startRelay(readConfig(process.env), console.error)
  console.log(`The relay is listening on ${relay.url}`)
}

main().catch((error: Error) => {
  console.error(`The relay cannot start.\n${error.message}\nSee docs/privacy.md for its settings.`)
  process.exitCode = 1
})
