import type { AgeBand } from '@unaga/core';
import { clamp } from 'es-toolkit';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { Chime } from '../audio/clipNames';
import { useAudio } from '../audio/context';
import { RoundButton } from '../components/RoundButton';
import { Steppe } from '../components/Steppe';
import type { SpokenLine } from '../i18n';
import { colors, MIN_TOUCH, space } from '../theme';
import { PlayerContext } from './context';
import { PausePanel } from './PausePanel';
import { Subtitle } from './Subtitle';
import { useAutoPause } from './useAutoPause';

interface Props {
  band: AgeBand;
  paused: boolean;
  muted: boolean;
  progress: ReactNode;
  /** What the speaker button says again and shows. */
  instruction: SpokenLine;
  onPause(): void;
  onResume(): void;
  onMute(muted: boolean): void;
  onLeave(): void;
  children: ReactNode;
}

const CONTROLS_HEIGHT = MIN_TOUCH + 2 * space.small;
const SMALLEST_STAGE = 408;
const SMALLEST_GUIDE = 68;
const largestGuide = { little: 150, middle: 110, teen: 84 };

/** What a test and a session share: the scenery, the controls, the pause and the sound. */
export function PlayerFrame({
  band,
  paused,
  muted,
  progress,
  instruction,
  onPause,
  onResume,
  onMute,
  onLeave,
  children,
}: Props) {
  const { t } = useTranslation();
  const audio = useAudio();
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { noteTouch, autoPause } = useAutoPause(paused, onPause);
  const [isRepeating, setIsRepeating] = useState(false);

  // Stops a replayed instruction on pause and on unmount, also over a card that has no line of its own.
  useEffect(() => audio.hush, [audio, paused]);

  const room = height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const guideHeight = Math.round(
    clamp((room - SMALLEST_STAGE) * 0.45, SMALLEST_GUIDE, largestGuide[band]),
  );
  const stage = useMemo(
    () => ({ width, height: room - guideHeight }),
    [width, room, guideHeight],
  );

  const sound = useMemo(
    () => ({
      say: async (line: SpokenLine) =>
        muted ? undefined : audio.say(line, band),
      hush: audio.hush,
      chime: (name: Chime) => (muted ? undefined : audio.chime(name, band)),
    }),
    [audio, band, muted],
  );
  const player = useMemo(
    () => ({
      band,
      paused,
      muted,
      isRepeating,
      guideHeight,
      stage,
      ...autoPause,
      ...sound,
    }),
    [band, paused, muted, isRepeating, guideHeight, stage, autoPause, sound],
  );

  function repeatInstruction() {
    setIsRepeating(true);
    void audio.say(instruction, band);
  }

  return (
    <PlayerContext value={player}>
      <View
        onStartShouldSetResponderCapture={noteTouch}
        style={[
          styles.frame,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        {band !== 'teen' && (
          <View style={StyleSheet.absoluteFill}>
            <Steppe
              width={width}
              height={height}
              horizon={insets.top + CONTROLS_HEIGHT + guideHeight * 0.5}
              furnished={false}
            />
          </View>
        )}
        {paused && (
          <PausePanel
            muted={muted}
            onMute={onMute}
            onResume={onResume}
            onLeave={onLeave}
          />
        )}
        <View style={paused ? styles.hidden : styles.play}>
          <View style={styles.controls}>
            <RoundButton
              icon="pause"
              label={t('player.pause')}
              onPress={onPause}
            />
            {progress}
            <RoundButton
              icon="volume-high"
              label={t('player.sayAgain')}
              onPress={repeatInstruction}
            />
          </View>
          <View style={styles.play}>
            {children}
            {isRepeating && (
              <Subtitle
                line={instruction}
                onClose={() => setIsRepeating(false)}
              />
            )}
          </View>
        </View>
      </View>
    </PlayerContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    userSelect: 'none',
    backgroundColor: colors.violetTint,
  },
  play: { flex: 1 },
  hidden: { display: 'none' },
  controls: {
    height: CONTROLS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.gap,
    paddingHorizontal: space.inset,
  },
});
