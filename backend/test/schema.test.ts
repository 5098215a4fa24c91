import { testApi } from './support/api';

const api = testApi();

it('indexes every foreign key, so that a cascading delete scans no table', async () => {
  const foreignKeys = await api.sql(
    `SELECT conname AS name,
            EXISTS (SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1]) AS "isIndexed"
     FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace`,
  );

  expect(foreignKeys).not.toEqual([]);
  expect(foreignKeys.filter(({ isIndexed }) => !isIndexed)).toEqual([]);
});
