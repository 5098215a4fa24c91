import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import licenses from '../assets/licenses/licenses.json';
import { credits } from '../src/screens/parent/about/credits';

const readText = path => readFileSync(join(__dirname, path), 'utf8');
const normalizeWhitespace = text => text.replace(/(\s|-{5,})+/g, ' ').trim();
const notices = readText('../../THIRD_PARTY_NOTICES.md');

test('the About page credits every copyright holder in the notices', () => {
  const [, , ...rows] = notices.match(/^\|.*/gm);
  const holders = rows.flatMap(row =>
    row
      .split('|')[4]
      .split(/\(\w+\),?/)
      .map(holder => holder.trim())
      .filter(Boolean),
  );
  expect(credits.map(({ holder }) => holder)).toEqual(holders);
});

test('the app ships the MIT text of the notices', () => {
  expect(licenses.MIT.paragraphs.join(' ')).toBe(
    normalizeWhitespace(notices.slice(notices.indexOf('Permission is hereby'))),
  );
});

test('the app ships the whole of Nunito’s licence', () => {
  expect(licenses['OFL-1.1'].paragraphs.join(' ')).toBe(
    normalizeWhitespace(readText('../assets/licenses/Nunito-OFL.txt')),
  );
});
