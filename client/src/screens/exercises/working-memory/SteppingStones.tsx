import { ANSWER } from '@unaga/core';
import {
  hopPhase,
  steppingStones,
  type SteppingStones,
} from '@unaga/core/exercises/working-memory/steppingStones';
import { useTranslation } from 'react-i18next';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import { DottedTrail } from '../parts/DottedTrail';
import { isExplained } from '../parts/outcomes';
import { Frog } from './Frog';
import { LILY_PAD, LilyPad, River, Stone } from './River';

function Scene({
  question,
  phase,
  taps,
  outcome,
  stage,
}: SceneProps<SteppingStones>) {
  const { t } = useTranslation();
  const { stones, stoneSize, path } = question;
  const scale = fieldScale(stage);
  const size = stoneSize * scale;
  const answering = phase === ANSWER;
  const hops = path.findIndex((_, step) => hopPhase(step) === phase) + 1;
  const visited = answering ? taps.map(Number) : path.slice(0, hops);
  const route = visited.map(stone => stones[stone]);

  function lookOf(stone: number) {
    if (stone === visited.at(-1)) {
      return outcome === 'wrong' ? 'waiting' : 'lit';
    }
    if (!answering) {
      return 'waiting';
    }
    return visited.includes(stone) ? 'stepped' : 'ready';
  }

  return (
    <>
      <River {...stage} />
      <Field scale={scale}>
        <LilyPad scale={scale} />
        {isExplained(outcome) && (
          <FieldPanel scale={scale}>
            <DottedTrail points={route} color={colors.card} dotSize={6} />
          </FieldPanel>
        )}
        {stones.map((centre, stone) => (
          <Target
            key={stone}
            id={stone}
            label={t('exercises.stepping_stones.stone', { number: stone + 1 })}
            ring={outcome === 'wrong' ? radius.round : null}
            style={squareAt(centre, stoneSize, scale)}
          >
            <Stone size={size} look={lookOf(stone)} />
            {outcome === 'right' && lookOf(stone) === 'stepped' && (
              <Pop delayMs={60 * path.indexOf(stone)}>
                <Picture name="lotus" size={size * 0.5} />
              </Pop>
            )}
          </Target>
        ))}
        <Frog
          key={`${answering}/${outcome === 'shown'}`}
          route={[LILY_PAD, ...route]}
          size={stoneSize * 0.74}
          scale={scale}
        />
      </Field>
    </>
  );
}

export const steppingStonesScene = defineScene(steppingStones, { Scene });
