import type { Size, SkillKey, TurnKind } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Foal, type FoalPose } from '../../components/foal/Foal';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { SpokenLine } from '../../i18n';
import { colors, MAX_CONTENT_WIDTH, radius, shadows, space } from '../../theme';
import { usePlayer } from '../context';
import type { Cue } from '../trial/cue';
import { CueBadge, cueColors } from './CueBadge';
import { FlowerRow } from './FlowerRow';
import { preventOrphan } from './preventOrphan';
import { StreakBadge } from './StreakBadge';
import type { Tally } from './tally';

interface Props {
  turn: TurnKind;
  cue: Cue | null;
  pose: FoalPose;
  prompt: SpokenLine;
  skill: SkillKey;
  /** Null in a test, where a falling level would mark an answer wrong. */
  level: number | null;
  tally: Tally;
  /** Ends the demonstration. Offered from age 10. */
  onSkip(): void;
}

// The strip cannot grow without pushing the exercise off the screen, and the line is also spoken.
const shrinkToFit = {
  numberOfLines: 2,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

const NARROW_WIDTH = 380;
const CAPTION_BADGE_SIZE = 26;

const isLargeStage = ({ width, height }: Size) =>
  Math.min(width, height) > MAX_CONTENT_WIDTH;

function TextGuide({ turn, cue, prompt, skill, level, tally }: Props) {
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
        {turn === 'scored' && <StreakBadge streak={tally.streak} />}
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

function FoalGuide({ cue, pose, prompt, tally }: Props) {
  const { t } = useTranslation();
  const { band, guideHeight, stage } = usePlayer();
  const bubbleSize = Math.max(guideHeight * 0.48, 60);

  return (
    <View style={[styles.row, { height: guideHeight }]}>
      <Foal
        pose={pose}
        size={Math.min(guideHeight, 140)}
        still={pose !== 'cheering'}
      />
      {band === 'little' ? (
        <>
          <View style={{ width: bubbleSize }}>
            {cue && (
              <CueBadge
                cue={cue}
                size={bubbleSize}
                style={[styles.bubble, { borderRadius: bubbleSize * 0.42 }]}
              />
            )}
          </View>
          <FlowerRow
            count={tally.flowerCount}
            flowerHeight={Math.min(stage.width * 0.085, guideHeight * 0.4)}
          />
        </>
      ) : (
        <>
          {cue && (
            <View style={styles.aboveFoal}>
              <CueBadge cue={cue} size={guideHeight * 0.42} />
            </View>
          )}
          <View
            style={[styles.bubble, styles.textBubble, cue && cueColors[cue]]}
          >
            <Text
              testID="prompt"
              variant={isLargeStage(stage) ? 'title' : 'strong'}
              style={[
                styles.shrinkable,
                stage.width < NARROW_WIDTH && styles.narrowPrompt,
              ]}
              {...shrinkToFit}
            >
              {preventOrphan(t(prompt))}
            </Text>
            <StreakBadge streak={tally.streak} style={styles.onBubble} />
          </View>
        </>
      )}
    </View>
  );
}

/** Says whose turn it is and what to do: by the foal alone, by the foal and a line, or by a line alone. */
export function Guide(props: Props) {
  const { band } = usePlayer();

  if (band !== 'teen') {
    return <FoalGuide {...props} />;
  }
  if (props.turn !== 'demonstration') {
    return <TextGuide {...props} />;
  }
  return (
    <Pressable
      role="button"
      onPress={props.onSkip}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <TextGuide {...props} />
    </Pressable>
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
  pressed: { opacity: 0.6 },
  pill: { paddingRight: space.small, borderRadius: radius.round },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: space.tiny,
    paddingHorizontal: space.small,
  },
  bubble: {
    borderRadius: radius.card,
    borderBottomLeftRadius: space.tiny,
    boxShadow: shadows.card,
  },
  textBubble: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.small,
    paddingHorizontal: space.gap,
    backgroundColor: colors.card,
  },
  shrinkable: { flexShrink: 1 },
  narrowPrompt: { fontSize: 15, lineHeight: 20 },
  onBubble: { position: 'absolute', top: -12, right: space.gap },
  aboveFoal: { position: 'absolute', top: 0, left: space.tiny },
});
