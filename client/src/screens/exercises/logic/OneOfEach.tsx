import { depths } from '@unaga/core/exercises/logic/latinSquare';
import {
  oneOfEach,
  type OneOfEach,
  type Plant,
} from '@unaga/core/exercises/logic/oneOfEach';
import { chunk, range, unzip } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { squareAt } from '../../../player/views/Field';
import { PictureKeys } from '../../../player/views/PictureKeys';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { colors, radius, space } from '../../../theme';
import { Meadow } from '../parts/Meadow';

const MAX_BED_SIZE = 700;
const MAX_PLOT_SIZE = 210;
const earth = {
  plank: '#8A5A33',
  furrow: '#B08454',
  soil: '#D2AE80',
  lit: '#F6E6C6',
};

interface PlotProps {
  plant: Plant | null;
  size: number;
  /** The child's own plants spring up. */
  sown: boolean;
  look: 'plain' | 'inLine' | 'asked' | 'twin' | 'reserved';
}

const Plot = memo(({ plant, size, sown, look }: PlotProps) => {
  const Holder = sown ? Pop : View;

  return (
    <View style={[styles.centred, { width: size, height: size }]}>
      <View
        style={[styles.plain, styles[look], { borderRadius: size * 0.2 }]}
      />
      {plant && (
        <Holder key={plant} style={look === 'reserved' && styles.faint}>
          <Picture name={plant} size={size * 0.76} />
        </Holder>
      )}
    </View>
  );
});

function Scene({ question, taps, outcome, band }: SceneProps<OneOfEach>) {
  const { t } = useTranslation();
  const { options, bed, gaps } = question;
  const side = options.length;
  const tray = useTray(side, side > 4 ? 0.2 : 0.24);
  const room = Math.min(tray.above.width, tray.above.height, MAX_BED_SIZE);
  const plank = Math.round(room * 0.04);
  const size = Math.min(Math.floor((room - 2 * plank) / side), MAX_PLOT_SIZE);

  const growing = bed.map((plant, plot) =>
    gaps.includes(plot)
      ? (options.find(option => option === taps[gaps.indexOf(plot)]) ?? null)
      : plant,
  );
  const rows = chunk(range(bed.length), side);
  const lines = [...rows, ...unzip(rows)];
  const unsolved = gaps.slice(
    outcome === 'wrong' ? taps.length - 1 : taps.length,
  );
  const [asked] = unsolved;
  const crossing = lines
    .filter(line => line.includes(asked ?? gaps[gaps.length - 1]))
    .flat();

  const stray = outcome === 'wrong' ? growing[asked] : null;
  const hasTwin = crossing.some(
    plot => plot !== asked && growing[plot] === stray,
  );
  // A stray with no twin in sight is wrong because these gaps need it.
  const reserved = hasTwin ? [] : crossing.filter(plot => bed[plot] === stray);

  function lookOf(plot: number) {
    if (outcome === 'right') {
      return 'inLine';
    }
    if (!crossing.includes(plot)) {
      return 'plain';
    }
    if (reserved.includes(plot)) {
      return 'reserved';
    }
    if (stray && growing[plot] === stray) {
      return 'twin';
    }
    return plot === asked ? 'asked' : 'inLine';
  }

  function plotName(plot: number) {
    const plant = growing[plot];
    return plant
      ? t(`pictures.${plant}`)
      : t(`exercises.one_of_each.${plot === asked ? 'next' : 'empty'}`);
  }

  /** A line that the child has finished gets a tick on the plank at its end. */
  function tickOf(line: number[], index: number) {
    const along = ((index % side) + 0.5) * size;
    const end = side * size + plank * 0.25;
    const centre = index < side ? { x: end, y: along } : { x: along, y: end };
    return (
      line.some(plot => gaps.includes(plot)) &&
      !line.some(plot => unsolved.includes(plot)) && (
        <Pop
          key={index}
          style={[
            styles.centred,
            styles.tick,
            squareAt(centre, plank * 1.9, 1),
          ]}
        >
          <Icon name="check-bold" size={plank * 1.3} color="onDark" />
        </Pop>
      )
    );
  }

  return (
    <>
      <Meadow />
      <TrayLayout
        tray={tray}
        keys={
          <PictureKeys
            names={options}
            size={tray.cell}
            renderPicture={option => (
              <Picture name={option} size={tray.cell * 0.6} />
            )}
          />
        }
      >
        <View style={[styles.planks, { padding: plank }]}>
          <View style={styles.bed}>
            {rows.map((row, index) => (
              <View
                key={index}
                accessible
                role="img"
                aria-label={t('exercises.one_of_each.row', {
                  number: index + 1,
                  plants: row.map(plotName).join(', '),
                })}
                style={styles.row}
              >
                {row.map(plot => (
                  <Plot
                    key={plot}
                    plant={reserved.includes(plot) ? stray : growing[plot]}
                    size={size}
                    sown={gaps.includes(plot)}
                    look={lookOf(plot)}
                  />
                ))}
              </View>
            ))}
            {lines.map(tickOf)}
          </View>
          {outcome === 'right' && band !== 'teen' && (
            <Pop style={styles.visitor}>
              <Picture name="butterfly" size={room * 0.16} />
            </Pop>
          )}
        </View>
      </TrayLayout>
    </>
  );
}

export const oneOfEachScene = defineScene(oneOfEach, {
  Scene,
  lines: ({ depth }) =>
    depth >= depths.onlyPlace
      ? {
          prompt: 'exercises.one_of_each.say.prompt',
          lesson: 'exercises.one_of_each.say.aheadLesson',
        }
      : undefined,
});

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  planks: { borderRadius: radius.card, backgroundColor: earth.plank },
  bed: { borderRadius: radius.small, backgroundColor: earth.furrow },
  row: { flexDirection: 'row' },
  plain: { position: 'absolute', inset: 2, backgroundColor: earth.soil },
  inLine: { backgroundColor: earth.lit },
  asked: {
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: colors.childDeep,
    backgroundColor: colors.card,
  },
  twin: {
    borderWidth: 4,
    borderColor: '#F08C1A',
    backgroundColor: colors.card,
  },
  reserved: {
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: earth.plank,
    backgroundColor: colors.tileYellow,
  },
  faint: { opacity: 0.5 },
  tick: { borderRadius: radius.round, backgroundColor: colors.right },
  visitor: { position: 'absolute', top: -space.small, left: -space.small },
});
