import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Foal, type FoalPose } from '../components/foal/Foal';
import { Picture } from '../components/Picture';
import { Pop } from '../components/Pop';
import { Steppe } from '../components/Steppe';
import { Text } from '../components/Text';
import { colors, MAX_CONTENT_WIDTH, radius, shadows, space } from '../theme';
import { Campsite } from './Campsite';
import { usePlayer } from './context';
import { squareAt } from './views/Field';

interface Props {
  pose: FoalPose;
  /** Shown above the title, and instead of it under age 6. */
  emblem?: ReactNode;
  title: string;
  note?: string;
  children?: ReactNode;
}

/** With an emblem, text, two keys and margins, at the default font scale. */
const MAX_CARD_HEIGHT = 390;
const MIN_FOAL_SIZE = 80;

/** As fractions of the foal's size. */
const sparkles = [
  { x: 0.1, y: 0.24, size: 0.24 },
  { x: 1.02, y: 0.36, size: 0.2 },
  { x: 0.28, y: 0.04, size: 0.14 },
];

function SparklingFoal({ pose, size }: { pose: FoalPose; size: number }) {
  return (
    <View style={styles.foal}>
      <Foal pose={pose} size={size} />
      {pose === 'cheering' &&
        sparkles.map((sparkle, index) => (
          <Pop
            key={index}
            delayMs={200 * index}
            style={squareAt(sparkle, sparkle.size, size)}
          >
            <Picture name="sparkles" size={sparkle.size * size} />
          </Pop>
        ))}
    </View>
  );
}

/** The card shown between exercises and during a pause. */
export function Interlude({ pose, emblem, title, note, children }: Props) {
  const { band, stage, guideHeight } = usePlayer();
  const cardWidth = Math.min(stage.width - 2 * space.side, MAX_CONTENT_WIDTH);
  const text = (
    <View>
      <Text role="heading" variant="title" centered>
        {title}
      </Text>
      {note && (
        <Text color="quiet" centered>
          {note}
        </Text>
      )}
    </View>
  );

  if (band === 'teen') {
    const banner = { width: cardWidth, height: stage.height * 0.34 };
    return (
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[styles.page, styles.centered]}
      >
        <View
          role="group"
          aria-label={title}
          style={[styles.card, { width: cardWidth }]}
        >
          <View style={[styles.banner, styles.centered, banner]}>
            <View style={StyleSheet.absoluteFill}>
              <Steppe
                {...banner}
                horizon={banner.height * 0.8}
                mood="dusk"
                furnished={false}
              />
            </View>
            {emblem}
          </View>
          <View style={styles.content}>
            {text}
            {children}
          </View>
        </View>
      </ScrollView>
    );
  }

  const isEmblemOnly = band === 'little' && !children;
  const spaceAboveKeys = stage.height + guideHeight - MAX_CARD_HEIGHT;
  const foalSize = children
    ? clamp(spaceAboveKeys, MIN_FOAL_SIZE, stage.height * 0.34)
    : Math.min(stage.height * 0.44, stage.width * 0.64);

  return (
    <View style={styles.screen}>
      <Campsite {...stage} />
      <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        <SparklingFoal pose={pose} size={foalSize} />
        <View
          role="group"
          aria-label={title}
          style={[
            styles.card,
            styles.content,
            !isEmblemOnly && { width: cardWidth },
          ]}
        >
          {emblem && <View style={styles.centered}>{emblem}</View>}
          {band === 'middle' && text}
          {children}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.side,
    paddingBottom: space.side,
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  foal: { marginBottom: space.gap },
  card: {
    borderRadius: radius.tray,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  banner: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.tray,
    borderTopRightRadius: radius.tray,
  },
  content: { gap: space.gap, padding: space.side },
});
