export function hasCapital(word: string): boolean {
  return word !== word.toLowerCase()
}

/** Two or more letters, all capitals. */
export function isAllCapitals(word: string): boolean {
  return /[A-Z].*[A-Z]/.test(word) && word === word.toUpperCase()
}

/** A word with at least the capitals that were typed. One with its own pattern, such as iPhone, keeps that. */
export function withTypedCapitals(spelling: string, typed: string): string {
  if (isAllCapitals(typed)) return spelling.toUpperCase()
  if (!hasCapital(typed.charAt(0)) || /^\S+[A-Z]/.test(spelling)) return spelling
  return spelling.charAt(0).toUpperCase() + spelling.slice(1)
}
