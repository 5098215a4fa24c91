import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const inClient = (...parts) =>
  path.resolve(__dirname, '../..', ...parts);

export const read = (...parts) => readFileSync(inClient(...parts), 'utf8');

export const filesUnder = folder =>
  readdirSync(inClient(folder), { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

/** Also fails on an empty list, which would mean that the search for names found none. */
export function expectToExist(files) {
  expect(files).not.toEqual([]);
  expect(files.filter(file => !existsSync(file))).toEqual([]);
}
