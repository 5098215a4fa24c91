import { FIELD, type Point } from '@unaga/core';
import {
  MEADOW_RADIUS,
  treasureMap,
  type TreasureMap,
} from '@unaga/core/exercises/spatial/treasureMap';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { useFlourish } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import { DottedTrail } from '../parts/DottedTrail';
import { isExplained } from '../parts/outcomes';
import { Turf } from '../parts/Turf';
import { LANDMARK_GROUND, PAPER_RADIUS, PaperMap } from './PaperMap';

/** A short stage tucks the map into a corner. A tall one has room for a larger map, straight above. */
const layouts = {
  short: {
    field: FIELD,
    map: { x: 78, y: 76 },
    mapRadius: 78,
    meadow: { x: 168, y: 258 },
    dog: { x: 228, y: 68, size: 84 },
  },
  tall: {
    field: { width: 272, height: 440 },
    map: { x: 136, y: 85 },
    mapRadius: 85,
    meadow: { x: 136, y: 304 },
    dog: { x: 240, y: 152, size: 54 },
  },
};
const ROOMY_SCALE = 1.1;

const from = (centre: Point, { x, y }: Point, shrink = 1) => ({
  x: centre.x + x * shrink,
  y: centre.y + y * shrink,
});

function Scene({ question, outcome, stage, band }: SceneProps<TreasureMap>) {
  const { t } = useTranslation();
  const { spots, landmarks, size, turn, answer } = question;
  const isTall = fieldScale(stage, layouts.tall.field) >= ROOMY_SCALE;
  const { field, map, mapRadius, meadow, dog } =
    layouts[isTall ? 'tall' : 'short'];
  const scale = fieldScale(stage, field);
  const mark = from(map, spots[answer], mapRadius / PAPER_RADIUS);
  const treasure = from(meadow, spots[answer]);

  const found = isExplained(outcome);
  // The trail waits for a turned map to swing round.
  const progress = useFlourish(found, turn === 0 ? 200 : 800);
  const appearing = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, [0.9, 1], [0, 1], 'clamp'),
  }));

  return (
    <>
      <Turf {...stage} kind="dry" />
      <Field scale={scale} field={field}>
        {band !== 'teen' && (
          <View style={squareAt(dog, dog.size, scale)}>
            <Picture name="herding-dog" size={dog.size * scale} />
          </View>
        )}
        <View
          style={[
            styles.meadow,
            squareAt(meadow, 2 * MEADOW_RADIUS + 6, scale),
          ]}
        />
        <View
          accessible
          role="img"
          aria-label={t('exercises.treasure_map.map', {
            picture: t(`pictures.${spots[answer].picture}`),
          })}
          style={squareAt(map, 2 * mapRadius, scale)}
        >
          <PaperMap
            question={question}
            radius={mapRadius * scale}
            aligned={found}
          />
        </View>
        {landmarks.map(landmark => (
          <View
            key={landmark.picture}
            accessible
            role="img"
            aria-label={t(`pictures.${landmark.picture}`)}
            style={[
              styles.landmark,
              squareAt(from(meadow, landmark), size, scale),
            ]}
          >
            <Picture name={landmark.picture} size={size * scale * 0.86} />
          </View>
        ))}
        {spots.map((spot, place) => (
          <Target
            key={place}
            id={place}
            label={t('exercises.treasure_map.spot', {
              picture: t(`pictures.${spot.picture}`),
              number: place + 1,
            })}
            ring={radius.round}
            style={squareAt(from(meadow, spot), size, scale)}
          >
            <View style={styles.mound}>
              {found && place === answer ? (
                <Pop>
                  <Picture name="treasure-chest" size={size * scale * 0.74} />
                </Pop>
              ) : (
                <Picture name={spot.picture} size={size * scale * 0.7} />
              )}
            </View>
          </Target>
        ))}
        {found && (
          <Animated.View style={[StyleSheet.absoluteFill, appearing]}>
            <Svg
              width="100%"
              height="100%"
              viewBox={`0 0 ${field.width} ${field.height}`}
            >
              <DottedTrail
                points={[mark, treasure]}
                color={colors.parent}
                dotSize={4.5}
              />
            </Svg>
          </Animated.View>
        )}
      </Field>
    </>
  );
}

export const treasureMapScene = defineScene(treasureMap, {
  Scene,
  lines: ({ mostTurn }) =>
    mostTurn > 0
      ? {
          prompt: 'exercises.treasure_map.say.turnedPrompt',
          lesson: 'exercises.treasure_map.say.turnedLesson',
        }
      : undefined,
});

const styles = StyleSheet.create({
  meadow: {
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: LANDMARK_GROUND,
    backgroundColor: '#A9E0A2',
  },
  landmark: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: LANDMARK_GROUND,
  },
  mound: {
    position: 'absolute',
    inset: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: '#FAEFD2',
    boxShadow: '0 3px 0 #CDB07A',
  },
});
