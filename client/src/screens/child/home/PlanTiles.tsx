import type { PlannedExercise } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { space } from '../../../theme';
import { SkillTile } from '../SkillTile';

interface Props {
  plan: PlannedExercise[];
  playedCount: number;
}

const MAX_TILE_SIZE = 64;
const COLUMN_COUNT = 4;
/** The page's margins, the card's padding, the minutes ring and the gaps between tiles. */
const WIDTH_WITHOUT_TILES = 186;

/** The day's plan as a grid of skill pictures. */
export function PlanTiles({ plan, playedCount }: Props) {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();
  const tileSize = Math.min(
    Math.floor((width - WIDTH_WITHOUT_TILES) / COLUMN_COUNT),
    MAX_TILE_SIZE,
  );

  return (
    <View role="list" aria-label={t('child.home.plan')} style={styles.grid}>
      {plan.map(({ skillKey }, index) => {
        const isPlayed = index < playedCount;
        const skill = t(`skills.${skillKey}`);

        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={isPlayed ? t('child.home.played', { skill }) : skill}
          >
            <SkillTile
              skill={skillKey}
              size={tileSize}
              badge={isPlayed ? 'check-bold' : null}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
});
