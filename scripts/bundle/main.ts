import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { bundleFaults, megabytes } from './faults';

const compilers: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = `node_modules/hermes-compiler/hermesc/${compilers[process.platform]}`;

const output = path.resolve('client/build');
mkdirSync(output, { recursive: true });

for (const platform of ['android', 'ios']) {
  const [script, map, bytecode] = ['js', 'js.map', 'hbc'].map(extension =>
    path.join(output, `${platform}.${extension}`),
  );
  execFileSync(
    process.execPath,
    [
      path.resolve('node_modules/react-native/cli.js'),
      ...`bundle --platform ${platform} --entry-file index.js --dev false --max-workers 2`.split(
        ' ',
      ),
      `--bundle-output=${script}`,
      `--sourcemap-output=${map}`,
      `--assets-dest=${path.join(output, platform)}`,
    ],
    { cwd: 'client', stdio: ['ignore', 'ignore', 'inherit'] },
  );
  execFileSync(
    hermesc,
    ['-O', '-w', '-emit-binary', '-out', bytecode, script],
    { stdio: 'inherit' },
  );

  const { size } = statSync(script);
  console.log(
    `${platform}: ${megabytes(size)} of JavaScript, ${megabytes(statSync(bytecode).size)} of bytecode`,
  );

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(map, 'utf8'),
  );
  for (const fault of bundleFaults(
    size,
    sources.map(source => path.relative('.', source)),
  )) {
    console.error(`The ${platform} bundle ${fault}.`);
    process.exitCode = 1;
  }
}
