import { existsSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { BatchTypist } from './BatchTypist'
import { EvalData, HALVES } from './data'
import { type Figure, MEASURES } from './figures'

const USAGE = `Usage: npm run eval -- FOLDER [--half ${HALVES.join('|')}] [--only FILE_PREFIX] [--misses]
FOLDER holds typing/ and text/.`

function main(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      half: { type: 'string', default: 'all' },
      only: { type: 'string', default: '' },
      misses: { type: 'boolean', default: false },
    },
  })
  if (positionals.length !== 1) throw new Error('Name one folder.')
  const folder = path.resolve(process.env.INIT_CWD ?? '.', positionals[0])
  if (!existsSync(folder)) throw new Error(`There is no folder ${folder}.`)
  const half = HALVES.find((name) => name === values.half)
  if (!half) throw new Error(`There is no half called ${values.half}.`)
  const measures = MEASURES.filter(([file]) => file.startsWith(values.only))
  if (measures.length === 0) throw new Error(`No file's name starts with ${values.only}.`)

  const typist = new BatchTypist()
  const data = new EvalData(folder, half)
  console.log(`${'File'.padEnd(22)}${'Measure'.padEnd(28)}${'%'.padStart(6)}  Target`)
  for (const [file, measure] of measures) {
    for (const figure of measure(typist, data)) {
      console.log(
        `${file.padEnd(22)}${figure.label.padEnd(28)}${figure.value.toFixed(2).padStart(6)}  ${verdict(figure)}`.trimEnd(),
      )
      for (const { before, typed, committed, intended, bar } of values.misses ? figure.misses : []) {
        console.log(`    ${before.slice(-30)}[${typed}] gave ${committed}, meant ${intended}; bar: ${bar.join(' | ')}`)
      }
    }
  }
}

function verdict({ value, atLeast, atMost }: Figure): string {
  if (atLeast !== undefined) return `≥ ${atLeast}${value >= atLeast ? '' : '  MISSED'}`
  return atMost === undefined ? '' : `≤ ${atMost}${value <= atMost ? '' : '  MISSED'}`
}

try {
  main()
} catch (error) {
  console.error(`${error instanceof Error ? error.message : error}\n${USAGE}`)
  process.exitCode = 2
}
