import { leastTouchSize, type Size } from '@unaga/core';
import {
  camelView,
  seenFrom,
  type CamelView,
  type Thing,
  type Viewpoint,
} from '@unaga/core/exercises/spatial/camelView';
import { clamp, sortBy } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { defineScene, type SceneProps } from '../../../player/scene';
import { useTrialControls } from '../../../player/trial/context';
import { squareAt } from '../../../player/views/Field';
import { Key } from '../../../player/views/Key';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { radius } from '../../../theme';
import { isExplained } from '../parts/outcomes';
import { Turf } from '../parts/Turf';
import { lambPoseOf, LIFT, SAND, Standing } from './Standing';
import { Turntable } from './Turntable';

/** A key's share of the stage's height, in a tray of 1, 2 and 3 rows. */
const KEY_HEIGHT_SHARES = [0.25, 0.19, 0.16];
const MAX_KEY_HEIGHT = 150;
const MAX_KEY_ASPECT = 2.4;

interface SnapshotProps extends Size {
  things: Thing[];
  view: Viewpoint;
}

/** The things from eye level: a nearer one is lower, larger and in front. */
const Snapshot = memo(({ things, view, width, height }: SnapshotProps) => {
  const usual =
    things.length === 1
      ? height * 0.78
      : Math.min(height * 0.62, width * (0.47 - 0.04 * things.length));

  return (
    <View style={[styles.snapshot, { width, height }]}>
      <View style={styles.ground} />
      {sortBy(seenFrom(things, view), ['y']).map(thing => {
        const size = usual * (1 + 0.2 * thing.y);
        const foot =
          height * (things.length === 1 ? 0.82 : 0.69 + 0.25 * thing.y);
        const centre = {
          x: width / 2 + thing.x * 0.58 * (width - usual),
          y: foot - LIFT * size,
        };
        return (
          <View key={thing.picture} style={squareAt(centre, size, 1)}>
            <Standing thing={thing} size={size} />
          </View>
        );
      })}
    </View>
  );
});

/** A tray of landscape keys. Four or more views go in two columns, since the things in a view need width to stand apart. */
function useWideTray(viewCount: number, stage: Size) {
  const { level } = useTrialControls();
  const { above, ...squareTray } = useTray(viewCount);
  const columns = viewCount > 3 ? 2 : 3;
  const rows = viewCount / columns;
  const maxKeyWidth = (above.width - 4) / columns;
  const keyHeight = Math.floor(
    clamp(
      stage.height * KEY_HEIGHT_SHARES[rows - 1],
      leastTouchSize(level, viewCount),
      Math.min(maxKeyWidth, MAX_KEY_HEIGHT),
    ),
  );
  const cell = Math.floor(Math.min(maxKeyWidth, keyHeight * MAX_KEY_ASPECT));
  const height =
    above.height + squareTray.rows * squareTray.cell - rows * keyHeight;

  return {
    tray: { columns, rows, cell, above: { width: above.width, height } },
    keyHeight,
  };
}

function Scene({ question, outcome, stage }: SceneProps<CamelView>) {
  const { t } = useTranslation();
  const { things, views, answer } = question;
  const { side } = views[answer];
  const { tray, keyHeight } = useWideTray(views.length, stage);

  const describe = (seen: Thing[]) =>
    sortBy(seen, ['x'])
      .map(thing =>
        thing.picture === 'lamb'
          ? t(`exercises.camel_view.lamb.${lambPoseOf(thing)}`)
          : t(`exercises.camel_view.${thing.y > 0 ? 'near' : 'far'}`, {
              picture: t(`pictures.${thing.picture}`),
            }),
      )
      .join(', ');

  return (
    <TrayLayout
      tray={tray}
      keys={views.map((view, place) => (
        <Key
          key={place}
          id={place}
          label={describe(seenFrom(things, view))}
          size={tray.cell}
          height={keyHeight}
        >
          <Snapshot
            things={things}
            view={view}
            width={tray.cell - 12}
            height={keyHeight - 16}
          />
        </Key>
      ))}
    >
      <View
        accessible
        role="img"
        aria-label={t('exercises.camel_view.scene', {
          things: describe(things),
          degrees: side,
        })}
        style={[styles.pasture, tray.above]}
      >
        <Turf {...tray.above} kind="lush" />
        <Turntable
          things={things}
          side={side}
          revealed={isExplained(outcome)}
          {...tray.above}
        />
      </View>
    </TrayLayout>
  );
}

export const camelViewScene = defineScene(camelView, { Scene });

const styles = StyleSheet.create({
  pasture: {
    alignItems: 'center',
    justifyContent: 'center',
  },
  snapshot: {
    overflow: 'hidden',
    borderRadius: radius.small + 3,
    backgroundColor: '#BFE4FA',
  },
  ground: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: '60%',
    backgroundColor: SAND,
  },
});
