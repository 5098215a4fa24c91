import type { BySkill, PlannedExercise, SkillLevel } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Fill } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { sceneOf } from '../../exercises';
import { SkillTile } from '../SkillTile';

interface Props {
  plan: PlannedExercise[];
  playedCount: number;
  skills: BySkill<SkillLevel>;
  /** One row per exercise, with its name and level, instead of a grid of icons. */
  showsNames: boolean;
}

const NAMED_TILE_SIZE = 28;
const MAX_GRID_TILE_SIZE = 64;
const GRID_COLUMN_COUNT = 4;
/** The page's margins, the card's padding and the minutes ring. */
const WIDTH_BESIDE_GRID = 170;

export function PlanTiles({ plan, playedCount, skills, showsNames }: Props) {
  const { t } = useTranslation();
  const gridTileSize = Math.min(
    Math.floor(
      (useSafeAreaFrame().width - WIDTH_BESIDE_GRID) / GRID_COLUMN_COUNT,
    ) - space.tiny,
    MAX_GRID_TILE_SIZE,
  );

  return (
    <View
      role="list"
      aria-label={t('child.home.plan')}
      style={showsNames ? styles.list : styles.grid}
    >
      {plan.map(({ skillKey, exerciseId }, index) => {
        const isPlayed = index < playedCount;
        const name = t(
          showsNames ? sceneOf(exerciseId).name : `skills.${skillKey}`,
        );

        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={
              isPlayed ? t('child.home.played', { skill: name }) : name
            }
            style={styles.item}
          >
            <SkillTile
              skill={skillKey}
              size={showsNames ? NAMED_TILE_SIZE : gridTileSize}
              badge={isPlayed ? 'check-bold' : null}
            />
            {showsNames && (
              <>
                <Fill>
                  <Text variant="caption" color={isPlayed ? 'quiet' : 'text'}>
                    {name}
                  </Text>
                </Fill>
                <Text variant="label" color="childDeep">
                  {skills[skillKey].level}
                </Text>
              </>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.tiny },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  item: { flexDirection: 'row', alignItems: 'center', gap: space.small },
});
