import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { MAX_CONTENT_WIDTH, space } from '../theme';

/** The side margin of a `Column`, which narrows to leave large text more room. */
export const useColumnMargin = () =>
  useIsLargeText() ? space.small : space.side;

/** A page's content: within the side margins, clear of the home bar, and no wider than reads well. */
export function Column({ style, ...rest }: ViewProps) {
  const { bottom } = useSafeAreaInsets();
  // A tab bar already keeps the page off the home bar.
  const paddingBottom =
    (use(BottomTabBarHeightContext) ? 0 : bottom) + space.inset;
  const paddingHorizontal = useColumnMargin();
  return (
    <View
      style={[styles.column, { paddingBottom, paddingHorizontal }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: space.inset,
    paddingTop: space.inset,
  },
});
