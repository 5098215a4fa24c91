import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { updateClips } from '../../scripts/speech/clips';

const lines = { 'sky.say.sun': 'Нар', 'sky.say.moon': 'Сар' };
let studio;
let sunFile;

beforeEach(() => {
  const folder = mkdtempSync(path.join(tmpdir(), 'unaga-speech-'));
  studio = {
    folder,
    manifestFile: path.join(folder, 'manifest.json'),
    synthesise: (phonemes, file) => writeFileSync(file, phonemes),
  };
  sunFile = path.join(folder, 'mn_sky_say_sun.mp3');
  writeFileSync(studio.manifestFile, '{}');
  writeFileSync(path.join(folder, 'chime_teen_tap.mp3'), '');
  updateClips(lines, studio);
});

afterEach(() => rmSync(studio.folder, { recursive: true }));

test('only a line whose text changed is made again', () => {
  expect(updateClips(lines, studio).made).toEqual([]);
  expect(updateClips({ ...lines, 'sky.say.sun': 'Од' }, studio).made).toEqual([
    'sky.say.sun',
  ]);
  expect(readFileSync(sunFile, 'utf8')).toBe("[['od]]");
});

test('a clip goes with its key, and the chimes stay', () => {
  updateClips({ 'sky.say.moon': 'Сар' }, studio);
  expect(readdirSync(studio.folder)).toEqual([
    'chime_teen_tap.mp3',
    'manifest.json',
    'mn_sky_say_moon.mp3',
  ]);
  expect(readFileSync(studio.manifestFile, 'utf8')).not.toContain('sun');
});

test('a recording is never overwritten, and is reported until it matches its line', () => {
  writeFileSync(sunFile, 'first take');
  expect(updateClips(lines, studio).outdatedRecordings).toEqual([]);

  const reworded = { ...lines, 'sky.say.sun': 'Од' };
  expect(updateClips(reworded, studio).outdatedRecordings).toEqual([sunFile]);
  expect(updateClips(reworded, studio).outdatedRecordings).toEqual([sunFile]);
  expect(readFileSync(sunFile, 'utf8')).toBe('first take');

  writeFileSync(sunFile, 'second take');
  expect(updateClips(reworded, studio).outdatedRecordings).toEqual([]);
});

test('deleting a recording brings the synthetic clip back', () => {
  writeFileSync(sunFile, 'first take');
  updateClips(lines, studio);
  rmSync(sunFile);
  expect(updateClips(lines, studio).made).toEqual(['sky.say.sun']);
});

test('a line that cannot be pronounced changes nothing', () => {
  expect(() => updateClips({ 'sky.say.moon': '2 сар' }, studio)).toThrow(
    '"2 сар"',
  );
  expect(readFileSync(sunFile, 'utf8')).toBe("[[n'ar]]");
});
