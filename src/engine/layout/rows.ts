import type { KeyPage } from '../editing/state'
import { commaKey, DIGITS, letterKey, localDigits, periodKey, symbolKey } from './characters'
import { type CommandKey, commandKey, type Key, type LayoutChoice, type PageKey, type Slot, textKey } from './keys'
import { letterRows } from './letterRows'

// Widths are in English letter keys, of which ten fill a row.
const ROW_WIDTH = 10
const FUNCTION_WIDTH = 1.28
/** What is left beside shift and backspace when seven keys lie between them. */
const FUNCTION_MARGIN = 1.5 - FUNCTION_WIDTH
const NAMED_RETURN_WIDTH = 1.9
const MOSQUE_WIDTH = 1.9
/** However many keys share its row, the space bar keeps this much. */
const LEAST_SPACE_WIDTH = 3

const SYMBOL_ROWS = {
  symbols: [DIGITS, '-/:;()$&@"', "*#_?!'%"],
  moreSymbols: ['[]{}<>^+=\\', '|~`€£¥•°÷×', '«»…©☪ﷻﷺ'],
}

const slot = (key: Key, width = 1): Slot => ({ key, width })
const command = (id: CommandKey['id'], width = FUNCTION_WIDTH): Slot => slot(commandKey(id), width)
const only = (isWanted: boolean, ...slots: Slot[]): Slot[] => (isWanted ? slots : [])

function pageKey(page: KeyPage, choice: LayoutChoice): PageKey {
  const labels = {
    letters: choice.lang === 'ar' ? 'أ\u200Cب\u200Cج' : 'ABC',
    symbols: localDigits('123', choice),
    moreSymbols: '#+=',
  }
  return { kind: 'page', id: page, label: labels[page] }
}

function indented(row: Slot[], before: number, after: number): Slot[] {
  return row.map((each, index) => ({
    ...each,
    before: index === 0 ? before : 0,
    after: index === row.length - 1 ? after : 0,
  }))
}

function betweenFunctionKeys(first: Key, row: Slot[]): Slot[] {
  // The margins answer to the letters: a wrong letter can be corrected, and a stray shift or backspace cannot.
  return [slot(first, FUNCTION_WIDTH), ...indented(row, FUNCTION_MARGIN, FUNCTION_MARGIN), command('backspace')]
}

function letterPage(choice: LayoutChoice): Slot[][] {
  const rows = letterRows(choice.lang, choice.rowStyle)
  const [top, middle, bottom] = rows.map(({ letters }, row) =>
    [...letters].map((letter, column) => slot(letterKey(letter, row === 0 ? DIGITS[column] : undefined, choice))),
  )
  return [
    top,
    indented(middle, rows[1].indent, rows[1].indent),
    choice.lang === 'en'
      ? betweenFunctionKeys(commandKey('shift'), bottom)
      : [...indented(bottom, rows[2].indent, 0), command('backspace', 1.45)],
  ]
}

function symbolPage(page: keyof typeof SYMBOL_ROWS, choice: LayoutChoice): Slot[][] {
  const [top, middle, bottom] = SYMBOL_ROWS[page].map((row) =>
    [...row].map((symbol) => slot(symbolKey(symbol, choice))),
  )
  return [top, middle, betweenFunctionKeys(pageKey(page === 'symbols' ? 'moreSymbols' : 'symbols', choice), bottom)]
}

/** The sign that this kind of field needs most, beside the space bar unless the page has it already. */
function fieldSign(choice: LayoutChoice): Slot[] {
  if (choice.page === 'symbols') return []
  if (choice.isSearch) return [slot(textKey(':'), FUNCTION_WIDTH)]
  if (choice.fieldKind === 'email') return [slot(textKey('@', ['_', '-', '+']), FUNCTION_WIDTH)]
  return only(choice.fieldKind === 'url', slot(textKey('/', [':', '-', '_', '?', '#']), FUNCTION_WIDTH))
}

function spaceRow(choice: LayoutChoice, holdsSlimKeys: boolean): Slot[] {
  const start = [
    slot(pageKey(choice.page === 'letters' ? 'symbols' : 'letters', choice), FUNCTION_WIDTH),
    ...only(choice.hasNextKeyboardKey, command('nextKeyboard')),
    command('language'),
    ...only(holdsSlimKeys, command('settings'), command('islamic')),
  ]
  const end = [
    ...fieldSign(choice),
    ...only(holdsSlimKeys, slot(commaKey(choice)), slot(periodKey(choice))),
    ...only(choice.hasPicturesKey && choice.fieldKind === 'text', command('pictures')),
    command('enter', choice.action === 'newline' ? FUNCTION_WIDTH : NAMED_RETURN_WIDTH),
  ]
  const taken = [...start, ...end].reduce((sum, { width }) => sum + width, 0)
  // A row that holds the slim keys is on a wide screen, where narrower keys are still large.
  const rowWidth = holdsSlimKeys ? ROW_WIDTH * 1.6 : ROW_WIDTH
  return [...start, command('space', Math.max(LEAST_SPACE_WIDTH, rowWidth - taken)), ...end]
}

function numberPad(choice: LayoutChoice, holdsSlimKeys: boolean): Slot[][] {
  const side = 0.7
  const digits = (row: string) => [...row].map((digit) => slot(textKey(digit)))
  const corner = choice.hasNextKeyboardKey ? commandKey('nextKeyboard') : textKey('#', ['*'])
  const rows = [
    [...digits('123'), slot(textKey('-', ['/', ':', '(', ')']), side)],
    [...digits('456'), slot(textKey('+', ['*', '#']), side)],
    [...digits('789'), command('backspace', side)],
    [slot(corner), ...digits('0'), command('space', 1), command('enter', side)],
  ]
  const slimKeys = [commandKey('settings'), commandKey('islamic'), commaKey(choice), periodKey(choice)]
  return rows.map((row, index) => [...only(holdsSlimKeys, slot(slimKeys[index], side)), ...row])
}

/** The four rows of keys. Where there is no room for the slim row, they hold its keys too. */
export function mainRows(choice: LayoutChoice, hasSlimRow: boolean): Slot[][] {
  const holdsSlimKeys = !hasSlimRow && !choice.isSearch
  if (choice.fieldKind === 'number') return numberPad(choice, holdsSlimKeys)
  const page = choice.page === 'letters' ? letterPage(choice) : symbolPage(choice.page, choice)
  return [...page, spaceRow(choice, holdsSlimKeys)]
}

/** Gear, mosque, comma and period. A number is a blank, which answers to whichever key is nearest. */
export function slimRow(choice: LayoutChoice): (Slot | number)[] {
  const half = (ROW_WIDTH - MOSQUE_WIDTH) / 2
  return [
    command('settings'),
    half - FUNCTION_WIDTH,
    command('islamic', MOSQUE_WIDTH),
    half - 2 * FUNCTION_WIDTH,
    slot(commaKey(choice), FUNCTION_WIDTH),
    slot(periodKey(choice), FUNCTION_WIDTH),
  ]
}
