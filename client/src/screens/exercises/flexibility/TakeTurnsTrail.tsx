import { FIELD, type Point } from '@unaga/core';
import {
  takeTurnsTrail,
  TRAIL_AREA,
  type Trail,
} from '@unaga/core/exercises/flexibility/takeTurnsTrail';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import { DottedTrail } from '../parts/DottedTrail';
import { createGroundPath, StageBackdrop } from '../parts/StageBackdrop';
import { markerName, TrailMarker } from './TrailMarker';

const PATTERN_HEIGHT = 58;
const PATTERN_STEPS = 6;
const EDGE = (FIELD.width - TRAIL_AREA.width) / 2;

const onField = ({ x, y }: Point) => ({
  x: x + EDGE,
  y: y + FIELD.height - TRAIL_AREA.height - 2 * EDGE,
});

/** Each size is this much of the next. */
const SIZE_STEP = 0.73;

/** How much of its room a stop's marker fills, when the first `count` stops are drawn. */
function shareOf({ stops, ranking }: Trail, stop: number, count: number) {
  const topRank = Math.min(count, stops.length) / 2;
  return ranking === 'size'
    ? SIZE_STEP ** (topRank - stops[stop].marker.rank)
    : 1;
}

const Dunes = memo(() => (
  <StageBackdrop>
    {({ bounds }) => (
      <>
        <Path d={createGroundPath(bounds, bounds.top + 8, 4)} fill="#F6E3B8" />
        <Path d={createGroundPath(bounds, 150, 20)} fill="#F1D9A5" />
        <Path d={createGroundPath(bounds, 274, -16)} fill="#ECCF94" />
        <Path d={createGroundPath(bounds, 420, 14)} fill="#E6C583" />
        <Rect
          width={FIELD.width}
          height={PATTERN_HEIGHT}
          rx={PATTERN_HEIGHT / 2}
          fill="#E0C28B"
        />
      </>
    )}
  </StageBackdrop>
));

/** How the trail begins, for the child to carry on. */
const Pattern = memo(({ trail, scale }: { trail: Trail; scale: number }) => (
  <View style={[styles.pattern, { height: PATTERN_HEIGHT * scale }]}>
    {trail.route.slice(0, PATTERN_STEPS).map((stop, step) => (
      <Fragment key={stop}>
        {step > 0 && <Icon name="arrow-right-thick" size={12 * scale} />}
        <TrailMarker
          {...trail.stops[stop].marker}
          ranking={trail.ranking}
          size={
            (trail.ranking === 'size' ? 50 : 38) *
            shareOf(trail, stop, PATTERN_STEPS) *
            scale
          }
        />
      </Fragment>
    ))}
  </View>
));

function Scene({ question, taps, outcome, stage }: SceneProps<Trail>) {
  const { t } = useTranslation();
  const { stops, stopSize, ranking, route } = question;
  const scale = fieldScale(stage);
  const sizeOf = (stop: number) =>
    stopSize * shareOf(question, stop, stops.length);
  const sound = outcome === 'wrong' ? taps.slice(0, -1) : taps;
  const walked = [route[0], ...sound.map(Number)];
  const track = walked.map(stop => onField(stops[stop].centre));
  const here = track[track.length - 1];
  const halo = sizeOf(walked[walked.length - 1]) + 12;
  // On the halo's diagonal the badge stays within its stop's square, clear of the pattern and the other stops.
  const paw = { x: here.x - halo * 0.34, y: here.y - halo * 0.34 };

  return (
    <>
      <Dunes />
      <Field scale={scale}>
        <Pattern trail={question} scale={scale} />
        <FieldPanel scale={scale}>
          <DottedTrail points={track} color="#C98F4B" dotSize={stopSize / 11} />
        </FieldPanel>
        <View style={[squareAt(here, halo, scale), styles.here]} />
        {stops.map(({ marker, centre }, stop) => (
          <Target
            key={stop}
            id={stop}
            label={markerName(t, marker, ranking)}
            ring={outcome === 'wrong' ? radius.small : null}
            style={squareAt(onField(centre), stopSize, scale)}
          >
            <View style={walked.slice(0, -1).includes(stop) && styles.passed}>
              <TrailMarker
                {...marker}
                ranking={ranking}
                size={sizeOf(stop) * scale}
              />
            </View>
            {outcome === 'right' && (
              <Pop
                delayMs={(500 * walked.indexOf(stop)) / walked.length}
                style={styles.bloom}
              >
                <Picture name="tulip" size={stopSize * scale * 0.5} />
              </Pop>
            )}
          </Target>
        ))}
        <Pop
          key={walked.length}
          style={[squareAt(paw, stopSize * 0.36, scale), styles.paw]}
        >
          <Icon name="paw" size={stopSize * 0.26 * scale} color="onDark" />
        </Pop>
      </Field>
    </>
  );
}

export const takeTurnsTrailScene = defineScene(takeTurnsTrail, {
  Scene,
  lines({ ranking, kinds, oneFalls }) {
    const say = 'exercises.take_turns_trail.say';
    if (ranking === 'none') {
      return undefined;
    }
    const rule = oneFalls ? 'falling' : ranking;
    const ofThree = oneFalls ? 'threeFalling' : 'three';
    return {
      prompt: `${say}.${rule}Prompt`,
      lesson: `${say}.${kinds === 3 ? ofThree : rule}Lesson`,
    };
  },
});

const styles = StyleSheet.create({
  pattern: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  here: { borderRadius: radius.round, backgroundColor: colors.child },
  passed: { opacity: 0.45 },
  paw: {
    zIndex: 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    borderRadius: radius.round,
    backgroundColor: colors.childDeep,
  },
  bloom: { position: 'absolute', right: 0, bottom: 0 },
});
