import { useTranslation } from 'react-i18next';
import { BigKey } from '../components/BigKey';
import { Row } from '../components/Row';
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
  const resumeKey = (
    <BigKey
      variant={wordless ? 'rowPrimary' : 'primary'}
      icon="play"
      label={t('player.resume')}
      wordless={wordless}
      onPress={onResume}
    />
  );
  const leaveKey = (
    <BigKey
      variant={wordless ? 'rowSecondary' : 'secondary'}
      icon="home"
      label={t('player.leave')}
      wordless={wordless}
      onPress={onLeave}
    />
  );

  return (
    <Interlude
      pose="resting"
      title={t('player.paused')}
      note={t('player.saved')}
    >
      {wordless ? (
        // Matches the key positions of `BlockIntro`, because a non-reader selects by position.
        <Row gap="small">
          {leaveKey}
          {resumeKey}
        </Row>
      ) : (
        <>
          {resumeKey}
          {band === 'teen' && (
            <BigKey
              variant="secondary"
              icon={muted ? 'volume-high' : 'volume-off'}
              label={t(muted ? 'player.unmute' : 'player.mute')}
              onPress={() => onMute(!muted)}
            />
          )}
          {leaveKey}
        </>
      )}
    </Interlude>
  );
}
