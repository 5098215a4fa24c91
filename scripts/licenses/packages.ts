import { compact, uniq } from 'es-toolkit';

const PACKAGE_DIRECTORY = /.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

/** Returns the directory of each npm package that contains one of `sources`. */
export const listPackageDirectories = (sources: string[]) =>
  uniq(compact(sources.map(source => PACKAGE_DIRECTORY.exec(source)?.[0])));

export const getPackageName = (packageDirectory: string) =>
  packageDirectory.replaceAll('\\', '/').replace(/.*node_modules\//, '');
