import type { SkillKey, TurnKind } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Foal, type FoalPose } from '../components/foal/Foal';
import { Picture } from '../components/Picture';
import { Pop } from '../components/Pop';
import { Text } from '../components/Text';
import type { SpokenLine } from '../i18n';
import { colors, MAX_CONTENT_WIDTH, radius, shadows, space } from '../theme';
import { usePlayer } from './context';

interface Props {
  turn: TurnKind;
  pose: FoalPose;
  prompt: SpokenLine;
  skill: SkillKey;
  /** Null in a test, where a falling level would mark an answer wrong. */
  level: number | null;
}

// The strip cannot grow without pushing the exercise off the screen, and the line is also spoken.
const shrinkToFit = {
  numberOfLines: 2,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

const NARROW_WIDTH = 380;
/** The colours of the scenes' own turn signs: yellow to watch, and teal to tap. */
const turnColors = {
  watch: { borderColor: colors.sun, backgroundColor: colors.tileYellow },
  tap: { borderColor: colors.child, backgroundColor: colors.childTint },
};

const getTurnColors = (turn: TurnKind) =>
  turn === 'try' ? turnColors.tap : turnColors.watch;

interface TurnBadgeProps {
  turn: Exclude<TurnKind, 'scored'>;
  size: number;
}

function TurnBadge({ turn, size }: TurnBadgeProps) {
  const { t } = useTranslation();

  return (
    <Pop key={turn}>
      <View
        role="img"
        aria-label={t(`player.turn.${turn}`)}
        style={[
          styles.badge,
          getTurnColors(turn),
          { width: size, height: size, borderWidth: Math.round(size / 16) },
        ]}
      >
        <Picture
          name={turn === 'try' ? 'pointer' : 'eyes'}
          size={size * 0.64}
        />
      </View>
    </Pop>
  );
}

/** Says whose turn it is and what to do: by the foal alone, by the foal and a line, or by a line alone. */
export function Guide({ turn, pose, prompt, skill, level }: Props) {
  const { t } = useTranslation();
  const { band, guideHeight, stage } = usePlayer();
  const isNarrow = stage.width < NARROW_WIDTH;
  const isWide = stage.width > MAX_CONTENT_WIDTH;

  if (band === 'teen') {
    const skillName = t(`skills.${skill}`);
    const skillCaption =
      level === null
        ? skillName
        : t('player.skillAtLevel', { skill: skillName, level });
    return (
      <View style={[styles.column, { height: guideHeight }]}>
        <Text
          variant={turn === 'scored' ? 'caption' : 'label'}
          color={turn === 'scored' ? 'quiet' : 'violetDeep'}
          {...shrinkToFit}
          numberOfLines={1}
        >
          {turn === 'scored' ? skillCaption : t(`player.turn.${turn}`)}
        </Text>
        <Text
          testID="prompt"
          variant={isNarrow ? 'strong' : 'heading'}
          centered
          {...shrinkToFit}
        >
          {t(prompt)}
        </Text>
      </View>
    );
  }

  return (
    <View style={[styles.row, { height: guideHeight }]}>
      <Foal
        pose={pose}
        size={Math.min(guideHeight, 140)}
        still={pose !== 'cheering'}
      />
      {band === 'little' && turn !== 'scored' && (
        <TurnBadge turn={turn} size={Math.max(guideHeight * 0.6, 60)} />
      )}
      {band === 'middle' && turn !== 'scored' && (
        <View style={styles.aboveFoal}>
          <TurnBadge turn={turn} size={guideHeight * 0.42} />
        </View>
      )}
      {band === 'middle' && (
        <View style={[styles.bubble, turn !== 'scored' && getTurnColors(turn)]}>
          <Text
            testID="prompt"
            variant={isWide ? 'heading' : 'strong'}
            style={[styles.prompt, isNarrow && styles.narrowPrompt]}
            {...shrinkToFit}
          >
            {t(prompt)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.inset,
  },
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
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.small,
    paddingHorizontal: space.gap,
    borderRadius: radius.card,
    borderBottomLeftRadius: space.tiny,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  prompt: { flexShrink: 1 },
  narrowPrompt: { fontSize: 15, lineHeight: 20 },
  aboveFoal: { position: 'absolute', top: 0, left: space.tiny },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    boxShadow: shadows.card,
  },
});
