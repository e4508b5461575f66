import { listen } from '../../../relay/server'
import { relayService } from './relayService'

const ISSUE = { start: 0, end: 2, message: 'Why', replacement: 'Hi' }

async function askServerThat(answer) {
  const server = await listen((_, response) => answer(response), '127.0.0.1', 0)
  return relayService(server.url).checkWithAi('hy').finally(server.close)
}

it('keeps only well-formed issues', async () => {
  const issues = [null, { ...ISSUE, start: '0' }, { ...ISSUE, replacement: null }, ISSUE]
  expect(await askServerThat((response) => response.end(JSON.stringify({ issues })))).toEqual({ issues: [ISSUE] })
})

it("fails on a page that is not the relay's, such as a Wi-Fi sign-in", async () => {
  await expect(askServerThat((response) => response.end('<html>'))).rejects.toThrow('no issues list')
})

it('gives up after 8 seconds', async () => {
  await expect(askServerThat(() => {})).rejects.toThrow('timeout of 8000ms')
})
