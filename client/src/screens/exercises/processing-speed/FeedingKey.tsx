import { ANSWER, type Size } from '@unaga/core';
import {
  feedingKey,
  type Feeding,
} from '@unaga/core/exercises/processing-speed/feedingKey';
import { range } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { squareAt } from '../../../player/views/Field';
import type { GridFit } from '../../../player/views/Grid';
import { PictureKeys } from '../../../player/views/PictureKeys';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { colors, radius, space } from '../../../theme';
import { isExplained } from '../parts/outcomes';
import { MenuBoard } from './MenuBoard';

const YARD = { width: 200, height: 100 };
const GUEST = { x: 72, y: 52 };
const GUEST_SIZE = 78;
const MEAL = { x: 146, y: 59 };
const MEAL_SIZE = 40;
const HEART = { x: 120, y: 17 };
const HEART_SIZE = 20;
const MAX_PAIR_WIDTH = 150;

const posts = range(-236, 440, 42)
  .map(x => `M${x} 40v34`)
  .join('');

/** The ground runs on past both sides of the yard, to fill any width. */
const Yard = memo(({ width, scale }: { width: number; scale: number }) => (
  <Svg
    width={width}
    height={YARD.height * scale}
    viewBox={`${(YARD.width - width / scale) / 2} 0 ${width / scale} ${YARD.height}`}
    style={styles.ground}
  >
    <Path
      d="M-250 50q50-18 100 0t100 0 100 0 100 0 100 0 100 0 100 0v30h-700z"
      fill={colors.hill}
    />
    <Path
      d={`M-250 48h700M-250 60h700${posts}`}
      stroke="#DDBF99"
      strokeWidth={4}
      strokeLinecap="round"
    />
    <Path d="M-250 71h700v30h-700z" fill="#EFDDB5" />
    <Path d="M118 73h56q-2 15-18 18v3h-20v-3q-16-3-18-18z" fill="#2F8FDD" />
    <Path
      d="M128 83q18 6 36 0"
      fill="none"
      stroke="#FFE9A0"
      strokeWidth={2}
      strokeDasharray={[3, 4]}
      strokeLinecap="round"
    />
    <Ellipse
      cx={146}
      cy={73}
      rx={27}
      ry={5}
      fill="#CFE4FF"
      stroke="#1F74C2"
      strokeWidth={2}
    />
  </Svg>
));

/** Uses two rows where that draws the pairs at least a quarter larger. */
function fitMenu(pairCount: number, { width, height }: Size): GridFit {
  function fitRows(rows: number, maxHeightFraction: number) {
    const columns = Math.ceil(pairCount / rows);
    const cell = Math.min(
      (width - space.inset) / columns,
      height * maxHeightFraction,
      MAX_PAIR_WIDTH,
    );
    return { columns, rows, cell };
  }
  const oneRow = fitRows(1, 0.22);
  const twoRows = fitRows(2, 0.14);
  return twoRows.cell > 1.25 * oneRow.cell ? twoRows : oneRow;
}

function Scene({ question, phase, outcome, band }: SceneProps<Feeding>) {
  const { t } = useTranslation();
  const { menu, keys, guest } = question;
  const { animal, food } = menu[guest];
  const tray = useTray(keys.length, 0.33);
  const { width, height } = tray.above;
  const { columns, rows, cell } = fitMenu(menu.length, tray.above);
  const scale = Math.min(
    width / YARD.width,
    (height - rows * (2.1 * cell + space.inset)) / YARD.height,
  );
  const keyWidth = Math.floor(
    Math.min(
      tray.cell * 1.5,
      Math.max(tray.cell, (width * 0.94) / tray.columns),
    ),
  );
  const fed = isExplained(outcome);

  return (
    <TrayLayout
      tray={{ ...tray, cell: keyWidth }}
      keys={
        <PictureKeys
          names={keys}
          size={keyWidth}
          height={tray.cell}
          renderPicture={key => <Picture name={key} size={tray.cell * 0.62} />}
        />
      }
    >
      <View style={[styles.panel, tray.above]}>
        <Yard width={width} scale={scale} />
        <View style={styles.sky}>
          <MenuBoard
            menu={menu}
            columns={columns}
            cell={cell}
            lit={fed ? guest : null}
          />
        </View>
        <View
          style={{ width: YARD.width * scale, height: YARD.height * scale }}
        >
          {phase === ANSWER && (
            <View
              accessible
              role="img"
              aria-label={t(`pictures.${animal}`)}
              style={[
                squareAt(GUEST, GUEST_SIZE, scale),
                animal === 'hedgehog' && styles.turnedToBowl,
              ]}
            >
              <Picture name={animal} size={GUEST_SIZE * scale} />
            </View>
          )}
          {fed && (
            <Pop style={squareAt(MEAL, MEAL_SIZE, scale)}>
              <Picture name={food} size={MEAL_SIZE * scale} />
            </Pop>
          )}
          {outcome === 'right' && band !== 'teen' && (
            <Pop delayMs={80} style={squareAt(HEART, HEART_SIZE, scale)}>
              <Picture name="red-heart" size={HEART_SIZE * scale} />
            </Pop>
          )}
        </View>
      </View>
    </TrayLayout>
  );
}

export const feedingKeyScene = defineScene(feedingKey, { Scene });

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.sky,
  },
  sky: { flex: 1, justifyContent: 'center' },
  ground: { position: 'absolute', bottom: 0 },
  turnedToBowl: { transform: [{ scaleX: -1 }] },
});
