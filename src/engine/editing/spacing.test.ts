import { Typist } from '../../../scripts/replay/Typist'

/** The caret is at the bar, or the text between two bars is selected. */
function at(marked) {
  const [start, end] = [marked.indexOf('|'), marked.lastIndexOf('|')]
  return new Typist().changeField((field) => field.setText(marked.replaceAll('|', ''), start, Math.max(start, end - 1)))
}

describe.each(['""', '“”', '«»', '[]', '()', '**'])('between %s', ([open, close]) => {
  test('the closing sign applies a correction', () => {
    expect(new Typist().type(`${open}teh${close}`).text).toBe(`${open}the${close}`)
  })

  test('the closing sign swallows the space after a pick', () => {
    expect(new Typist().type(`${open}tomorr`).pick('tomorrow').type(close).text).toBe(`${open}tomorrow${close}`)
  })

  test('a pick adds no space before the closing sign', () => {
    expect(at(`${open}tomo|row${close}`).pick('tomorrow').text).toBe(`${open}tomorrow${close}`)
  })
})

test.each([
  ['', ':', 'tomorrow:'],
  ['', "'s ", "tomorrow's "],
  ['', " 'ok'", "tomorrow 'ok'"],
  ['', '…', 'tomorrow…'],
  ['', '"', 'tomorrow "'],
  ['"yes" ', '"', '"yes" tomorrow "'],
  ['2 * ', '*', '2 * tomorrow *'],
])('after %j and a pick, %s gives %j', (before, sign, text) => {
  expect(new Typist({ before }).type('tomorr').pick('tomorrow').type(sign).text).toBe(text)
})

test.each([': yes', '; yes', '-ish'])('a pick adds no space before %j', (after) => {
  expect(at(`tomo|row${after}`).pick('tomorrow').text).toBe(`tomorrow${after}`)
})

test('words are predicted straight after punctuation, and bring their own space and capital', () => {
  const typist = new Typist({ sentenceCapitals: true }).type('yes.')
  expect(typist.pick('The').text).toBe('Yes. The ')
  expect(new Typist().type('see example.').type('org/a?').bar).toEqual([])
})

describe('in front of another word', () => {
  test.each([
    ['teh ', 'see the you'],
    ['ramadan ', 'see Ramadan you'],
    ['eid-ul-fitr ', 'see Eid-ul-Fitr you'],
    [';ia ', 'see إن شاء الله you'],
    ['المستشقى ', 'see المستشفى you'],
  ])('%j is a word of its own', (keys, text) => {
    expect(at('see |you').type(keys).text).toBe(text)
  })

  test.each(['at', 'is', 'and'])('%s is not taken for the end of a longer word', (following) => {
    for (const [keys, word] of Object.entries({ teh: 'the', wiht: 'with' })) {
      expect(at(`|${following}`).type(`${keys} `).text).toBe(`${word} ${following}`)
    }
  })

  test('a name counts as such a word', () => {
    expect(at('see |Zorblax').type('teh ').text).toBe('see the Zorblax')
  })

  test('a pick leaves that word', () => {
    expect(at('see you |night').type('tomorr').pick('tomorrow').text).toBe('see you tomorrow night')
  })

  test('letters that mend that word are part of it', () => {
    expect(at('see |omorow').type('t').pick('tomorrow').text).toBe('see tomorrow ')
  })

  test.each([
    ['wek|come', 'welcome'],
    ['satr|day', 'Saturday'],
    ['ton|night', 'tonight'],
  ])('%s is one mistyped word', (marked, word) => {
    const [keys, following] = marked.split('|')
    expect(at(`|${following}`).type(keys).pick(word).text).toBe(`${word} `)
  })

  test.each(['teh.', 'quran.', 'eid-ul-fitr.'])('%j starts an address, and is left alone', (keys) => {
    expect(at('|me@example.org').type(keys).text).toBe(`${keys}me@example.org`)
  })

  test('a space inside a longer trigger expands nothing', () => {
    expect(at(';sa|l').type(' ').text).toBe(';sa l')
  })
})

test('a word selected whole is replaced from the bar, and part of one is not', () => {
  expect(at('see you |tomorow| night').pick('tomorrow').text).toBe('see you tomorrow night')
  for (const marked of ['|tomo|row', 'to|morow|', '|see tomorow|', '|tomorow|.com']) expect(at(marked).bar).toEqual([])
})

test('one backspace takes back a phrase that was hit in the middle of a word', () => {
  const typist = new Typist().type('fre')
  expect(typist.press(() => typist.engine.session.insertPhrase('Ameen')).text).toBe('fre Ameen ')
  expect(typist.backspace().type('ind ').text).toBe('friend ')
})
