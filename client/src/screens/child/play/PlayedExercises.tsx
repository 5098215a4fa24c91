import type {
  AgeBand,
  ExerciseResult,
  PlannedExercise,
  Session,
} from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Fill, Row } from '../../../components/Row';
import { Stars } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { sceneOf } from '../../exercises';
import { SkillTile } from '../SkillTile';

interface ResultProps {
  planned: PlannedExercise;
  result: ExerciseResult;
  band: AgeBand;
}

function ResultTile({ planned, result, band }: ResultProps) {
  const { t } = useTranslation();
  const tileSize = useSafeAreaFrame().height < 700 ? 38 : 56;
  const { stars, levelBefore, levelAfter } = result;
  const isLevelUp = levelAfter > levelBefore;
  const label = [
    t(sceneOf(planned.exerciseId).name),
    t('child.stars', { count: stars }),
    ...(isLevelUp ? [t('child.levelUp', { level: levelAfter })] : []),
  ].join(', ');

  return (
    <View accessible role="img" aria-label={label} style={styles.tile}>
      <SkillTile
        skill={planned.skillKey}
        size={tileSize}
        badge={isLevelUp ? 'arrow-up-bold' : null}
        badgeText={band === 'little' ? undefined : String(levelAfter)}
      />
      <Stars count={stars} size={Math.round(tileSize * 0.4)} />
    </View>
  );
}

function ResultRow({ planned, result }: ResultProps) {
  const { t } = useTranslation();
  const { stars, correct, total, levelBefore, levelAfter } = result;
  const isLevelUp = levelAfter > levelBefore;

  return (
    <Row>
      <SkillTile
        skill={planned.skillKey}
        size={34}
        badge={isLevelUp ? 'arrow-up-bold' : null}
      />
      <Fill>
        <Text variant="label" maxFontSizeMultiplier={1.6}>
          {t(sceneOf(planned.exerciseId).name)}
        </Text>
        {!isLevelUp && total > 0 && (
          <Text variant="caption" color="quiet">
            {t('child.score', { correct, total })}
          </Text>
        )}
        {isLevelUp && (
          <Text variant="caption" color="right">
            {t('child.levelUp', { level: levelAfter })}
          </Text>
        )}
      </Fill>
      <Stars count={stars} size={18} showsUnearned />
    </Row>
  );
}

/** Each exercise with its stars and any step up. A step down is never pointed out. */
export function PlayedExercises({
  session,
  band,
}: {
  session: Session;
  band: AgeBand;
}) {
  const Result = band === 'teen' ? ResultRow : ResultTile;
  // Five or six tiles make more even rows of three.
  const tileColumnCount = [5, 6].includes(session.results.length) ? 3 : 4;
  const columnCount = band === 'teen' ? 1 : tileColumnCount;

  return (
    <View style={styles.results}>
      {session.results.map((result, index) => (
        <View
          key={index}
          style={{ width: `${Math.floor(100 / columnCount)}%` }}
        >
          <Result planned={session.plan[index]} result={result} band={band} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  results: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.small,
  },
  tile: { alignItems: 'center' },
});
