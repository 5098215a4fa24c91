import { ageBands, exercises, locales } from '@unaga/core';
import { useState } from 'react';
import { z } from 'zod';
import { DeviceProviders } from '../../client/src/DeviceProviders';
import { createTranslator } from '../../client/src/i18n';
import { ExerciseRun } from '../../client/src/player/ExerciseRun';
import { PlayerFrame } from '../../client/src/player/PlayerFrame';
import { ProgressPips } from '../../client/src/player/ProgressPips';
import type { SceneEntry } from '../../client/src/player/scene';
import { sceneOf } from '../../client/src/screens/exercises';
import { browserDevice } from '../device';
import { mount } from './mount';

const query = z
  .object({
    exercise: z.string().optional(),
    level: z.coerce.number().default(2),
    seed: z.coerce.number().default(1),
    band: z.enum(ageBands).default('middle'),
    locale: z.enum(locales).default('en'),
    purpose: z.enum(['practice', 'placement']).default('practice'),
    lesson: z.stringbool().default(false),
  })
  .parse(Object.fromEntries(new URLSearchParams(location.search)));

/** Plays one exercise in the real player, and notes each scored item on the page for whoever is checking. */
function OneExercise({ scene }: { scene: SceneEntry }) {
  const [paused, setPaused] = useState(false);
  const [muted, setMuted] = useState(false);

  return (
    <PlayerFrame
      band={query.band}
      paused={paused}
      muted={muted}
      progress={<ProgressPips done={2} total={6} />}
      instruction={scene.linesAt(query.level).lesson}
      onPause={() => setPaused(true)}
      onResume={() => setPaused(false)}
      onMute={setMuted}
      onLeave={() => location.assign('?')}
    >
      <ExerciseRun
        scene={scene}
        level={query.level}
        purpose={query.purpose}
        firstSeed={query.seed}
        isTaught={() => !query.lesson}
        closing={false}
        onTaught={() => (document.body.dataset.taught = 'yes')}
        onScored={({ results }) => {
          document.body.dataset.scored =
            (document.body.dataset.scored ?? '') + results.map(Number).join('');
        }}
        onDone={() => location.assign('?')}
      />
    </PlayerFrame>
  );
}

const samples = [
  { level: '2', band: 'little' },
  { level: '5', band: 'middle' },
  { level: '8', band: 'teen' },
  { level: '20', band: 'teen' },
];

function Contents() {
  return (
    <ul className="contents">
      {exercises.map(({ id }) => (
        <li key={id}>
          {id}
          {samples.map(sample => (
            <a
              key={sample.level}
              href={`?${new URLSearchParams({ exercise: id, lesson: 'yes', ...sample })}`}
            >
              level {sample.level}
            </a>
          ))}
        </li>
      ))}
    </ul>
  );
}

void mount(
  query.exercise ? (
    <DeviceProviders
      device={browserDevice('gallery')}
      translator={createTranslator(query.locale)}
    >
      <OneExercise scene={sceneOf(query.exercise)} />
    </DeviceProviders>
  ) : (
    <Contents />
  ),
);
