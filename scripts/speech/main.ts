import { execFileSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { speechClip } from '../../client/src/audio/clipNames';
import { en } from '../../client/src/i18n/en';
import { mn } from '../../client/src/i18n/mn';
import { SOUNDS_FOLDER, writeMp3 } from '../clipFiles';
import { MANIFEST_FILE, updateClips } from './clips';
import { spokenLinesOf } from './lines';

const lines = spokenLinesOf(mn);

function synthesise(phonemes: string, file: string) {
  const wave = execFileSync('espeak-ng', [
    ...'-v kk -s 130 -a 85 -z --stdout'.split(' '),
    phonemes,
  ]);
  writeMp3(file, '-f wav -i - -af apad=pad_dur=0.1 -b:a 32k'.split(' '), wave);
}

function listForReader() {
  const english = spokenLinesOf(en);
  const rows = Object.entries(lines).map(
    ([key, text]) => `${speechClip(key)}.mp3\t${text}\t${english[key]}`,
  );
  console.log(rows.join('\n'));
}

function makeClips() {
  const { made, removed, outdatedRecordings } = updateClips(lines, {
    folder: SOUNDS_FOLDER,
    manifestFile: MANIFEST_FILE,
    synthesise,
  });
  console.log(
    `${Object.keys(lines).length} lines: made ${made.length} clips, removed ${removed.length}.`,
  );
  for (const file of outdatedRecordings) {
    console.error(
      `${file} was recorded from older text. Record it again, or delete it to get a synthetic clip.`,
    );
    process.exitCode = 1;
  }
}

if (parseArgs({ options: { list: { type: 'boolean' } } }).values.list) {
  listForReader();
} else {
  makeClips();
}
