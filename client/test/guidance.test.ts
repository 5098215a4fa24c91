import { ANSWER, exerciseById } from '@unaga/core';
import { getDemonstrationLevel } from '../src/player/demonstrationLevel';
import { preventOrphan } from '../src/player/guide/preventOrphan';
import { countAnswer } from '../src/player/guide/rewards';
import { getCue } from '../src/player/trial/cue';
import { getHintTarget } from '../src/player/trial/hint';
import { trialStart } from '../src/player/trial/trialState';

function getPhaseCues(exerciseId, turn, purpose, state = {}) {
  const exercise = exerciseById(exerciseId);
  const trial = exercise.generate(2, 1, purpose);
  const { questionIndex } = { ...trialStart, ...state };
  return exercise
    .phases(trial.questions[questionIndex])
    .map((_, phaseIndex) =>
      getCue(
        { exercise, trial },
        { ...trialStart, ...state, phaseIndex },
        turn,
      ),
    );
}

describe('getCue', () => {
  test.each([
    ['follow_the_lamb', 'demonstration', ['watch', 'watch', 'watch']],
    ['follow_the_lamb', 'try', ['watch', 'watch', 'tap']],
    ['follow_the_lamb', 'scored', ['watch', 'watch', 'tap']],
    ['marmot', 'try', ['watch', 'watch', 'tap']],
    ['marmot', 'scored', [null, null, null]],
    ['odd_one_out', 'try', ['tap']],
    ['odd_one_out', 'scored', [null]],
  ])('follows the phases of %s in a %s turn', (exerciseId, turn, expected) => {
    const purpose = turn === 'scored' ? 'practice' : 'lesson';
    expect(getPhaseCues(exerciseId, turn, purpose)).toEqual(expected);
  });

  test('does not ask for a tap on a no-go question', () => {
    expect(
      getPhaseCues('sheep_not_wolf', 'try', 'lesson', { questionIndex: 2 }),
    ).toEqual(['watch', 'hold']);
  });

  test('does not announce a stop signal before it appears', () => {
    expect(
      getPhaseCues('archer', 'demonstration', 'lesson', { questionIndex: 2 }),
    ).toEqual(['watch', 'watch', 'watch', 'hold', 'hold']);
  });

  test('asks the child to watch a correction', () => {
    const state = { step: 'showing', verdicts: ['wrong'] };
    expect(getPhaseCues('odd_one_out', 'try', 'lesson', state)).toEqual([
      'watch',
    ]);
  });

  test('does not reveal a verdict in the placement test', () => {
    const [afterRight, afterWrong] = ['right', 'wrong'].map(verdict =>
      getPhaseCues('follow_the_lamb', 'scored', 'placement', {
        step: 'judged',
        verdicts: [verdict],
      }),
    );
    expect(afterWrong).toEqual(afterRight);
  });
});

describe('getHintTarget', () => {
  const solution = ['a', 'b'].map(target => ({ target, phase: ANSWER }));

  test('continues a partial solution', () => {
    expect(getHintTarget(solution, ['a'])).toBe('b');
  });

  test('gives no hint after a tap outside the solution', () => {
    expect(getHintTarget(solution, ['c'])).toBeNull();
  });
});

describe('getDemonstrationLevel', () => {
  const createScene = (exerciseId, newRuleLevel = 1) => ({
    exercise: exerciseById(exerciseId),
    linesAt: level => ({ lesson: level < newRuleLevel ? 'first' : 'second' }),
  });

  test('keeps the level of a short question', () => {
    expect(getDemonstrationLevel(createScene('marmot'), 12, 1)).toBe(12);
  });

  test('lowers the level of a long question', () => {
    const scene = createScene('who_is_in_the_ger');
    expect(getDemonstrationLevel(scene, 12, 1)).toBeLessThan(5);
  });

  test('stops at the first level of the current rule', () => {
    const scene = createScene('who_is_in_the_ger', 10);
    expect(getDemonstrationLevel(scene, 12, 1)).toBe(10);
  });
});

test.each([
  ['practice', 'right', { flowerCount: 6, streak: 3 }],
  ['practice', 'wrong', { flowerCount: 5, streak: 0 }],
  ['placement', 'right', { flowerCount: 6, streak: 0 }],
  ['placement', 'wrong', { flowerCount: 6, streak: 0 }],
])(
  'countAnswer counts a %s answer that is %s',
  (purpose, verdict, expected) => {
    expect(
      countAnswer({ flowerCount: 5, streak: 2 }, purpose, verdict),
    ).toEqual(expected);
  },
);

test.each([
  ['Аль нь таарах вэ?', 'Аль нь таарах\u00A0вэ?'],
  ['Эсрэгийг нь дараарай.', 'Эсрэгийг нь дараарай.'],
])('preventOrphan joins only a short last word: %s', (text, expected) => {
  expect(preventOrphan(text)).toBe(expected);
});
