// A list of strings in one buffer, read in place, at one byte a character. All numbers are little-endian:
//   u32 MAGIC, u32 count, u16 alphabet[256], u32 offsets[count + 1], u8 positions in the alphabet[]
const MAGIC = 0x31545850 // "PXT1"
const ALPHABET_SIZE = 256
const ALPHABET_AT = 8
const OFFSETS_AT = ALPHABET_AT + ALPHABET_SIZE * 2

/** Engines limit the number of arguments in a call. */
const CODES_PER_CALL = 8192

export function stringFromCodes(codes: Uint8Array | Uint16Array): string {
  const pieces: string[] = []
  for (let at = 0; at < codes.length; at += CODES_PER_CALL) {
    pieces.push(Reflect.apply(String.fromCharCode, null, codes.subarray(at, at + CODES_PER_CALL)))
  }
  return pieces.join('')
}

export class PackedText {
  readonly count: number
  readonly alphabet: Uint16Array
  readonly offsets: Uint32Array
  readonly letters: Uint8Array

  /** Throws on a file of another kind, or one that is cut short. */
  constructor(buffer: ArrayBuffer) {
    const [magic, count] = new Uint32Array(buffer, 0, 2)
    if (magic !== MAGIC) throw new Error('This is not a packed text file.')
    this.count = count
    this.alphabet = new Uint16Array(buffer, ALPHABET_AT, ALPHABET_SIZE)
    this.offsets = new Uint32Array(buffer, OFFSETS_AT, count + 1)
    this.letters = new Uint8Array(buffer, OFFSETS_AT + this.offsets.byteLength)
    if (this.letters.length !== this.offsets[count]) throw new Error('The packed text file is incomplete.')
  }

  at(index: number): string {
    const letters = this.letters.subarray(this.offsets[index], this.offsets[index + 1])
    const codes = new Uint16Array(letters.length)
    for (let at = 0; at < codes.length; at++) codes[at] = this.alphabet[letters[at]]
    return stringFromCodes(codes)
  }
}

export function packText(strings: readonly string[]): ArrayBuffer {
  const characters = strings.join('').split('')
  const alphabet = [...new Set(characters)].sort()
  if (alphabet.length > ALPHABET_SIZE)
    throw new Error(`A packed text holds ${ALPHABET_SIZE} distinct characters at most.`)
  const positions = new Map(alphabet.map((character, position) => [character, position]))
  const offsets = [0]
  strings.forEach((text, index) => offsets.push(offsets[index] + text.length))

  const lettersAt = OFFSETS_AT + offsets.length * 4
  const buffer = new ArrayBuffer(lettersAt + characters.length)
  new Uint32Array(buffer, 0, 2).set([MAGIC, strings.length])
  new Uint16Array(buffer, ALPHABET_AT, ALPHABET_SIZE).set(alphabet.map((character) => character.charCodeAt(0)))
  new Uint32Array(buffer, OFFSETS_AT, offsets.length).set(offsets)
  new Uint8Array(buffer, lettersAt).set(characters.map((character) => positions.get(character) ?? 0))
  return buffer
}

/** For small tables, which are parsed whole. */
export function packRecords(records: readonly object[]): ArrayBuffer {
  return packText([JSON.stringify(records)])
}

export function unpackRecords<Item>(buffer: ArrayBuffer): Item[] {
  return JSON.parse(new PackedText(buffer).at(0))
}
