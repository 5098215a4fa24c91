import { ANSWER } from '@unaga/core';
import {
  GATE,
  sheepNotWolf,
  type Visitor,
} from '@unaga/core/exercises/inhibition/sheepNotWolf';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { useFlourish } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { TargetArea } from '../../../player/views/TargetArea';
import { MeadowGround } from '../parts/Meadow';
import {
  createGroundPath,
  StageBackdrop,
  type StageBounds,
} from '../parts/StageBackdrop';

const VISITOR = { x: 152, y: 272 };
const VISITOR_SIZE = 176;
/** Puts the star beside the gate and the pointing hand on the visitor. */
const GATEWAY = { x: 152, y: 252 };
const GATEWAY_SIZE = 200;
const PENNED_SIZE = 46;
const FIRST_FLOCK = 2;
const wolves = ['grey-wolf', 'grey-wolf-cloaked', 'grey-wolf-hooded'] as const;
const GATE_LEFT = 92;
const GATE_RIGHT = 212;
const POST_GAP = 38;
/** Above the field, so it is drawn only on a tall stage. */
const BACK_FENCE_Y = -30;
const stalls = [1, 5, 3, 0, 6, 2, 4];

/** The pen fills from the back, so that each newcomer stands in front. */
function placeInPen(sheep: number) {
  const row = Math.floor(sheep / stalls.length);
  const stall = stalls[sheep % stalls.length];
  return {
    x: 30 + stall * 39 + (row % 2) * 12,
    y: 30 + row * 21 + ((stall + 1) % 2) * 6,
  };
}

function BackFence({ bounds: { left, right } }: { bounds: StageBounds }) {
  const posts = range(Math.floor(left), Math.ceil(right), 27).map(
    x => `M${x} ${BACK_FENCE_Y}v28`,
  );
  return (
    <>
      <Path
        d={`M${left} ${BACK_FENCE_Y + 8}H${right}m0 13H${left}`}
        stroke="#DDB07C"
        strokeWidth={5}
      />
      <Path
        d={posts.join('')}
        stroke="#A06A3B"
        strokeWidth={7}
        strokeLinecap="round"
      />
    </>
  );
}

const Pen = memo(() => (
  <StageBackdrop>
    {({ bounds, palette }) => {
      const { left, right, top, bottom } = bounds;
      const rails = [120, 144].map(
        y => `M${left} ${y}H${GATE_LEFT}M${GATE_RIGHT} ${y}H${right}`,
      );
      const posts = range(0, Math.ceil(right - GATE_RIGHT), POST_GAP).map(
        offset => `M${GATE_LEFT - offset} 106v52M${GATE_RIGHT + offset} 106v52`,
      );
      return (
        <>
          <MeadowGround bounds={bounds} palette={palette} />
          <Path
            d={createGroundPath({ ...bounds, bottom: 150 }, top + 8, 4)}
            fill={palette.tuft}
          />
          <Path
            d={`M100 150h104Q218 290 280 ${bottom}H24Q86 290 100 150z`}
            fill={palette.earth}
          />
          <Path d={rails.join('')} stroke="#DDB07C" strokeWidth={9} />
          <Path
            d={posts.join('')}
            stroke="#A06A3B"
            strokeWidth={12}
            strokeLinecap="round"
          />
          {top < BACK_FENCE_Y - 16 && <BackFence bounds={bounds} />}
        </>
      );
    }}
  </StageBackdrop>
));

const Gate = memo(({ scale, open }: { scale: number; open: boolean }) => (
  <FieldPanel scale={scale}>
    <Path
      d={
        open
          ? 'M100 120l16-30v26l-16 28zM204 120l-16-30v26l16 28z'
          : 'M102 118h46v28h-46zl46 28M202 118h-46v28h46zl-46 28'
      }
      fill="none"
      stroke="#E8703A"
      strokeWidth={7}
      strokeLinejoin="round"
    />
  </FieldPanel>
));

const Flock = memo(({ count, scale }: { count: number; scale: number }) =>
  range(count).map(sheep => (
    <View key={sheep} style={squareAt(placeInPen(sheep), PENNED_SIZE, scale)}>
      <Picture name="lamb" size={PENNED_SIZE * scale} />
    </View>
  )),
);

function Scene({ question, phase, taps, outcome, stage }: SceneProps<Visitor>) {
  const { t } = useTranslation();
  const { wolf, disguise, penned } = question;
  const scale = fieldScale(stage);
  // A wolf never enters, even in placement, where tapping it has the outcome `noted`.
  const opened = !wolf && taps.length > 0 && outcome !== 'wrong';
  // While the answer is shown the visitor stays, for the hand to point at or hold back from.
  const moving = outcome === 'right' || outcome === 'noted';
  const entering = useFlourish(moving && opened, 360);
  const leaving = useFlourish(moving && !opened, 400);
  const shaking = useFlourish(outcome === 'wrong');
  const home = placeInPen(FIRST_FLOCK + penned);

  const walking = useAnimatedStyle(() => ({
    opacity: 1 - leaving.value ** 2,
    transform: [
      { translateY: (home.y - VISITOR.y) * scale * entering.value },
      { translateX: (home.x - VISITOR.x) * scale * entering.value ** 5 },
      { translateX: 64 * scale * leaving.value },
      { translateX: 8 * Math.sin(4 * Math.PI * shaking.value) },
      { scale: 1 - (1 - PENNED_SIZE / VISITOR_SIZE) * entering.value },
    ],
  }));
  const who = wolf ? 'wolf' : 'lamb';

  return (
    <TargetArea id={GATE} style={stage}>
      <Pen />
      <Field scale={scale}>
        <Flock count={FIRST_FLOCK + penned} scale={scale} />
        <Gate scale={scale} open={opened} />
        {phase === ANSWER && (
          <Animated.View
            style={[squareAt(VISITOR, VISITOR_SIZE, scale), walking]}
          >
            <Picture
              name={wolf ? wolves[disguise] : 'lamb'}
              size={VISITOR_SIZE * scale}
            />
          </Animated.View>
        )}
        {wolf && outcome !== null && outcome !== 'noted' && (
          <Pop style={squareAt({ x: 152, y: 128 }, 56, scale)}>
            <Picture name="locked" size={56 * scale} />
          </Pop>
        )}
        <Target
          id={GATE}
          label={t(
            `exercises.sheep_not_wolf.${phase === ANSWER ? who : 'gate'}`,
          )}
          ring={null}
          style={squareAt(GATEWAY, GATEWAY_SIZE, scale)}
        />
      </Field>
    </TargetArea>
  );
}

export const sheepNotWolfScene = defineScene(sheepNotWolf, {
  Scene,
  showsDeadline: false,
  lines: ({ disguise }) =>
    disguise > 0
      ? {
          prompt: 'exercises.sheep_not_wolf.say.prompt',
          lesson: 'exercises.sheep_not_wolf.say.disguiseLesson',
        }
      : undefined,
});
