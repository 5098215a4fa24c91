import { tapsOn } from '@unaga/core/exercises/answers';
import {
  GATE,
  sheepNotWolf,
} from '@unaga/core/exercises/inhibition/sheepNotWolf';
import { uniq } from 'es-toolkit';
import { everyTrial, expectRisingDemand } from '../../support/trials';

const practice = everyTrial(sheepNotWolf, 'practice', 30);
const placement = everyTrial(sheepNotWolf, 'placement', 30);

const queueOf = ({ questions }) =>
  questions.map(({ wolf }) => (wolf ? 'W' : 's')).join('');

it('grows harder with each level', () => {
  expectRisingDemand(sheepNotWolf, ({ disguise, windowMs, sheep }) => [
    disguise,
    -windowMs,
    sheep,
  ]);
});

it('opens with a sheep, and spaces the wolves unevenly', () => {
  const faulty = [...practice, ...placement].map(queueOf).filter(queue => {
    const beforeWolves = queue.split('W').slice(0, -1);
    return beforeWolves.includes('') || uniq(beforeWolves).length < 2;
  });
  expect(faulty).toEqual([]);
});

it('keeps a placement item to fourteen visitors, two of them wolves', () => {
  const faulty = placement
    .map(queueOf)
    .filter(queue => queue.length > 14 || !/^s+Ws+Ws*$/.test(queue));
  expect(faulty).toEqual([]);
});

it('scores each wolf together with a sheep', () => {
  const scored = practice.map(trial =>
    trial.items.map(item => item.map(index => queueOf(trial)[index])).join(' '),
  );
  expect(uniq(scored)).toEqual(['W,s W,s W,s']);
});

it('dresses the wolf for its level, in the lesson too', () => {
  for (const { questions, settings } of everyTrial(sheepNotWolf, 'lesson', 1)) {
    expect(questions.map(({ disguise }) => disguise)).toEqual([
      0,
      0,
      settings.disguise,
      0,
    ]);
  }
});

it('wants a tap for a sheep and stillness for a wolf', () => {
  const [sheep, , wolf] = sheepNotWolf.generate(5, 1, 'lesson').questions;
  const tappedThenLeft = visitor => [
    sheepNotWolf.judge(visitor, tapsOn([GATE]), false),
    sheepNotWolf.judge(visitor, [], true),
  ];
  expect(tappedThenLeft(sheep)).toEqual(['right', 'wrong']);
  expect(tappedThenLeft(wolf)).toEqual(['wrong', 'right']);
});
