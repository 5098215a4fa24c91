import {
  freeTheCart,
  yardAfter,
  type FreeTheCart,
} from '@unaga/core/exercises/planning/freeTheCart';
import {
  CART,
  isFree,
  pushesIn,
  pushName,
  WAYS,
  type Piece,
} from '@unaga/core/exercises/planning/yard';
import { clamp, range } from 'es-toolkit';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Target } from '../../../player/views/Target';
import { colors, radius, space } from '../../../theme';
import { MovesLeft } from './MovesLeft';
import { Log, YakCart, YardGround } from './yardParts';

const LARGEST_YARD = 640;
const UNDER_YARD = 100;
const SLIDE_MS = 200;
const LEAVE_MS = 1100;
const edges = { left: 'left', right: 'right', up: 'top', down: 'bottom' };

const SlidingPiece = memo(
  ({
    x,
    y,
    cell,
    isCart,
    ms,
    ...log
  }: Piece & { cell: number; isCart: boolean; ms: number }) => {
    const column = useSharedValue(x);
    const row = useSharedValue(y);

    useEffect(() => {
      column.value = withTiming(x, { duration: ms });
      row.value = withTiming(y, { duration: ms });
    }, [x, y, ms, column, row]);

    const placed = useAnimatedStyle(() => ({
      transform: [
        { translateX: column.value * cell },
        { translateY: row.value * cell },
      ],
    }));

    return (
      <Animated.View style={[styles.piece, placed]}>
        {isCart ? <YakCart cell={cell} /> : <Log {...log} cell={cell} />}
      </Animated.View>
    );
  },
);

interface EndProps {
  piece: Piece;
  index: number;
  way: 1 | -1;
  cell: number;
  /** The pushes that would move something. */
  possible: string[];
}

/** One end of a piece. Where the piece can go only this way, all of it takes the tap. */
function PushEnd({ piece, index, way, cell, possible }: EndProps) {
  const { t } = useTranslation();
  const { x, y, length, upright } = piece;
  const name = pushName({ piece: index, way });
  const moves = possible.includes(name);
  const alone =
    moves &&
    !possible.includes(pushName({ piece: index, way: way > 0 ? -1 : 1 }));
  // A child who taps the yak never means it to back away.
  const reverses = index === CART && way < 0;
  const reach = (alone && !reverses ? length : length / 2) * cell;
  const offset = way > 0 ? length * cell - reach : 0;
  const heading = (
    [
      ['left', 'right'],
      ['up', 'down'],
    ] as const
  )[Number(upright)][Number(way > 0)];
  const arrow = cell * (index === CART ? 0.42 : 0.56);

  return (
    <Target
      id={name}
      label={t(`exercises.free_the_cart.${index === CART ? 'cart' : 'log'}`, {
        row: y + 1,
        column: x + 1,
        heading: t(`exercises.free_the_cart.${heading}`),
      })}
      ring={null}
      style={[
        styles.end,
        moves && styles.above,
        upright
          ? {
              left: x * cell,
              top: y * cell + offset,
              width: cell,
              height: reach,
            }
          : {
              left: x * cell + offset,
              top: y * cell,
              width: reach,
              height: cell,
            },
      ]}
    >
      {moves && (
        <View
          style={[
            styles.arrow,
            { width: arrow, height: arrow },
            // On the cart the arrow keeps to the edge, clear of the yak's face.
            {
              [edges[heading]]:
                index === CART ? -arrow * 0.45 : (cell - arrow) / 2,
            },
          ]}
        >
          <Icon
            name={`arrow-${heading}-bold`}
            size={arrow * 0.76}
            color="childDeep"
          />
        </View>
      )}
    </Target>
  );
}

function Scene({ question, taps, outcome, stage }: SceneProps<FreeTheCart>) {
  const { size, moves } = question;
  const yard = yardAfter(question, taps);
  const side = Math.min(
    stage.width * 0.9,
    stage.height - UNDER_YARD,
    LARGEST_YARD,
  );
  const cell = side / size;
  const free = isFree(yard);
  const gateRow = yard.pieces[CART].y;
  const possible =
    free || outcome === 'wrong' ? [] : pushesIn(yard).map(({ move }) => move);

  return (
    <View style={styles.stage}>
      <View style={{ width: side, height: side }}>
        <YardGround
          size={size}
          cell={cell}
          gateRow={gateRow}
          margin={(stage.width - side) / 2}
        />
        {outcome === 'right' &&
          range(size - 1).map(column => (
            <Pop
              key={column}
              delayMs={(column * LEAVE_MS) / size}
              style={[
                styles.piece,
                { left: (column + 0.2) * cell, top: (gateRow + 0.2) * cell },
              ]}
            >
              <Picture name="sparkles" size={cell * 0.6} />
            </Pop>
          ))}
        {yard.pieces.map((piece, index) => {
          const leaves = free && index === CART;
          return (
            <SlidingPiece
              key={index}
              {...piece}
              x={leaves ? stage.width / cell : piece.x}
              cell={cell}
              isCart={index === CART}
              ms={leaves ? LEAVE_MS : SLIDE_MS}
            />
          );
        })}
        {yard.pieces.flatMap((piece, index) =>
          WAYS.map(way => (
            <PushEnd
              key={`${index} ${way}`}
              piece={piece}
              index={index}
              way={way}
              cell={cell}
              possible={possible}
            />
          )),
        )}
      </View>
      <MovesLeft
        left={moves - taps.length}
        total={moves}
        tokenSize={clamp(side / 11, 28, 40)}
      />
    </View>
  );
}

export const freeTheCartScene = defineScene(freeTheCart, { Scene });

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.large,
  },
  piece: { position: 'absolute', pointerEvents: 'none' },
  end: { position: 'absolute' },
  above: { zIndex: 2 },
  arrow: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.childDeep,
    backgroundColor: colors.card,
  },
});
