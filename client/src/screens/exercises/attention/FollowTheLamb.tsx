import { ANSWER, type Point } from '@unaga/core';
import {
  BELLS,
  followTheLamb,
  PASTURE,
  ROAM,
  type Flock,
} from '@unaga/core/exercises/attention/followTheLamb';
import { TRACK_STEP_MS } from '@unaga/core/exercises/attention/wander';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { alongRoute, useTaskClock } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import { DottedTrail } from '../parts/DottedTrail';
import { isExplained } from '../parts/outcomes';
import { Turf } from '../parts/Turf';
import { BellFence } from './BellFence';

/** The points that all trails share, so that five of them do not tangle. */
const TRAIL_POINTS = 60;

interface LambProps {
  track: Point[];
  elapsed: SharedValue<number>;
  size: number;
  scale: number;
  belled: boolean;
  offered: boolean;
}

/** Its touch area waits where it will stop, and the drawing walks there. */
const Lamb = memo(
  ({ track, elapsed, size, scale, belled, offered }: LambProps) => {
    const walking = useAnimatedStyle(() => {
      const steps = elapsed.value / TRACK_STEP_MS;
      const { x, y } = alongRoute(track, steps);
      const stop = track[track.length - 1];
      return {
        transform: [
          { translateX: (x - stop.x) * scale },
          { translateY: (y - stop.y) * scale },
          { rotate: `${(4 * Math.sin(steps * 0.5 * Math.PI)).toFixed(2)}deg` },
        ],
      };
    });

    return (
      <Animated.View style={walking}>
        {(belled || offered) && (
          <Pop
            key={String(belled)}
            style={[styles.disc, belled && styles.halo, { inset: -size / 12 }]}
          >
            {null}
          </Pop>
        )}
        <View>
          <Picture name="lamb-front" size={size} />
        </View>
        {belled && (
          <Pop style={[styles.bell, { top: size * 0.68, padding: size / 16 }]}>
            <Picture name="bell" size={size * 0.34} />
          </Pop>
        )}
      </Animated.View>
    );
  },
);

function Trails({ flock, scale }: { flock: Flock; scale: number }) {
  return (
    <Svg
      width={PASTURE.width * scale}
      height={PASTURE.height * scale}
      viewBox={`0 0 ${PASTURE.width} ${PASTURE.height}`}
    >
      {flock.belled.map(lamb => (
        <DottedTrail
          key={lamb}
          points={flock.tracks[lamb].slice(-TRAIL_POINTS / flock.belled.length)}
          color="#B9770E"
          dotSize={5}
        />
      ))}
    </Svg>
  );
}

function Scene({ question, phase, taps, outcome, stage }: SceneProps<Flock>) {
  const { t } = useTranslation();
  const { tracks, belled, lambSize, touchSize, roamMs } = question;
  const scale = fieldScale(stage);
  const elapsed = useTaskClock(
    phase === ANSWER ? 'ended' : phase === ROAM ? 'running' : 'waiting',
    roamMs,
  );
  const given = (outcome === 'wrong' ? taps.slice(0, -1) : taps).map(Number);
  const wearing = phase === BELLS ? belled : given;

  return (
    <>
      <Turf {...stage} kind="lush" />
      <BellFence
        bells={belled.length}
        given={outcome === 'noted' ? belled.length : wearing.length}
        scale={scale}
      />
      <Field scale={scale} field={PASTURE}>
        {isExplained(outcome) && <Trails flock={question} scale={scale} />}
        {tracks.map((track, lamb) => (
          <Target
            key={lamb}
            id={lamb}
            label={t('exercises.follow_the_lamb.lamb', { number: lamb + 1 })}
            ring={outcome === 'wrong' ? radius.round : null}
            style={[
              squareAt(track[track.length - 1], touchSize, scale),
              wearing.includes(lamb) && styles.inFront,
            ]}
          >
            <Lamb
              track={track}
              elapsed={elapsed}
              size={lambSize * scale}
              scale={scale}
              belled={wearing.includes(lamb)}
              offered={phase === ANSWER && outcome === null}
            />
          </Target>
        ))}
      </Field>
    </>
  );
}

export const followTheLambScene = defineScene(followTheLamb, { Scene });

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.grass,
  },
  inFront: { zIndex: 1 },
  halo: { borderColor: '#D98A12', backgroundColor: colors.sun },
  bell: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radius.round,
    backgroundColor: '#1F5FAE',
  },
});
