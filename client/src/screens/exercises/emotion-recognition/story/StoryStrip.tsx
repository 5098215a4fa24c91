import type { Size } from '@unaga/core';
import { PANEL_MS } from '@unaga/core/exercises/emotion-recognition/whatHappened';
import { chunk, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useTaskClock } from '../../../../player/views/motion';
import { colors, radius, shadows } from '../../../../theme';
import { PANEL, type Cutout } from './cutouts';
import { Panel } from './Panel';

const BORDER = 3;
const MARGIN = 2;
const PANEL_SPACING = 2 * (BORDER + MARGIN);
const FADE_MS = 200;

/** Panel indexes by row, for each panel count, when the area is tall enough for single-panel rows. */
const tallLayouts: Record<number, number[][]> = {
  2: [[0], [1]],
  4: [[0], [1, 2], [3]],
  5: [[0, 1], [2, 3], [4]],
  6: [[0], [1, 2], [3, 4], [5]],
};

const getPanelScale = (width: number, height: number) =>
  Math.min(
    (width - PANEL_SPACING) / PANEL.width,
    (height - PANEL_SPACING) / PANEL.height,
  );

/** Two panels per row, unless the spare height can enlarge some panels without shrinking any. */
function layOutRows(panelCount: number, area: Size) {
  const pairedRows = chunk(range(panelCount), 2);
  const pairScale = getPanelScale(
    area.width / 2,
    area.height / pairedRows.length,
  );
  const pairHeight = PANEL.height * pairScale + PANEL_SPACING;

  const tallRows = tallLayouts[panelCount];
  const singleRowCount = tallRows.filter(row => row.length === 1).length;
  const spareHeight =
    area.height - (tallRows.length - singleRowCount) * pairHeight;
  const singleScale = getPanelScale(area.width, spareHeight / singleRowCount);

  if (singleScale <= pairScale) {
    return pairedRows.map(indexes => ({ indexes, scale: pairScale }));
  }
  return tallRows.map(indexes => ({
    indexes,
    scale: indexes.length === 1 ? singleScale : pairScale,
  }));
}

interface FadeInProps {
  elapsedMs: SharedValue<number>;
  startMs: number;
  children: ReactNode;
}

function FadeIn({ elapsedMs, startMs, children }: FadeInProps) {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp((elapsedMs.value - startMs) / FADE_MS, 0, 1),
  }));
  return <Animated.View style={fadeStyle}>{children}</Animated.View>;
}

interface Props {
  panels: Cutout[][];
  area: Size;
  isRevealing: boolean;
  /** The middle panel that explains the answer. The other middle panels are dimmed. */
  decisiveIndex: number | null;
}

/** A comic strip. All numbered frames show from the start, and their pictures fade in one by one. */
export function StoryStrip({
  panels,
  area,
  isRevealing,
  decisiveIndex,
}: Props) {
  const { t } = useTranslation();
  const elapsedMs = useTaskClock(
    isRevealing ? 'running' : 'ended',
    panels.length * PANEL_MS,
  );

  function getOverlayStyle(index: number) {
    const isMiddlePanel = index > 0 && index < panels.length - 1;
    if (decisiveIndex === null || !isMiddlePanel) {
      return null;
    }
    return index === decisiveIndex ? styles.highlighted : styles.dimmed;
  }

  return (
    <View accessible role="img" aria-label={t('exercises.what_happened.story')}>
      {layOutRows(panels.length, area).map(({ indexes, scale }) => (
        <View key={indexes[0]} style={styles.row}>
          {indexes.map(index => (
            <View key={index} style={styles.frame}>
              <View style={styles.emptyPanel}>
                <Panel cutouts={[]} number={index + 1} scale={scale} />
              </View>
              <FadeIn elapsedMs={elapsedMs} startMs={index * PANEL_MS}>
                <Panel
                  cutouts={panels[index]}
                  number={index + 1}
                  scale={scale}
                />
              </FadeIn>
              <View style={[styles.overlay, getOverlayStyle(index)]} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  frame: {
    margin: MARGIN,
    padding: BORDER,
    borderRadius: radius.small,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  emptyPanel: { position: 'absolute', inset: BORDER },
  overlay: { position: 'absolute', inset: 0, borderRadius: radius.small },
  highlighted: { borderWidth: BORDER + 1, borderColor: colors.right },
  dimmed: { backgroundColor: colors.card, opacity: 0.65 },
});
