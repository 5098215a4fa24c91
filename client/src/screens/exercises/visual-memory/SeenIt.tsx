import { ANSWER, FIELD } from '@unaga/core';
import {
  pagePhase,
  seenIt,
  type SeenIt,
} from '@unaga/core/exercises/visual-memory/seenIt';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';
import { Icon } from '../../../components/Icon';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale } from '../../../player/views/Field';
import { fitGrid, Grid } from '../../../player/views/Grid';
import { Target } from '../../../player/views/Target';
import { colors, radius, space } from '../../../theme';
import { StageBackdrop } from '../parts/StageBackdrop';
import { Tally } from '../parts/Tally';
import { Album } from './Album';
import { photoName, PhotoPrint } from './PhotoPrint';

/** The album's pages in small, which the child fills again. */
const PAGES = { x: FIELD.width / 2, y: 34 };
const SPREAD_WIDTH = 292;
const HEADER_HEIGHT = 70;
const tilts = [-2.5, 1.5, 2.5, -1, 0.5];

const Table = memo(() => (
  <StageBackdrop>
    {({ bounds: { left, top, width, height } }) => (
      <Rect
        x={left}
        y={top}
        width={width}
        height={height}
        rx={radius.header}
        fill="#2F8A8F"
      />
    )}
  </StageBackdrop>
));

function Scene({ question, phase, taps, outcome, stage }: SceneProps<SeenIt>) {
  const { t } = useTranslation();
  const { photos, album } = question;
  const scale = fieldScale(stage);
  const answering = phase === ANSWER;
  const openAt = album.findIndex((_, page) => pagePhase(page) === phase);
  const isFound = (photo: number) =>
    album.includes(photo) && taps.includes(String(photo));
  const complete = outcome !== null && album.every(isFound);
  // The field takes the stage's full height, so that the photos are larger on a tall phone.
  const field = {
    width: FIELD.width,
    height: (stage.height - 2 * space.small) / scale,
  };
  const spreadHeight = field.height - HEADER_HEIGHT;
  const { columns, cell } = fitGrid(photos.length, {
    width: SPREAD_WIDTH,
    height: spreadHeight,
  });

  return (
    <>
      <Table />
      <Field scale={scale} field={field}>
        <Tally count={album.length} at={PAGES} width={272} scale={scale}>
          {(page, side) =>
            (page === openAt || isFound(album[page])) && (
              <PhotoPrint photo={photos[album[page]]} size={side} />
            )
          }
        </Tally>
        {answering ? (
          <View
            style={[styles.spread, { height: (spreadHeight + 12) * scale }]}
          >
            <Grid columns={columns} cell={cell * scale}>
              {photos.map((photo, place) => (
                <Target
                  key={place}
                  id={place}
                  label={photoName(t, photo)}
                  ring={outcome === 'wrong' ? radius.small : null}
                  style={{ width: cell * scale, height: cell * scale }}
                >
                  <View
                    style={[
                      {
                        transform: [
                          { rotate: `${tilts[place % tilts.length]}deg` },
                        ],
                      },
                      complete && !isFound(place) && styles.lure,
                    ]}
                  >
                    <PhotoPrint photo={photo} size={cell * 0.92 * scale} />
                  </View>
                  {isFound(place) && (
                    <Pop style={styles.tick}>
                      <Icon
                        name="check-bold"
                        size={cell * 0.22 * scale}
                        color="onDark"
                      />
                    </Pop>
                  )}
                </Target>
              ))}
            </Grid>
          </View>
        ) : (
          <Field scale={scale}>
            <Album photo={photos[album[openAt]]} scale={scale} />
          </Field>
        )}
      </Field>
    </>
  );
}

export const seenItScene = defineScene(seenIt, { Scene });

const styles = StyleSheet.create({
  spread: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
  },
  lure: { opacity: 0.3 },
  tick: {
    position: 'absolute',
    top: 0,
    left: 0,
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.right,
  },
});
