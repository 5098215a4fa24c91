import type { Size } from '@unaga/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { radius, space } from '../theme';
import { Column } from './Column';
import { Row } from './Row';

interface Props {
  renderScenery(size: Size): ReactNode;
  /** How much of the screen's height the content would like. The scenery gets the rest, within bounds. */
  contentHeight: number;
  /** Lies over the sky. */
  bar?: ReactNode;
  /** Stays in view while the rest scrolls, so that a small child always sees the way on. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A page whose header is a picture of the steppe. */
export function ScenicPage({
  renderScenery,
  contentHeight,
  bar,
  footer,
  children,
}: Props) {
  const { width, height: screenHeight } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const height =
    top +
    Math.round(
      Math.min(
        Math.max(screenHeight - top - bottom - contentHeight, 176),
        screenHeight * 0.54,
      ),
    );

  return (
    <>
      <ScrollView
        tabIndex={0}
        bounces={false}
        contentContainerStyle={styles.content}
      >
        <View style={[styles.scenery, { height }]}>
          {renderScenery({ width, height })}
          <Row style={[styles.bar, { top: top + space.gap }]}>{bar}</Row>
        </View>
        <Column>{children}</Column>
      </ScrollView>
      {footer && <Column style={styles.footer}>{footer}</Column>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  footer: { flexGrow: 0, gap: space.small, paddingTop: space.small },
  scenery: {
    overflow: 'hidden',
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  bar: { position: 'absolute', left: space.side, right: space.side },
});
