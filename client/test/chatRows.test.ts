import { pictograms, pictogramsOf } from '../src/chat/pictograms';
import { rowsOf } from '../src/chat/rows';

it.each([
  ['❤️', ['love']],
  ['❤', ['love']],
  ['🥟 🏡', ['eat', 'home']],
  ['👍 ok', undefined],
  ['👍🏽', undefined],
  ['❤️‍🔥', undefined],
  ['⭐'.repeat(9), undefined],
])('draws %j as %j', (body, meanings) => {
  expect(pictogramsOf(body)?.map(({ meaning }) => meaning)).toEqual(meanings);
});

it('draws every pictogram that can be sent', () => {
  expect(pictograms.flatMap(({ emoji }) => pictogramsOf(emoji))).toEqual(
    pictograms,
  );
});

it('divides by local day, groups a sender’s run, and puts the unsent last', () => {
  const at = (date, hour, minute) => new Date(2027, 2, date, hour, minute);
  const messages = [
    ['mum', at(10, 23, 58)],
    ['mum', at(10, 23, 59)],
    ['mum', at(11, 0, 0)],
    ['mum', at(11, 8, 0)],
    ['me', at(11, 8, 1)],
  ].map(([senderId, time], id) => ({
    id,
    senderId,
    createdAt: time.toISOString(),
  }));
  const thread = { messages, members: [{ id: 'mum' }, { id: 'me' }] };

  expect(
    rowsOf(thread, [{ id: 5 }], 'me', at(11, 8, 2)).map(row => [
      row.id,
      row.opensDay,
      row.opensRun,
      row.own,
    ]),
  ).toEqual([
    [5, null, false, true],
    [4, null, true, true],
    [3, null, true, false],
    [2, '2027-03-11', true, false],
    [1, null, false, false],
    [0, '2027-03-10', true, false],
  ]);
});
