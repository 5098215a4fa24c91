import { useTranslation } from 'react-i18next';
import { Medallion } from '../../../components/Medallion';
import { Pop } from '../../../components/Pop';
import { useTimeout } from '../../../hooks/useTimeout';
import { usePlayer } from '../../../player/context';
import { Interlude } from '../../../player/Interlude';
import { useAnnouncement } from '../../../player/useAnnouncement';

/** Long enough for the spoken line in either language. */
const DISPLAY_MS = 6000;

/** Replaces an exercise that threw an error, then calls `onDone`. */
export function CrashCard({ onDone }: { onDone(): void }) {
  const { t } = useTranslation();
  const { paused } = usePlayer();
  useAnnouncement('child.say.exerciseCrashed', false);
  useTimeout(onDone, paused ? null : DISPLAY_MS);

  return (
    <Interlude
      pose="thinking"
      emblem={
        <Pop>
          <Medallion picture="waving-hand" size={96} />
        </Pop>
      }
      title={t('child.crash.title')}
      note={t('child.crash.note')}
    />
  );
}
