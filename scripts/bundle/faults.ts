import path from 'node:path';
import credited from '../../client/assets/libraries.json';
import { getPackageName, listPackageDirectories } from '../licenses/packages';

const MAX_BYTES = 6_600_000;

export const megabytes = (bytes: number) => `${(bytes / 1e6).toFixed(2)} MB`;

function isForDevelopment(file: string) {
  const folders = path.dirname(file).split(path.sep);
  return (
    !folders.includes('node_modules') &&
    folders.some(folder => folder === 'dev' || folder === 'test')
  );
}

/** Why a bundle may not ship. `sources` are relative to the repository's root. */
export function bundleFaults(bytes: number, sources: string[]) {
  const faults = sources.filter(isForDevelopment).map(file => `holds ${file}`);
  for (const name of listPackageDirectories(sources).map(getPackageName)) {
    if (!credited.libraries.some(library => library.name === name)) {
      faults.push(`lacks the licence of ${name}: run npm run licenses`);
    }
  }
  if (bytes > MAX_BYTES) {
    faults.push(`is over ${megabytes(MAX_BYTES)}`);
  }
  return faults;
}
