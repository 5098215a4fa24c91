import type { SkillKey } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { BigKey } from '../../../components/BigKey';
import { Medallion } from '../../../components/Medallion';
import { Pop } from '../../../components/Pop';
import { Row } from '../../../components/Row';
import { usePlayer } from '../../../player/context';
import { Interlude } from '../../../player/Interlude';
import { useAnnouncement } from '../../../player/useAnnouncement';
import { SkillTile } from '../SkillTile';
import type { BlockIntroKind } from './blockIntroKind';

interface Props {
  kind: BlockIntroKind;
  block: number;
  skill: SkillKey;
  exerciseName: string;
  onStart(): void;
  onRest(): void;
}

const poses = { begin: 'waiting', next: 'cheering', rest: 'resting' } as const;

/** Names the next block of the placement test, and offers a rest once one has been played. */
export function BlockIntro({
  kind,
  block,
  skill,
  exerciseName,
  onStart,
  onRest,
}: Props) {
  const { t } = useTranslation();
  const { band } = usePlayer();
  const wordless = band === 'little';
  const emblemSize = band === 'middle' ? 64 : 96;
  const lines = {
    begin: `child.say.testBegins.${band}`,
    next: `child.say.blockDone.${band}`,
    rest: 'child.say.restNow',
  } as const;
  useAnnouncement(lines[kind], kind !== 'begin');

  return (
    <Interlude
      pose={poses[kind]}
      emblem={
        <Pop>
          {kind === 'rest' ? (
            <Medallion
              picture="crescent-moon"
              size={emblemSize}
              fill="violet"
            />
          ) : (
            // The tile resembles an app icon, so it acts like the play key. Assistive technology gets only the key.
            <Pressable accessible={false} tabIndex={-1} onPress={onStart}>
              <SkillTile skill={skill} size={emblemSize} />
            </Pressable>
          )}
        </Pop>
      }
      // The skills' names are technical terms, which an early reader does not know.
      title={band === 'teen' ? t(`skills.${skill}`) : exerciseName}
      note={t(block === 0 ? 'child.test.firstNote' : 'child.test.part', {
        part: block + 1,
      })}
    >
      <Row gap="small">
        {kind !== 'begin' && (
          <BigKey
            variant={kind === 'rest' ? 'rowPrimary' : 'rowSecondary'}
            icon="home"
            label={t('child.test.rest')}
            wordless={wordless}
            onPress={onRest}
          />
        )}
        <BigKey
          variant={kind === 'rest' ? 'rowSecondary' : 'rowPrimary'}
          icon="play"
          label={t(kind === 'begin' ? 'child.test.begin' : 'child.test.goOn')}
          wordless={wordless}
          onPress={onStart}
        />
      </Row>
    </Interlude>
  );
}
