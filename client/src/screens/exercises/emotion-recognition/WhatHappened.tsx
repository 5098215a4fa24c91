import { ANSWER, type Size } from '@unaga/core';
import {
  PANEL_MS,
  whatHappened,
  type WhatHappened,
} from '@unaga/core/exercises/emotion-recognition/whatHappened';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pop } from '../../../components/Pop';
import {
  defineScene,
  type Lines,
  type SceneProps,
} from '../../../player/scene';
import { Grid } from '../../../player/views/Grid';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { colors, radius } from '../../../theme';
import { isExplained } from '../parts/outcomes';
import { FaceKey } from './FaceKey';
import { chestPanels, lastSeenBy } from './story/chestPanels';
import { PANEL } from './story/cutouts';
import { incidentPanels } from './story/incidentPanels';
import { Panel } from './story/Panel';

const BORDER = 3;
const MARGIN = 2;
const SURROUND = 2 * (BORDER + MARGIN);

function fitPanels(count: number, area: Size) {
  const scaleIn = (columns: number) =>
    Math.min(
      (area.width / columns - SURROUND) / PANEL.width,
      (area.height / Math.ceil(count / columns) - SURROUND) / PANEL.height,
    );
  const columns = scaleIn(1) > scaleIn(2) ? 1 : 2;
  return { columns, scale: scaleIn(columns) };
}

function Scene({ question, phase, outcome }: SceneProps<WhatHappened>) {
  const { t } = useTranslation();
  const { hero, story, mask, options, answer } = question;
  const tray = useTray(options.length, 0.26);

  const felt = isExplained(outcome) ? answer : null;
  const panels =
    'incident' in story
      ? incidentPanels(story, hero, felt)
      : chestPanels(story, hero, mask, felt);
  const { columns, scale } = fitPanels(panels.length, tray.above);

  // With the answer, the opening that the hero goes by stands out from the others.
  const decisive = 'peeks' in story ? lastSeenBy(hero, story) + 1 : null;
  const emphasisOf = (place: number) =>
    felt &&
    place > 0 &&
    place < panels.length - 1 &&
    (place === decisive ? styles.decisive : styles.passed);

  return (
    <TrayLayout
      tray={tray}
      keys={options.map(feeling => (
        <FaceKey
          key={feeling}
          person={hero}
          feeling={feeling}
          strength={1}
          waiting={phase !== ANSWER}
          size={tray.cell}
        />
      ))}
    >
      <View
        accessible
        role="img"
        aria-label={t('exercises.what_happened.story')}
      >
        <Grid columns={columns} cell={PANEL.width * scale + SURROUND}>
          {panels.map((cutouts, place) => (
            <Pop key={place} delayMs={place * PANEL_MS} style={styles.frame}>
              <Panel cutouts={cutouts} number={place + 1} scale={scale} />
              <View style={[styles.overlay, emphasisOf(place)]} />
            </Pop>
          ))}
        </Grid>
      </View>
    </TrayLayout>
  );
}

export const whatHappenedScene = defineScene(whatHappened, {
  Scene,
  lines({ peeks, masked, staging }): Lines | undefined {
    if (masked) {
      return {
        prompt: 'exercises.what_happened.say.maskPrompt',
        lesson: `exercises.what_happened.say.${staging === 'blindfold' ? 'mask' : 'leaving'}Lesson`,
      };
    }
    if (peeks > 0) {
      return {
        prompt: 'exercises.what_happened.say.prompt',
        lesson: `exercises.what_happened.say.${peeks === 1 ? 'wish' : 'belief'}Lesson`,
      };
    }
  },
});

const styles = StyleSheet.create({
  frame: {
    margin: MARGIN,
    padding: BORDER,
    borderRadius: radius.small,
    backgroundColor: colors.card,
  },
  overlay: { position: 'absolute', inset: 0, borderRadius: radius.small },
  decisive: { borderWidth: BORDER + 1, borderColor: colors.right },
  passed: { backgroundColor: colors.card, opacity: 0.65 },
});
