import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, space } from '../theme';

/** A page's content: within the side margins, clear of the home bar, and no wider than reads well. */
export function Column({ style, ...rest }: ViewProps) {
  const { bottom } = useSafeAreaInsets();
  // A tab bar already keeps the page off the home bar.
  const paddingBottom =
    (use(BottomTabBarHeightContext) ? 0 : bottom) + space.inset;
  return <View style={[styles.column, { paddingBottom }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: space.inset,
    paddingTop: space.inset,
    paddingHorizontal: space.side,
  },
});
