import { useTranslation } from 'react-i18next';
import { BigKey } from '../components/BigKey';
import { usePlayer } from './context';
import { Interlude } from './Interlude';

interface Props {
  muted: boolean;
  onMute(muted: boolean): void;
  onResume(): void;
  onLeave(): void;
}

export function PausePanel({ muted, onMute, onResume, onLeave }: Props) {
  const { t } = useTranslation();
  const { band } = usePlayer();
  const wordless = band === 'little';

  return (
    <Interlude
      pose="resting"
      title={t('player.paused')}
      note={t('player.saved')}
    >
      <BigKey
        icon="play"
        label={t('player.resume')}
        wordless={wordless}
        onPress={onResume}
      />
      {band === 'teen' && (
        <BigKey
          variant="secondary"
          icon={muted ? 'volume-high' : 'volume-off'}
          label={t(muted ? 'player.unmute' : 'player.mute')}
          onPress={() => onMute(!muted)}
        />
      )}
      <BigKey
        variant="secondary"
        icon="home"
        label={t('player.leave')}
        wordless={wordless}
        onPress={onLeave}
      />
    </Interlude>
  );
}
