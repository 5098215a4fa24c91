import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Relative to the repository's root, where npm runs its scripts. */
export const SOUNDS_FOLDER = 'client/assets/sounds';

export const clipFile = (name: string, folder = SOUNDS_FOLDER) =>
  path.join(folder, `${name}.mp3`);

/** Encodes a mono MP3 with no tags, so that the same sound gives the same bytes. */
export function writeMp3(
  file: string,
  ffmpegOptions: string[],
  input?: Buffer,
) {
  execFileSync(
    'ffmpeg',
    [
      ...'-v error -y'.split(' '),
      ...ffmpegOptions,
      ...'-vn -ac 1 -bitexact -map_metadata -1 -id3v2_version 0'.split(' '),
      file,
    ],
    { input },
  );
}
