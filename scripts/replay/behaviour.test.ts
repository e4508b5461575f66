import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { ReplayCase } from './cases'
import { HOSTS_WITH_CONTEXT, NO_CONTEXT, RAW_KEYS } from './habits'
import { runCase } from './runCase'
import type { FieldHabits } from './SimulatedField'
import { Typist } from './Typist'

type BehaviourCase = ReplayCase & { text?: string; suggests?: string[]; never?: string[] }

const fixture = (name: string) =>
  readFileSync(path.join(__dirname, 'fixtures', name), 'utf8')
    .trim()
    .split('\n')
const cases = fixture('behaviour.jsonl').map((line): BehaviourCase => JSON.parse(line))

async function expectToPass(behaviour: BehaviourCase, habits: FieldHabits) {
  const { text, bar } = await runCase(behaviour, habits)
  if (behaviour.text !== undefined) expect(text).toBe(behaviour.text)
  expect(bar).toEqual(expect.arrayContaining(behaviour.suggests ?? []))
  for (const word of behaviour.never ?? []) expect(bar).not.toContain(word)
}

describe.each(Object.entries(HOSTS_WITH_CONTEXT))('through %s', (_name, habits) => {
  test.each(cases)('$id', (behaviour) => expectToPass(behaviour, habits))
})

describe('through a field that shows no text', () => {
  const needsNoContext = cases.filter(({ before, steps }) => !before && !steps.some((step) => step.select))
  test.each(needsNoContext)('$id', (behaviour) => expectToPass(behaviour, NO_CONTEXT))
})

test('a raw-key field gets exactly the keys, and no bar', async () => {
  for (const behaviour of cases.filter(({ steps }) => steps.every((step) => step.type))) {
    const keys = behaviour.steps.map((step) => step.type).join('')
    expect(await runCase(behaviour, RAW_KEYS)).toMatchObject({ text: (behaviour.before ?? '') + keys, bar: [] })
  }
})

test.each(['', 'we spoke about '])('no Islamic word has a letter changed after "%s"', (before) => {
  const words = fixture('islamic-words.txt')
  const typed = words.map((word) => new Typist({ before }).type(`${word} `).text.toLowerCase())
  expect(typed).toEqual(words.map((word) => `${before}${word.toLowerCase()} `))
})

describe('an edit that is still on its way', () => {
  const edits: [string, (typist: Typist) => Typist][] = [
    ['a correction', (typist) => typist.type(' ')],
    ['a backspace', (typist) => typist.backspace()],
    ['a pick', (typist) => typist.pick('the')],
  ]
  function inFlight(edit: (typist: Typist) => Typist) {
    const typist = new Typist({}, { commandLag: 3 }).type('teh')
    typist.host.settle()
    return edit(typist)
  }

  test.each(edits)('%s deletes nothing once the message is sent', (_name, edit) => {
    for (const next of ['', 'a saved draft']) {
      const typist = inFlight(edit)
      typist.host.interrupt((field) => field.setText(next))
      expect(typist.text).toBe(next)
      expect(typist.type(' freind ').text).toBe(`${next} friend `)
    }
  })

  test.each(edits)('%s never lands in another field, even one with the same text', (_name, edit) => {
    const typist = inFlight(edit).type('x')
    typist.host.interrupt((field) => (field.fieldId = 'other'))
    expect(typist.text).toBe('teh')
    expect(typist.backspace().text).toBe('te')
  })
})
