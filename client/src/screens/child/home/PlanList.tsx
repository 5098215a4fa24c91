import type { BySkill, PlannedExercise, SkillLevel } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Icon } from '../../../components/Icon';
import { Fill, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { space } from '../../../theme';
import { sceneOf } from '../../exercises';
import { SkillTile } from '../SkillTile';

interface Props {
  plan: PlannedExercise[];
  playedCount: number;
  skills: BySkill<SkillLevel>;
}

/** On a narrower screen the levels would wrap the names, and push the main key out of view. */
const MIN_WIDTH_FOR_LEVELS = 375;

/** The day's plan as one row per exercise, with its name and level. */
export function PlanList({ plan, playedCount, skills }: Props) {
  const { t } = useTranslation();
  const showsLevels = useSafeAreaFrame().width >= MIN_WIDTH_FOR_LEVELS;

  return (
    <View role="list" aria-label={t('child.home.plan')} style={styles.list}>
      {plan.map(({ skillKey, exerciseId }, index) => {
        const isPlayed = index < playedCount;
        const name = t(sceneOf(exerciseId).name);
        const level = t('child.home.level', { level: skills[skillKey].level });

        return (
          <Row
            key={index}
            accessible
            role="listitem"
            aria-label={
              isPlayed
                ? t('child.home.played', { skill: name })
                : `${name}, ${level}`
            }
            gap="small"
          >
            <SkillTile skill={skillKey} size={28} />
            <Fill>
              <Text variant="caption" color={isPlayed ? 'quiet' : 'text'}>
                {name}
              </Text>
            </Fill>
            {isPlayed && <Icon name="check-bold" size={16} color="childDeep" />}
            {!isPlayed && showsLevels && (
              <Text
                variant="caption"
                color="childDeep"
                maxFontSizeMultiplier={1.4}
              >
                {level}
              </Text>
            )}
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.tiny } });
