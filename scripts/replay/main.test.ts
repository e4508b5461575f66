import { execFileSync } from 'node:child_process'

const LINES = [
  { id: 'trace', lang: 'en', trace: true, steps: [{ type: 'teh ' }, { key: 'backspace' }] },
  '{not json',
  {
    id: 'taps',
    lang: 'en',
    steps: [
      {
        taps: [
          [4.5, 0.5],
          [6, 1.5],
          [2.5, 0.5],
        ],
      },
    ],
  },
  { id: 'nulls', lang: 'en', field: null, before: null, steps: [{ type: 'a', key: null }] },
  'null',
  { id: 'mosque', lang: 'en', steps: [{ type: 'teh ' }, { quran: '115:1' }, { key: 'backspace' }] },
  { id: 'unshown', lang: 'en', steps: [{ pick: 'zebra' }] },
  { id: 'unknown', lang: 'en', steps: [{ jump: 1 }] },
  { id: 'verse', lang: 'ar', steps: [{ quran: '٢:٢٥٥' }] },
]

test.each([[[]], [['--', '--jitless']]])('npm run -s replay %j answers each line in order', (flags) => {
  const input = LINES.map((line) => (typeof line === 'string' ? line : JSON.stringify(line))).join('\n')
  const output = execFileSync('npm', ['run', '-s', 'replay', ...flags], { input, encoding: 'utf8', stdio: 'pipe' })
  const results = output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line))

  expect(results).toMatchObject([
    { id: 'trace', text: 'teh' },
    { id: null, error: expect.stringContaining('JSON') },
    { id: 'taps', text: 'the' },
    { id: 'nulls', text: 'a' },
    { id: null, error: expect.stringContaining('A case') },
    { id: 'mosque', text: 'the', verses: [], notice: 'No such verse.' },
    { id: 'unshown', error: expect.stringContaining('not in the bar') },
    { id: 'unknown', error: expect.stringContaining('exactly one of') },
    { id: 'verse', verses: ['2:255'], text: expect.stringMatching(/\p{sc=Arabic}/u) },
  ])
  expect(results[0].trace).toHaveLength(6)
  expect(results[0].trace[5]).toEqual(results[0].bar)
  expect(results[0].ms).toEqual(Array(5).fill(expect.any(Number)))
})
