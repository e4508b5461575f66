import { Typist } from '../../../scripts/replay/Typist'

const typed = (keys: string, setup = {}) => new Typist(setup).type(keys)

describe('corrections', () => {
  test.each([...'.,!?)،؟ '])('"%s" applies one, and one backspace takes both back', (separator) => {
    const typist = typed(`Teh${separator}`)
    expect(typist.text).toBe(`The${separator}`)
    expect(typist.backspace().text).toBe('Teh')
  })

  test.each([..."'-@/2\n"])('%j applies none', (key) => {
    expect(typed(`teh${key}`).text).toBe(`teh${key}`)
  })

  test('text that the user did not type is left alone', () => {
    expect(typed(' ', { before: 'teh' }).text).toBe('teh ')
    expect(typed('h ', { before: 'te' }).text).toBe('teh ')
  })

  test('a word under way when the language changes is left alone', () => {
    expect(typed('teh').switchLanguage().type(' ').text).toBe('teh ')
  })

  test.each(['pressShift', 'showPage', 'endRestore', 'moveCaret'])('%s ends the restore', (action) => {
    const typist = typed('teh ')
    const { session } = typist.engine
    typist.press(() => {
      if (action === 'pressShift') session.pressShift(0)
      else if (action === 'showPage') session.showPage('symbols')
      else if (action === 'endRestore') session.endRestore()
      else for (const steps of [-1, 1]) session.moveCaret(steps)
    })
    expect(typist.backspace().text).toBe('the')
  })

  test('a set phrase sways one only where no comma splits it', () => {
    expect(typed('green tez ').text).toBe('green tea ')
    expect(typed('green, tez ').text).toBe('green, tez ')
  })

  test('an obscenity typed in full is left alone', () => {
    expect(typed('shit ').text).toBe('shit ')
  })
})

describe('two spaces', () => {
  test.each([
    ['at 5  ', 'at 5. '],
    ['شكرًا  ', 'شكرًا. '],
    ['yes!  ', 'yes!  '],
    ['🌙  ', '🌙  '],
  ])('%j gives %j', (keys, text) => {
    expect(typed(keys).text).toBe(text)
  })

  test('give no period when slow, or in a special field', () => {
    const slow = typed('yes ')
    expect(slow.press(() => slow.engine.session.type(' ', 60_000)).text).toBe('yes  ')
    for (const field of ['password', 'email', 'url', 'number']) expect(typed('yes  ', { field }).text).toBe('yes  ')
  })

  test('lose their period to one backspace', () => {
    expect(typed('yes  ').backspace().text).toBe('yes ')
  })
})

describe('shortcuts', () => {
  test.each([';IA', '؛ia', ';ان', '؛ان'])('%s is the same trigger', (trigger) => {
    expect(typed(`${trigger} `).text).toBe('إن شاء الله ')
  })

  test.each(['(', '"', '«'])('fire after %s', (opener) => {
    expect(typed(`${opener};ia `).text).toBe(`${opener}إن شاء الله `)
  })

  test('answer to either set of digits, unless each has its own', () => {
    const shortcuts = [';a1', ';b٢', ';c3', ';c٣'].map((trigger, at) => ({ trigger, expansion: `e${at}` }))
    expect(typed(';a١ ;b2 ;c3 ;c٣ ', { shortcuts }).text).toBe('e0 e1 e2 e3 ')
    expect(typed(';a١', { shortcuts }).bar).toEqual(['e0'])
  })

  test('fire again when a restored trigger is deleted and typed anew', () => {
    expect(typed(';ia ').backspace().backspace().type('a ').text).toBe('إن شاء الله ')
    expect(typed(';ia ').backspace().type(' ').backspace().type(' ').text).toBe(';ia ')
  })

  test('never fire in a number field', () => {
    expect(typed(';ia ', { field: 'number' }).text).toBe(';ia ')
  })

  test('expand on space alone, and wait in the bar', () => {
    expect(typed(';ia.').text).toBe(';ia.')
    expect(typed(';ia').pick('إن شاء الله').type('.').text).toBe('إن شاء الله.')
  })

  test('a semicolon returns to the letters only at the start of a word', () => {
    const pageAfter = (before: string) => {
      const typist = new Typist({ before })
      typist.engine.session.showPage('symbols')
      return typist.type(';').engine.session.getState().page
    }
    expect([pageAfter('yes '), pageAfter('yes')]).toEqual(['letters', 'symbols'])
  })
})

