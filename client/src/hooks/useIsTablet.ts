import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../theme';

/** True when the window has room for two phone-width columns at the system font scale. */
export function useIsTablet() {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) > MAX_CONTENT_WIDTH;
}
