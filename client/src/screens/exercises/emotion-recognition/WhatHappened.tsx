import { ANSWER } from '@unaga/core';
import {
  whatHappened,
  type WhatHappened,
} from '@unaga/core/exercises/emotion-recognition/whatHappened';
import {
  defineScene,
  type Lines,
  type SceneProps,
} from '../../../player/scene';
import { TrayLayout, useTray } from '../../../player/views/TrayLayout';
import { Meadow } from '../parts/Meadow';
import { isExplained } from '../parts/outcomes';
import { FaceKey } from './FaceKey';
import { chestPanels, lastSeenBy } from './story/chestPanels';
import { incidentPanels } from './story/incidentPanels';
import { StoryStrip } from './story/StoryStrip';

function Scene({ question, phase, outcome }: SceneProps<WhatHappened>) {
  const { hero, story, mask, options, answer } = question;
  const tray = useTray(options.length, 0.26);

  const felt = isExplained(outcome) ? answer : null;
  const panels =
    'incident' in story
      ? incidentPanels(story, hero, felt)
      : chestPanels(story, hero, mask, felt);
  const decisiveIndex =
    felt && 'peeks' in story ? lastSeenBy(hero, story) + 1 : null;

  return (
    <>
      <Meadow />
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
        <StoryStrip
          panels={panels}
          area={tray.above}
          isRevealing={phase !== ANSWER}
          decisiveIndex={decisiveIndex}
        />
      </TrayLayout>
    </>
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