describe('the bar', () => {
  test('shows the pending fix, then the typed word', () => {
    expect(typed('teh').engine.session.getState().bar.slice(0, 2)).toMatchObject([
      { text: 'the', isPending: true },
      { text: 'teh', kind: 'typed', isPending: false },
    ])
  })

  test.each(['انشاء الله', 'إنشاء الله'])('offers three words for %s', (keys) => {
    expect(typed(`غدا ${keys}`, { lang: 'ar' }).pick('إن شاء الله').text).toBe('غدا إن شاء الله ')
  })

  test.each(['إنشاء', 'إن شاء الله', 'في البيت'])('offers no other spelling of %s', (keys) => {
    const { bar } = typed(keys, { lang: 'ar' }).engine.session.getState()
    expect(bar.filter(({ kind }) => kind === 'transliteration')).toEqual([])
  })

  test('transliterates a hyphenated word whole or not at all', () => {
    expect(typed('in-sha-allah').pick('إن شاء الله').text).toBe('إن شاء الله ')
    expect(typed('zorb-allah').bar).not.toContain('الله')
  })

  test('a space that the user typed is never swallowed', () => {
    expect(typed('tomorr').pick('tomorrow').type(' ?').text).toBe('tomorrow ?')
  })
})

describe('learning', () => {
  function learns(word: string, write: (typist: Typist) => unknown, setup = {}) {
    const typist = new Typist(setup)
    for (let time = 0; time < 2; time++) {
      write(typist)
      typist.changeField((field) => field.setText(''))
    }
    return typist.engine.memory.has(word)
  }

  test('counts a word kept twice, also as the last of a sent message', () => {
    expect(learns('zorblax', (typist) => typist.type('zorblax '))).toBe(true)
    expect(learns('zorblax', (typist) => typist.type('zorblax'))).toBe(true)
  })

  test.each(['"zorblax" ', 'zorblax🌙 '])('counts the word in %j once', (keys) => {
    expect(typed(keys).engine.memory.has('zorblax')).toBe(false)
    expect(learns('zorblax', (typist) => typist.type(keys))).toBe(true)
  })

  test('offers a near miss that is not corrected once the user goes back to it, so that a tap can teach it', () => {
    const typist = new Typist()
    const { suggester, memory } = typist.engine
    jest
      .spyOn(suggester, 'rank')
      .mockReturnValue({ words: ['year', 'pear', 'par'], correction: null, standing: 'slip' })
    expect(typist.type('pyar pyar pyar').bar).not.toContain('pyar')
    expect(memory.has('pyar')).toBe(false)
    typist.type(' ').backspace().pick('pyar').type('pyar ').backspace().pick('pyar')
    expect(memory.has('pyar')).toBe(true)
  })

  test.each<[string, (typist: Typist) => unknown]>([
    ['deleted', (typist) => typist.type('zorblax ').press(() => typist.engine.session.deleteWord())],
    [
      'selected and deleted',
      (typist) =>
        typist
          .type('zorblax ')
          .changeField((field) => field.select(0, 8))
          .backspace(),
    ],
    [
      'gone back to and cut',
      (typist) =>
        typist
          .type('zorblax ')
          .changeField((field) => field.select(7))
          .backspace(),
    ],
    [
      'gone back to and deleted',
      (typist) =>
        typist
          .type('zorblax ok')
          .changeField((field) => field.select(8))
          .press(() => typist.engine.session.deleteWord()),
    ],
    ['pasted', (typist) => typist.changeField((field) => field.setText('zorblax')).type(' ')],
    ['expanded', (typist) => typist.type(';z ')],
    ['part of a link', (typist) => typist.type('zorblax.com ')],
    ['part of an address', (typist) => typist.type('zorblax@example.org ')],
  ])('does not count a word that was %s', (_how, write) => {
    expect(learns('zorblax', write, { shortcuts: [{ trigger: ';z', expansion: 'zorblax' }] })).toBe(false)
  })

  test('deleting one use of a word leaves the others counted', () => {
    const typist = typed('zorblax zorblax zorblax ').changeField((field) => field.select(0, 8))
    expect(typist.backspace().engine.memory.has('zorblax')).toBe(true)
  })

  test('counts a near miss only when the user insists', () => {
    expect(learns('teh', (typist) => typist.type('teh '), { settings: { autocorrect: false } })).toBe(false)
    expect(learns('teh', (typist) => typist.type('teh ').backspace().type(' '))).toBe(true)
    expect(learns('teh', (typist) => typist.type('teh').pick('teh'))).toBe(true)
  })

  test('keeps a capital unless it came from the sentence start', () => {
    const { memory } = typed('Zorblax came. Zorblax met Quvixa and Quvixa left ').engine
    expect(
      memory
        .toData()
        .words.map(({ word }) => word)
        .sort(),
    ).toEqual(['Quvixa', 'zorblax'])
  })

  test.each(['password', 'email', 'url', 'incognito'])('is off in %s fields', (field) => {
    expect(learns('zorblax', (typist) => typist.type('zorblax '), { field })).toBe(false)
  })
})

