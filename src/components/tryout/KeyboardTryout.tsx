export function KeyboardTryout() {
  return null
}
