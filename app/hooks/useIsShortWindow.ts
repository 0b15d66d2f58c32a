import { useWindowDimensions } from "react-native"

const MIN_REGULAR_WINDOW_HEIGHT = 700

/** Returns true on small phones, where decoration must give way to content. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT
}
