import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { init, type ModuleInfo } from 'license-checker-rseidelsohn';
import licenses from '../../client/assets/licenses/licenses.json';
import { getPackageName, listPackageDirectories } from './packages';

const BUILD_DIRECTORY = 'client/build';
const OUTPUT_PATH = 'client/assets/libraries.json';
/** These packages name their copyright holder only in their source files. */
const META_PACKAGES = /^(@react-native\/|metro-)/;
const standardLicenses: Partial<Record<string, { paragraphs: string[] }>> =
  licenses;

function listBundledSources(): string[] {
  return readdirSync(BUILD_DIRECTORY)
    .filter(file => file.endsWith('.map'))
    .flatMap(
      file =>
        JSON.parse(readFileSync(path.join(BUILD_DIRECTORY, file), 'utf8'))
          .sources,
    );
}

/** Returns the package's licence file, or the standard text of its declared licence if it ships no such file. */
function readLicenseParagraphs(name: string, info: ModuleInfo) {
  if (info.licenseFile && !/readme/i.test(path.basename(info.licenseFile))) {
    return readFileSync(info.licenseFile, 'utf8')
      .trim()
      .split(/\n\s*\n/)
      .map(paragraph => paragraph.replace(/\s+/g, ' ').trim());
  }
  const holder = META_PACKAGES.test(name)
    ? 'Meta Platforms, Inc. and affiliates'
    : info.publisher;
  const standardLicense = standardLicenses[String(info.licenses)];
  if (!holder || !standardLicense) {
    throw new Error(
      `${name} has no licence file, and no text can be composed from publisher=${holder} and licenses=${info.licenses}`,
    );
  }
  return [`Copyright (c) ${holder}`, ...standardLicense.paragraphs];
}

async function readPackageLicense(directory: string) {
  const name = getPackageName(directory);
  const infoById = await promisify(init)({ start: directory });
  const [, info] =
    Object.entries(infoById).find(([id]) => id.startsWith(`${name}@`)) ?? [];
  if (!info) {
    throw new Error(
      `No package is installed in ${directory}: run npm run bundle first`,
    );
  }
  return {
    name,
    license: String(info.licenses),
    paragraphs: readLicenseParagraphs(name, info),
  };
}

const bundledPackages = await Promise.all(
  listPackageDirectories(listBundledSources()).map(readPackageLicense),
);

// Most licences differ only in their copyright line, so each paragraph is stored once.
const allParagraphs = uniq(
  bundledPackages.flatMap(({ paragraphs }) => paragraphs),
).sort();
const libraries = sortBy(
  uniqBy(bundledPackages, ({ name }) => name),
  ['name'],
).map(({ paragraphs, ...library }) => ({
  ...library,
  paragraphIndexes: paragraphs.map(paragraph =>
    allParagraphs.indexOf(paragraph),
  ),
}));

writeFileSync(
  OUTPUT_PATH,
  `${JSON.stringify({ libraries, paragraphs: allParagraphs }, null, 1)}\n`,
);
console.log(
  `Wrote the licences of ${libraries.length} libraries to ${OUTPUT_PATH}.`,
);
