import { useWindowDimensions } from 'react-native';

/** Below this window width, divided by the font scale, a long word no longer fits beside an icon. */
const MIN_SCALED_WIDTH = 260;

/** True when the system font scale leaves too little width for side-by-side layouts. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
