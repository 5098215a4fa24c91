import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { difference, mapValues, pick } from 'es-toolkit';
import { speechClip } from '../../client/src/audio/clipNames';
import { clipFile } from '../clipFiles';
import { toPhonemes } from './phonemes';

export const MANIFEST_FILE = 'scripts/speech/manifest.json';

interface Clip {
  /** What the clip says. */
  text: string;
  /** What the synthesiser was given. A recording has none. */
  phonemes?: string;
  fingerprint: string;
}

interface Studio {
  folder: string;
  manifestFile: string;
  synthesise(phonemes: string, file: string): void;
}

export const fingerprintOf = (file: string) =>
  createHash('sha256').update(readFileSync(file)).digest('hex').slice(0, 16);

/** Brings the folder and the manifest in line with `lines`, and never overwrites a recording. */
export function updateClips(
  lines: Record<string, string>,
  { folder, manifestFile, synthesise }: Studio,
) {
  const keys = Object.keys(lines).sort();
  const fileOf = (key: string) => clipFile(speechClip(key), folder);
  const pronounced = mapValues(lines, toPhonemes);
  const manifest: Record<string, Clip> = JSON.parse(
    readFileSync(manifestFile, 'utf8'),
  );
  const saveManifest = () =>
    writeFileSync(
      manifestFile,
      `${JSON.stringify(pick(manifest, keys), null, 2)}\n`,
    );

  const made: string[] = [];
  for (const key of keys) {
    const file = fileOf(key);
    const text = lines[key];
    const phonemes = pronounced[key];
    const known: Clip | undefined = manifest[key];
    const fingerprint = existsSync(file) ? fingerprintOf(file) : null;

    if (fingerprint && fingerprint !== known?.fingerprint) {
      // A file that this script did not write is someone's recording.
      manifest[key] = { text, fingerprint };
    } else if (
      !fingerprint ||
      (known.phonemes && (known.phonemes !== phonemes || known.text !== text))
    ) {
      synthesise(phonemes, file);
      manifest[key] = { text, phonemes, fingerprint: fingerprintOf(file) };
      made.push(key);
      // Saved at once, or an interrupted run would leave clips that pass for recordings.
      saveManifest();
    }
  }
  saveManifest();

  const removed = difference(
    readdirSync(folder)
      .filter(name => name.startsWith(speechClip('')))
      .map(name => path.join(folder, name)),
    keys.map(fileOf),
  );
  removed.forEach(file => rmSync(file));

  return {
    made,
    removed,
    outdatedRecordings: keys
      .filter(key => manifest[key].text !== lines[key])
      .map(fileOf),
  };
}
