import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import { difference } from 'es-toolkit';
import { XMLValidator } from 'fast-xml-parser';
import { openSync } from 'fontkit';
import plist from 'plist';
import app from '../../app.json';
import { expectToExist, filesUnder, inClient, read } from './projectFiles';

const projectText = read('ios/Unaga.xcodeproj/project.pbxproj');
const schemeText = read(
  'ios/Unaga.xcodeproj/xcshareddata/xcschemes/Unaga.xcscheme',
);
const { objects } = parseProject(projectText);
const info = plist.parse(read('ios/Unaga/Info.plist'));

const allOf = kind => Object.values(objects).filter(({ isa }) => isa === kind);
const builtIn = phase =>
  allOf(phase)[0].files.map(id => objects[objects[id].fileRef].name);

test('the project and its scheme refer only to objects that it defines', () => {
  const ids = (projectText + schemeText).match(/\b[0-9A-F]{24}\b/g);
  expect(difference(ids, Object.keys(objects))).toEqual([]);
});

test('every file that the project names exists, but for those that CocoaPods makes', () => {
  expectToExist(
    allOf('PBXFileReference')
      .filter(
        file => file.sourceTree === '<group>' && !file.path.includes('Pods-'),
      )
      .map(file => inClient('ios', file.path)),
  );
});

test('every Swift file is compiled', () => {
  expect(builtIn('PBXSourcesBuildPhase').sort()).toEqual(
    readdirSync(inClient('ios/Unaga')).filter(file => file.endsWith('.swift')),
  );
});

test('the app carries its fonts, sounds, names and privacy manifest', () => {
  expect(builtIn('PBXResourcesBuildPhase')).toEqual(
    expect.arrayContaining([
      'fonts',
      'sounds',
      'Images.xcassets',
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test.each(['Info.plist', 'PrivacyInfo.xcprivacy'])(
  '%s parses and has no empty text',
  file => {
    const text = read('ios/Unaga', file);
    expect(XMLValidator.validate(text)).toBe(true);
    expect(Object.values(plist.parse(text))).not.toContain('');
  },
);

test('the scene delegate exists and opens the registered app', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.')[1];
  expect(read(`ios/Unaga/${className}.swift`)).toContain(
    `withModuleName: "${app.name}"`,
  );
});

test('every font is registered', () => {
  expect(info.UIAppFonts).toEqual([
    ...readdirSync(inClient('assets/fonts')).map(file => `fonts/${file}`),
    ...readdirSync(
      inClient(
        '../node_modules/@react-native-vector-icons/material-design-icons/fonts',
      ),
    ),
  ]);
});

test('a font has one name on both systems: iOS reads it from inside the file', () => {
  const fonts = filesUnder('assets/fonts');
  expect(fonts.map(file => openSync(file).postscriptName)).toEqual(
    fonts.map(file => path.parse(file).name),
  );
});

test('the icon and the launch screen name only images that exist', () => {
  const catalogue = 'ios/Unaga/Images.xcassets';
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  expectToExist([inClient(catalogue, `${UIColorName}.colorset`)]);
  for (const set of ['AppIcon.appiconset', `${UIImageName}.imageset`]) {
    const { images } = JSON.parse(read(catalogue, set, 'Contents.json'));
    expectToExist(
      images.map(({ filename }) => inClient(catalogue, set, filename)),
    );
  }
});

test.each([
  ['Release', 'API_URL=https://api.example.mn', 0],
  ['Release', 'API_URL = "https://api.example.mn"', 0],
  ['Release', 'API_URL=http://api.example.mn', 1],
  ['Release', '# API_URL=https://api.example.mn', 1],
  ['Debug', 'API_URL=http://localhost:3000', 0],
])(
  'the address check of a %s build with %p exits with %i',
  (CONFIGURATION, settings, exitCode) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'unaga-settings-'));
    const ENVFILE = path.join(folder, '.env');
    writeFileSync(ENVFILE, settings);
    const { shellPath, shellScript } = allOf('PBXShellScriptBuildPhase').find(
      ({ name }) => name.includes('HTTPS'),
    );
    const { status } = spawnSync(shellPath, ['-c', shellScript], {
      env: { ...process.env, CONFIGURATION, ENVFILE, SRCROOT: inClient('ios') },
    });
    rmSync(folder, { recursive: true });
    expect(status).toBe(exitCode);
  },
);

test('the app delegate excludes AsyncStorage’s directory from backups at launch', () => {
  expect(read('ios/Unaga/AppDelegate.swift')).toMatch(
    /try\? excludeStorageFromBackups\(\).*\.applicationSupportDirectory.*isExcludedFromBackup = true/s,
  );
});
