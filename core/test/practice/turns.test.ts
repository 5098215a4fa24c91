import { firstTurn, nextTurn } from '@unaga/core';

/** The first letter of each turn's kind, for a child who answers each of their turns as marked. */
function turnsFor(purpose, taught, marks) {
  const results = [...marks].map(mark => mark === '+');
  let turn = firstTurn(purpose, taught);
  let letters = turn.kind[0];
  while (results.length > 0) {
    turn = nextTurn(
      turn,
      turn.kind === 'demonstration' ? [true] : [results.shift()],
      purpose,
    );
    letters += turn.kind[0];
  }
  return letters;
}

it.each([
  [
    'teaches until two tries in a row are right',
    'practice',
    false,
    '+-++',
    'dtttts',
  ],
  ['stops teaching after six tries', 'practice', false, '-+-+-+', 'dtttttts'],
  [
    'shows one item after three misses in a row',
    'practice',
    true,
    '--+----',
    'ssssssdss',
  ],
  ['gives a test one try and no help', 'placement', false, '-----', 'dtsssss'],
])('%s', (_, purpose, taught, marks, turns) => {
  expect(turnsFor(purpose, taught, marks)).toBe(turns);
});
