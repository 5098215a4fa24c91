import type { PlannedExercise } from '@unaga/core';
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
  /** One row per exercise, with its name, instead of a grid of icons. */
  showsNames: boolean;
}

const NAMED_TILE_SIZE = 28;

export function PlanTiles({ plan, playedCount, showsNames }: Props) {
  const { t } = useTranslation();
  const gridTileSize = useSafeAreaFrame().width < 360 ? 32 : 46;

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
              <Fill>
                <Text variant="caption" color={isPlayed ? 'quiet' : 'text'}>
                  {name}
                </Text>
              </Fill>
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