describe('after a swipe', () => {
  const THE = [
    [4.5, 0.5, 0],
    [6, 1.5, 100],
    [2.5, 0.5, 200],
  ]

  test('backspace removes the word and its spaces', () => {
    const typist = typed('in').swipe(THE)
    expect(typist.text).toBe('in the ')
    expect(typist.backspace().text).toBe('in')
  })

  test.each([
    ['', 'in the x'],
    ['.', 'in the x.'],
    [' end', 'in the x end'],
  ])('a letter starts a new word, with %j after the caret', (after, text) => {
    const typist = new Typist().changeField((field) => field.setText(`in${after}`, 2))
    expect(typist.swipe(THE).type('x').text).toBe(text)
  })

  test('the word before it is ended as by a space, and backspace gives that back too', () => {
    expect(typed('ramadan').swipe(THE).text).toBe('Ramadan the ')
    expect(typed('freind').swipe(THE).backspace().text).toBe('freind')
  })

  test.each(['off-', 'and/', '#'])('no space comes between it and %j', (keys) => {
    expect(typed(keys).swipe(THE).text).toBe(`${keys}the `)
  })

  test('backspace puts the caret back where it was in the middle of a text', () => {
    const typist = new Typist().changeField((field) => field.setText('in end', 2))
    expect(typist.swipe(THE).backspace().type('k').text).toBe('ink end')
  })
})

describe('replaceVisibleText', () => {
  test.each([
    [0, 0],
    [5, 5],
    [3, 9],
    [17, 17],
  ])('rewrites around a selection from %i to %i', (start, end) => {
    const typist = new Typist().changeField((field) => field.setText('i has 🤲🏽 a freind', start, end))
    expect(typist.engine.session.replaceVisibleText('i has 🤲🏽 a freind', 'I have 🤲🏽 a friend')).toBe(true)
    expect(typist.text).toBe('I have 🤲🏽 a friend')
  })

  test('refuses once the text has changed', () => {
    const typist = typed('i has a')
    expect(typist.engine.session.replaceVisibleText('i has', 'I have')).toBe(false)
    expect(typist.text).toBe('I has a')
  })

  test('leaves the text that it cannot see', () => {
    const typist = new Typist({ before: 'teh '.repeat(5000) })
    const { session } = typist.engine
    const { before } = session.visibleText()
    session.replaceVisibleText(before, before.replaceAll('teh', 'the'))
    expect(typist.text).toBe('teh '.repeat(4400) + 'the '.repeat(600))
  })
})
