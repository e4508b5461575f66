import { useWindowDimensions } from 'react-native'

const SHORTEST_UPRIGHT_PHONE = 500

/** True for a phone on its side, where height is scarce and width is not. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORTEST_UPRIGHT_PHONE
}
