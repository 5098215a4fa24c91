import { existsSync, readdirSync } from 'node:fs';
import { ageBands } from '@unaga/core/bands';
import { difference, uniq } from 'es-toolkit';
import { clipFile, SOUNDS_FOLDER } from '../../scripts/clipFiles';
import { fingerprintOf } from '../../scripts/speech/clips';
import { spokenLinesOf } from '../../scripts/speech/lines';
import manifest from '../../scripts/speech/manifest.json';
import { chimeClip, chimes, speechClip } from '../src/audio/clipNames';
import { mn } from '../src/i18n/mn';

const lines = spokenLinesOf(mn);
const keys = Object.keys(lines);
const wanted = [
  ...keys.map(speechClip),
  ...ageBands.flatMap(band => chimes.map(name => chimeClip(name, band))),
].map(name => `${name}.mp3`);
const present = readdirSync(SOUNDS_FOLDER).filter(
  name => !name.startsWith('.'),
);

describe('bundled clips (`npm run speech` mends them)', () => {
  test('every spoken line and chime has one', () => {
    expect(difference(wanted, present)).toEqual([]);
  });

  test('none is left over', () => {
    expect(difference(present, wanted)).toEqual([]);
  });

  test('none was made from older text', () => {
    expect(keys.filter(key => manifest[key]?.text !== lines[key])).toEqual([]);
  });

  test('each is the file that the manifest describes', () => {
    expect(
      keys.filter(key => {
        const file = clipFile(speechClip(key));
        return (
          existsSync(file) && fingerprintOf(file) !== manifest[key]?.fingerprint
        );
      }),
    ).toEqual([]);
  });
});

test('each clip has a name of its own that Android accepts', () => {
  expect(wanted).toEqual(uniq(wanted));
  expect(wanted.filter(name => !/^[a-z][a-z0-9_]*\.mp3$/.test(name))).toEqual(
    [],
  );
});
