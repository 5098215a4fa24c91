import { pace, type ExerciseResult, type PlannedExercise } from '@unaga/core';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Pop } from '../../../components/Pop';
import { Stars } from '../../../components/Stars';
import { useTimeout } from '../../../hooks/useTimeout';
import { usePlayer } from '../../../player/context';
import { Interlude } from '../../../player/Interlude';
import { useAnnouncement } from '../../../player/useAnnouncement';
import { sceneOf } from '../../exercises';
import { SkillTile } from '../SkillTile';

export function TitleCard({
  planned,
  onDone,
}: {
  planned: PlannedExercise;
  onDone(): void;
}) {
  const { t } = useTranslation();
  const { paused } = usePlayer();
  useTimeout(onDone, paused ? null : pace.TITLE_MS);

  return (
    <Interlude
      pose="pointing"
      emblem={
        <Pop>
          <SkillTile skill={planned.skillKey} size={96} />
        </Pop>
      }
      title={t(sceneOf(planned.exerciseId).name)}
      note={t(`skills.${planned.skillKey}`)}
    />
  );
}

export function StarsCard({
  result,
  onDone,
}: {
  result: ExerciseResult;
  onDone(): void;
}) {
  const { t } = useTranslation();
  const { band, paused } = usePlayer();
  const { stars, levelBefore, levelAfter, personalBest, correct, total } =
    result;
  const praise =
    `child.say.${stars === 3 ? 'praise' : 'encouragement'}.${band}` as const;
  const rise =
    personalBest && band === 'teen' ? 'child.personalBest' : 'child.levelUp';
  const noteLines = compact([
    band === 'teen' && total > 0 && t('child.score', { correct, total }),
    levelAfter > levelBefore && t(rise, { level: levelAfter }),
  ]);
  useAnnouncement(praise, true);
  useTimeout(onDone, paused ? null : pace.STARS_MS);

  return (
    <Interlude
      pose="cheering"
      emblem={<Stars count={stars} size={72} showsUnearned={band === 'teen'} />}
      title={t(praise)}
      note={noteLines.length > 0 ? noteLines.join('\n') : undefined}
    />
  );
}
