import type { Size } from '@unaga/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useIsTablet } from '../hooks/useIsTablet';
import { colors, radius, space } from '../theme';
import { AutoSizer } from './AutoSizer';
import { Column } from './Column';
import { Row } from './Row';

interface Props {
  renderScenery(size: Size): ReactNode;
  /** Fixes the scenery at this fraction of the screen's height, so that a control keeps its position when the content changes. */
  sceneryFraction?: number;
  /** Lies over the sky. */
  bar?: ReactNode;
  /** Stays in view while the rest scrolls, so that a small child always sees the way on. */
  footer?: ReactNode;
  children: ReactNode;
}

const MIN_SCENERY_HEIGHT = 176;

/** A page whose header is a picture of the steppe, which grows into the height that the content leaves. */
export function ScenicPage({
  renderScenery,
  sceneryFraction,
  bar,
  footer,
  children,
}: Props) {
  const { height } = useSafeAreaFrame();
  const { top } = useSafeAreaInsets();
  const toSceneryHeight = (fraction: number) =>
    top + Math.max(MIN_SCENERY_HEIGHT, Math.round(height * fraction));
  const maxFraction = useIsTablet() ? 0.64 : 0.54;
  const sceneryBounds = {
    height: toSceneryHeight(sceneryFraction ?? 0.24),
    maxHeight: toSceneryHeight(sceneryFraction ?? maxFraction),
  };

  return (
    <>
      <ScrollView
        tabIndex={0}
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.scenery, sceneryBounds]}>
          <AutoSizer>{renderScenery}</AutoSizer>
          <Row style={[styles.bar, { top: top + space.gap }]}>{bar}</Row>
        </View>
        <Column>{children}</Column>
      </ScrollView>
      {footer && (
        <View style={styles.divider}>
          <Column style={styles.footer}>{footer}</Column>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  divider: { borderTopWidth: 1, borderColor: colors.line },
  footer: { flexGrow: 0, gap: space.small, paddingTop: space.small },
  scenery: {
    // Far above the Column's flexGrow, so the Column grows only once this has reached maxHeight.
    flexGrow: 1000,
    overflow: 'hidden',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  bar: { position: 'absolute', left: space.side, right: space.side },
});
