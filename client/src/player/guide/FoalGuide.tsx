import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Foal } from '../../components/foal/Foal';
import { Text } from '../../components/Text';
import { colors, MAX_CONTENT_WIDTH, radius, shadows, space } from '../../theme';
import { usePlayer } from '../context';
import { CueBadge, cueColors } from './CueBadge';
import { FlowerRow } from './FlowerRow';
import { preventOrphan } from './preventOrphan';
import { StreakBadge } from './StreakBadge';
import { isLargeStage, NARROW_WIDTH, shrinkToFit } from './textLayout';
import type { GuideProps } from './types';

/** The guide for ages 3–9. */
export function FoalGuide({ cue, pose, prompt, rewards }: GuideProps) {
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
                style={[styles.bubble, styles.cueBubble]}
              />
            )}
          </View>
          <FlowerRow
            count={rewards.flowerCount}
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
            <StreakBadge streak={rewards.streak} style={styles.onBubble} />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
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
  cueBubble: { borderRadius: radius.header },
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
