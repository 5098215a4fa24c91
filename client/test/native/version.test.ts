import { version } from '../../package.json';
import { read } from './projectFiles';

test.each([
  ['android/app/build.gradle', `versionName "${version}"`],
  ['ios/Unaga.xcodeproj/project.pbxproj', `MARKETING_VERSION = ${version};`],
])('%s has the version that About shows', (file, expected) => {
  expect(read(file)).toContain(expected);
});
