import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expectToExist, inClient, read } from './projectFiles';

const reactNative = (...words) =>
  execFileSync(
    process.execPath,
    [inClient('../node_modules/react-native/cli.js'), ...words],
    {
      cwd: inClient(),
      encoding: 'utf8',
    },
  );

// Everything installed is searched, since autolinking misses a native module that only another library asks for.
const nativePackages = Object.keys(
  JSON.parse(read('../package-lock.json')).packages,
)
  .map(folder => inClient('..', folder))
  .filter(
    folder =>
      existsSync(folder) &&
      readdirSync(folder).some(file => file.endsWith('.podspec')),
  )
  .map(folder => JSON.parse(read(folder, 'package.json')))
  .filter(({ name }) => name !== 'react-native');

test('autolinking finds every native module on both systems', () => {
  const linked = Object.values(JSON.parse(reactNative('config')).dependencies)
    .filter(({ platforms }) => platforms.ios && platforms.android)
    .map(({ name }) => name);
  expect(linked).toContain('react-native-tts');
  expect(linked.sort()).toEqual(nativePackages.map(({ name }) => name).sort());
});

function getCodegenHeaders(nativePackage, outputDirectory) {
  const { name, includesGeneratedCode, outputDir } =
    nativePackage.codegenConfig;
  if (includesGeneratedCode) {
    const packageDirectory = inClient('../node_modules', nativePackage.name);
    return [
      path.join(packageDirectory, outputDir.android, `jni/${name}.h`),
      path.join(packageDirectory, outputDir.ios, `${name}JSI.h`),
    ];
  }
  return [
    `${outputDirectory}/android/app/build/generated/source/codegen/jni/${name}.h`,
    `${outputDirectory}/build/generated/ios/ReactCodegen/${name}JSI.h`,
  ];
}

test('every module’s codegen headers are generated or included in its package', () => {
  const output = mkdtempSync(path.join(tmpdir(), 'unaga-codegen-'));
  try {
    reactNative('codegen', '--platform', 'all', '--outputPath', output);
    expectToExist(
      nativePackages
        .filter(({ codegenConfig }) => codegenConfig)
        .flatMap(nativePackage => getCodegenHeaders(nativePackage, output)),
    );
  } finally {
    rmSync(output, { recursive: true });
  }
});

test('react-native-tts is patched', () => {
  const tts = '../node_modules/react-native-tts';
  expect(read(tts, 'android/build.gradle')).not.toContain('jcenter');
  expect(read(tts, 'ios/TextToSpeech/TextToSpeech.m')).not.toContain('BOOL *');
});
