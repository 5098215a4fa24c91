import {
  freeTheCart,
  yardAfter,
  type FreeTheCart,
} from '@unaga/core/exercises/planning/freeTheCart';
import { CART, isFree, type Piece } from '@unaga/core/exercises/planning/yard';
import { clamp, range } from 'es-toolkit';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { useTrialControls } from '../../../player/trial/context';
import { space } from '../../../theme';
import { Meadow } from '../parts/Meadow';
import { MovesLeft } from './MovesLeft';
import { getYardLayout } from './pushAreas';
import { PushTargets } from './PushTargets';
import { Log, YakCart, YardGround } from './yardParts';

const SLIDE_MS = 200;
const LEAVE_MS = 1100;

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

function Scene({ question, taps, outcome, stage }: SceneProps<FreeTheCart>) {
  const { size, moves } = question;
  const yard = yardAfter(question, taps);
  const { level } = useTrialControls();
  const layout = getYardLayout(stage, size, level);
  const cell = layout.cellSize;
  const side = cell * size;
  const free = isFree(yard);
  const gateRow = yard.pieces[CART].y;

  return (
    <>
      <Meadow />
      <View style={styles.stage}>
        <View
          style={{
            width: side,
            height: side,
            marginLeft: layout.leftMargin,
            marginRight: layout.rightMargin,
          }}
        >
          <YardGround
            size={size}
            cell={cell}
            gateRow={gateRow}
            margin={layout.rightMargin}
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
          <PushTargets
            yard={yard}
            layout={layout}
            showsArrows={!free && outcome !== 'wrong'}
          />
        </View>
        <MovesLeft
          left={moves - taps.length}
          total={moves}
          hasFailed={outcome === 'wrong'}
          tokenSize={clamp(side / 11, 28, 40)}
        />
      </View>
    </>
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
});
