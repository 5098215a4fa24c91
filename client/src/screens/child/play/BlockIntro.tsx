import type { SkillKey } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { BigKey } from '../../../components/BigKey';
import { Medallion } from '../../../components/Medallion';
import { Pop } from '../../../components/Pop';
import { usePlayer } from '../../../player/context';
import { Interlude } from '../../../player/Interlude';
import { useAnnouncement } from '../../../player/useAnnouncement';
import { skillPictures } from '../../../theme';

interface Props {
  block: number;
  skill: SkillKey;
  onStart(): void;
  onRest(): void;
}

const BLOCKS_BEFORE_REST = 3;

/** Names the next skill and offers a rest. Under 6, the foal suggests one after every third block. */
export function BlockIntro({ block, skill, onStart, onRest }: Props) {
  const { t } = useTranslation();
  const { band } = usePlayer();
  const first = block === 0;
  const wordless = band === 'little';
  const sleepy = wordless && !first && block % BLOCKS_BEFORE_REST === 0;

  useAnnouncement(
    sleepy
      ? 'child.say.restNow'
      : `child.say.${first ? 'testBegins' : 'blockDone'}.${band}`,
    !first,
  );

  return (
    <Interlude
      pose={sleepy ? 'resting' : first ? 'waiting' : 'cheering'}
      emblem={
        <Pop>
          <Medallion
            picture={sleepy ? 'crescent-moon' : skillPictures[skill]}
            size={wordless ? 96 : 64}
            fill={sleepy ? 'violet' : 'tileYellow'}
          />
        </Pop>
      }
      title={t(`skills.${skill}`)}
      note={t(first ? 'child.test.firstNote' : 'child.test.part', {
        part: block + 1,
      })}
    >
      <BigKey
        quiet={sleepy}
        icon="play"
        label={t(first ? 'child.test.begin' : 'child.test.goOn')}
        wordless={wordless}
        onPress={onStart}
      />
      {!first && (
        <BigKey
          quiet={!sleepy}
          icon="home"
          label={t('child.test.rest')}
          wordless={wordless}
          onPress={onRest}
        />
      )}
    </Interlude>
  );
}
