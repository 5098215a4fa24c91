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
const fitted = {
  numberOfLines: 2,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

/** Says whose turn it is and what to do: by the foal alone, by the foal and a line, or by a line alone. */
export function Guide({ turn, pose, prompt, skill, level }: Props) {
  const { t } = useTranslation();
  const { band, guideHeight, stage } = usePlayer();
  const narrow = stage.width < 380;

  if (band === 'teen') {
    const skillName = t(`skills.${skill}`);
    const standing =
      level === null
        ? skillName
        : t('player.skillAtLevel', { skill: skillName, level });
    return (
      <View style={[styles.lines, { height: guideHeight }]}>
        <Text
          variant="caption"
          color={turn === 'scored' ? 'quiet' : 'violetDeep'}
          maxFontSizeMultiplier={1.3}
        >
          {turn === 'scored' ? standing : t(`player.turn.${turn}`)}
        </Text>
        <Text
          testID="prompt"
          variant={narrow ? 'strong' : 'heading'}
          centered
          {...fitted}
        >
          {t(prompt)}
        </Text>
      </View>
    );
  }

  const sign = turn !== 'scored' && (
    <Pop key={turn}>
      <View role="img" aria-label={t(`player.turn.${turn}`)}>
        <Picture
          name={turn === 'try' ? 'pointer' : 'eyes'}
          size={band === 'little' ? 40 : 26}
        />
      </View>
    </Pop>
  );

  return (
    <View style={[styles.beside, { height: guideHeight }]}>
      <Foal
        pose={pose}
        size={Math.min(guideHeight, 140)}
        still={pose !== 'cheering'}
      />
      {band === 'little' ? (
        sign && <View style={[styles.bubble, styles.tinted]}>{sign}</View>
      ) : (
        <View style={[styles.bubble, turn !== 'scored' && styles.tinted]}>
          <Text
            testID="prompt"
            variant="strong"
            style={[styles.line, narrow && styles.smaller]}
            {...fitted}
          >
            {t(prompt)}
          </Text>
          <View style={styles.corner}>{sign}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.inset,
  },
  beside: {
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
    gap: space.small,
    paddingVertical: space.small,
    paddingHorizontal: space.gap,
    borderRadius: radius.card,
    borderBottomLeftRadius: space.tiny,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  tinted: { backgroundColor: colors.tileYellow },
  line: { flexShrink: 1 },
  smaller: { fontSize: 15, lineHeight: 20 },
  corner: { position: 'absolute', top: -14, right: -6 },
});
