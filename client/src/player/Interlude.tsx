import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Foal, type FoalPose } from '../components/foal/Foal';
import { Text } from '../components/Text';
import { colors, radius, shadows, space } from '../theme';
import { usePlayer } from './context';

interface Props {
  pose: FoalPose;
  /** Stands above the words, and in their place under age 6. */
  emblem?: ReactNode;
  title: string;
  note?: string;
  children?: ReactNode;
}

/** The card between two stretches of play. */
export function Interlude({ pose, emblem, title, note, children }: Props) {
  const { band, stage } = usePlayer();

  return (
    <ScrollView contentContainerStyle={styles.page}>
      {band !== 'teen' && (
        <Foal pose={pose} size={Math.min(stage.height * 0.28, 200)} />
      )}
      <View role="group" aria-label={title} style={styles.card}>
        {emblem && <View style={styles.emblem}>{emblem}</View>}
        {band !== 'little' && (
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
        )}
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.side,
    paddingBottom: space.side,
  },
  card: {
    width: '100%',
    maxWidth: 420,
    gap: space.gap,
    padding: space.side,
    borderRadius: radius.tray,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  emblem: { alignItems: 'center' },
});
