import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AutoSizer } from '../components/AutoSizer';
import { Foal, type FoalPose } from '../components/foal/Foal';
import { Picture } from '../components/Picture';
import { Pop } from '../components/Pop';
import { Steppe } from '../components/Steppe';
import { Text } from '../components/Text';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, radius, shadows, space } from '../theme';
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

/** With less height above the card, as under large text, the foal is left out. */
const MIN_FOAL_SIZE = 64;
const MAX_CARD_WIDTH = 480;
const MIN_BANNER_HEIGHT = 120;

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
  const { band, stage } = usePlayer();
  const isLargeText = useIsLargeText();
  const margin = stage.width < 360 ? space.small : space.inset;
  const cardWidth = Math.min(stage.width - 2 * margin, MAX_CARD_WIDTH);
  const pageStyle = [styles.page, { paddingBottom: margin }];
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
    const bannerHeight = isLargeText
      ? MIN_BANNER_HEIGHT
      : Math.max(MIN_BANNER_HEIGHT, stage.height * 0.32);
    const banner = { width: cardWidth, height: bannerHeight };
    return (
      <ScrollView
        tabIndex={0}
        contentContainerStyle={[pageStyle, styles.centered]}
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
  const maxFoalSize = Math.min(stage.height * 0.38, stage.width * 0.6);

  return (
    <View style={styles.screen}>
      <Campsite {...stage} />
      <ScrollView tabIndex={0} contentContainerStyle={pageStyle}>
        <View style={[styles.foalSlot, { maxHeight: maxFoalSize }]}>
          <AutoSizer>
            {({ height }) =>
              height >= MIN_FOAL_SIZE && (
                <SparklingFoal pose={pose} size={height} />
              )
            }
          </AutoSizer>
        </View>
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
  },
  centered: { alignItems: 'center', justifyContent: 'center' },
  foalSlot: { flexGrow: 1, alignSelf: 'stretch', marginBottom: space.gap },
  foal: { alignSelf: 'center' },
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
  content: { gap: space.gap, padding: space.inset },
});
