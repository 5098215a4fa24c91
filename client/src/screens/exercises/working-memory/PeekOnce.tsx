import { ANSWER, FIELD } from '@unaga/core';
import {
  PEEK_MS,
  peekOnce,
  type PeekOnce,
} from '@unaga/core/exercises/working-memory/peekOnce';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { useSteps } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { radius } from '../../../theme';
import { GerBackdrop } from '../parts/GerBackdrop';
import { standInRows } from '../parts/rows';
import { Tally } from '../parts/Tally';
import { BerryBox } from './BerryBox';

const BERRIES = { x: FIELD.width / 2, y: 31 };
const MAT = { x: 12, y: 80, width: 280, height: 294 };
/** Leaves room for an open lid above the few boxes of the first levels. */
const LARGEST_BOX = 122;
const HEAP = { x: FIELD.width / 2, y: MAT.y + MAT.height / 2 };

const Rug = memo(({ scale }: { scale: number }) => (
  <FieldPanel scale={scale}>
    <Rect {...FIELD} rx={24} fill="#6B3F22" />
    <Rect x={6} y={60} width={292} height={326} rx={19} fill="#F6EBD3" />
    <Rect
      x={11}
      y={65}
      width={282}
      height={316}
      rx={15}
      fill="none"
      stroke="#CDB48E"
      strokeWidth={2}
      strokeDasharray="7 6"
    />
  </FieldPanel>
));

function Board({
  question,
  phase,
  taps,
  outcome,
  stage,
}: SceneProps<PeekOnce>) {
  const { t } = useTranslation();
  const { labels, layouts } = question;
  const scale = fieldScale(stage);
  const { size, routes } = useMemo(() => {
    const places = standInRows(labels.length, MAT);
    return {
      size: places.size,
      routes: labels.map((_, box) =>
        layouts.map(layout => places.centres[layout.indexOf(box)]),
      ),
    };
  }, [labels, layouts]);
  const answering = phase === ANSWER;
  // No shuffle follows the deciding tap, and a replay leaves the boxes where they are.
  const shuffles =
    outcome === 'shown' ? 0 : taps.length - Number(outcome !== null);
  const peeks = useSteps(shuffles, PEEK_MS);
  const berries = new Set(taps).size;

  return (
    <Field scale={scale}>
      <Rug scale={scale} />
      <Tally count={labels.length} at={BERRIES} width={272} scale={scale}>
        {(berry, side) =>
          berry < berries && <Picture name="strawberry" size={side} />
        }
      </Tally>
      {labels.map((label, box) => {
        const peek = taps.indexOf(String(box));
        return (
          <BerryBox
            key={box}
            label={label}
            route={routes[box]}
            heap={HEAP}
            peeks={peeks}
            emptiedAt={peek < 0 || outcome === 'right' ? null : peek}
            open={!answering || (outcome !== null && peek >= 0)}
            size={Math.min(size, LARGEST_BOX)}
            scale={scale}
          />
        );
      })}
      {labels.map((label, box) => (
        <Target
          key={box}
          id={box}
          label={
            typeof label === 'string'
              ? t(`pictures.${label}`)
              : t('exercises.peek_once.snake', { number: box + 1 })
          }
          ring={outcome === 'wrong' ? radius.small : null}
          style={squareAt(routes[box][shuffles], size, scale)}
        />
      ))}
    </Field>
  );
}

/** A replay starts again from full boxes. */
function Scene(props: SceneProps<PeekOnce>) {
  return (
    <>
      <GerBackdrop floorTop={props.stage.height * 0.78} />
      <Board key={String(props.outcome === 'shown')} {...props} />
    </>
  );
}

export const peekOnceScene = defineScene(peekOnce, { Scene });
