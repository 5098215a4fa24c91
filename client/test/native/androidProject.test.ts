import path from 'node:path';
import { difference } from 'es-toolkit';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import app from '../../app.json';
import { colors } from '../../src/theme';
import { expectToExist, filesUnder, inClient, read } from './projectFiles';

const MAIN = 'android/app/src/main';
const xmlFiles = filesUnder(MAIN).filter(file => file.endsWith('.xml'));
const allXml = xmlFiles.map(file => read(file)).join('\n');
const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(read(MAIN, 'AndroidManifest.xml'));
const { application } = manifest;
const sourceOf = ({ name }) =>
  inClient(MAIN, `java/mn/unaga/app/${name.slice(1)}.kt`);

test('the manifest and every resource file parse', () => {
  expect(
    xmlFiles.filter(file => XMLValidator.validate(read(file)) !== true),
  ).toEqual([]);
});

test('every resource that they name exists', () => {
  const defined = [
    ...filesUnder(`${MAIN}/res`)
      .map(file => path.parse(file))
      .map(({ dir, name }) => `@${path.basename(dir).split('-')[0]}/${name}`),
    ...[...allXml.matchAll(/<(string|color|style) name="(\w+)"/g)].map(
      ([, type, name]) => `@${type}/${name}`,
    ),
  ];
  // AppCompat supplies the ones that start with abc_.
  expect(difference(allXml.match(/@\w+\/(?!abc_)\w+/g), defined)).toEqual([]);
});

test('the classes that the manifest names exist, and open the registered app', () => {
  expectToExist([application, application.activity].map(sourceOf));
  expect(read(sourceOf(application.activity))).toContain(`"${app.name}"`);
});

test.each([
  'android/settings.gradle',
  'android/build.gradle',
  'android/app/build.gradle',
])('every path in %s exists', script => {
  expectToExist(
    [...read(script).matchAll(/(?:file|includeBuild)\("(.+?)"\)/g)].map(
      ([, file]) => inClient(script, '..', file),
    ),
  );
});

test('the app asks only for the permissions that it uses', () => {
  expect(
    manifest['uses-permission']
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name),
  ).toEqual([
    'android.permission.INTERNET',
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_BACKGROUND_LOCATION',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.SCHEDULE_EXACT_ALARM',
  ]);
});

test('the app can see speech engines, and is left out of backups', () => {
  expect(manifest.queries.intent.action.name).toBe(
    'android.intent.action.TTS_SERVICE',
  );
  expect(application.allowBackup).toBe('false');
});

test('only the debug build is signed with the debug key', () => {
  const blocks = read('android/app/build.gradle').matchAll(
    /(\S+) {[^{}]*signingConfigs\.debug/g,
  );
  expect([...blocks].map(([, name]) => name)).toEqual(['debug']);
});

test("the launch screen has the first page's colour", () => {
  expect(allXml).toContain(`<color name="page">${colors.page}</color>`);
});
