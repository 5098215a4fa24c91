import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { radius, space } from '../../theme';
import { usePlayer } from '../context';
import { CueBadge, cueColors } from './CueBadge';
import { preventOrphan } from './preventOrphan';
import { StreakBadge } from './StreakBadge';
import { isLargeStage, NARROW_WIDTH, shrinkToFit } from './textLayout';
import type { GuideProps } from './types';

const CAPTION_BADGE_SIZE = 26;

/** The guide for ages 10–15. */
export function TextGuide({
  turn,
  cue,
  prompt,
  skill,
  level,
  rewards,
}: GuideProps) {
  const { t } = useTranslation();
  const { guideHeight, stage } = usePlayer();
  const wideVariant = isLargeStage(stage) ? 'title' : 'heading';
  const skillName = t(`skills.${skill}`);
  const skillCaption =
    level === null
      ? skillName
      : t('player.skillAtLevel', { skill: skillName, level });

  return (
    <View style={[styles.column, { height: guideHeight }]}>
      <View style={[styles.caption, cue && [styles.pill, cueColors[cue]]]}>
        {cue && <CueBadge cue={cue} size={CAPTION_BADGE_SIZE} />}
        <Text
          variant={turn === 'scored' ? 'caption' : 'label'}
          color={turn === 'scored' ? 'quiet' : 'violetDeep'}
          style={styles.shrinkable}
          {...shrinkToFit}
          numberOfLines={1}
        >
          {turn === 'scored' ? skillCaption : t(`player.turn.${turn}`)}
        </Text>
        {turn === 'scored' && <StreakBadge streak={rewards.streak} />}
        {turn === 'demonstration' && (
          <View style={styles.skip}>
            <Text variant="caption" {...shrinkToFit} numberOfLines={1}>
              {t('player.skip')}
            </Text>
            <Icon name="skip-next" size={18} />
          </View>
        )}
      </View>
      <Text
        testID="prompt"
        variant={stage.width < NARROW_WIDTH ? 'strong' : wideVariant}
        centered
        {...shrinkToFit}
      >
        {preventOrphan(t(prompt))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.small,
    paddingBottom: space.tiny,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    height: 22,
    gap: space.tiny,
  },
  skip: { flexDirection: 'row', alignItems: 'center', marginLeft: space.small },
  pill: { paddingRight: space.small, borderRadius: radius.round },
  shrinkable: { flexShrink: 1 },
});
