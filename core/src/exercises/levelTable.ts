/** Turns a table with a row per level into settings, so that the progression reads down a column. */
export function levelTable<
  const Columns extends readonly string[],
  const Row extends { [Index in keyof Columns]: unknown },
>(columns: Columns, rows: readonly Row[]) {
  type Settings = {
    -readonly [
      Index in keyof Columns & `${number}` as Columns[Index]
    ]: Row[Index];
  };
  return rows.map(
    row =>
      Object.fromEntries(
        columns.map((name, index) => [name, row[index]]),
      ) as Settings,
  );
}
