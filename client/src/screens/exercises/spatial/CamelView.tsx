import type { Size } from '@unaga/core';
import {
  camelView,
  seenFrom,
  type CamelView,
  type Thing,
  type Viewpoint,
} from '@unaga/core/exercises/spatial/camelView';
import { sortBy } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { defineScene, type SceneProps } from '../../../player/scene';
import { squareAt } from '../../../player/views/Field';
import { Key } from '../../../player/views/Key';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { radius } from '../../../theme';
import { isExplained } from '../parts/outcomes';
import { Turf } from '../parts/Turf';
import { lambPoseOf, LIFT, SAND, Standing } from './Standing';
import { Turntable } from './Turntable';

interface SnapshotProps extends Size {
  things: Thing[];
  view: Viewpoint;
}

/** The things from eye level: a nearer one is lower, larger and in front. */
const Snapshot = memo(({ things, view, width, height }: SnapshotProps) => {
  const usual =
    things.length === 1
      ? height * 0.78
      : Math.min(height * 0.52, width * (0.47 - 0.035 * things.length));

  return (
    <View style={[styles.snapshot, { width, height }]}>
      <View style={styles.ground} />
      {sortBy(seenFrom(things, view), ['y']).map(thing => {
        const size = usual * (1 + 0.2 * thing.y);
        const foot =
          height * (things.length === 1 ? 0.82 : 0.68 + 0.24 * thing.y);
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

function Scene({ question, outcome }: SceneProps<CamelView>) {
  const { t } = useTranslation();
  const { things, views, answer } = question;
  const { side } = views[answer];
  const tray = useTray(views.length, views.length > 3 ? 0.44 : 0.3);
  // A view is wider than it is high, where the tray has the room.
  const keyWidth = Math.floor(
    Math.min(tray.cell * 1.5, (tray.above.width - 4) / tray.columns),
  );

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
      tray={{ ...tray, cell: keyWidth }}
      keys={views.map((view, place) => (
        <Key
          key={place}
          id={place}
          label={describe(seenFrom(things, view))}
          size={keyWidth}
          height={tray.cell}
        >
          <Snapshot
            things={things}
            view={view}
            width={keyWidth - 12}
            height={tray.cell - 16}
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
