import { feelings } from '@unaga/core/exercises/emotion-recognition/faces';
import { uniq } from 'es-toolkit';
import {
  browOutlines,
  eyeOutlines,
  mouthOutlines,
} from '../src/screens/exercises/emotion-recognition/face/outlines';

describe.each([
  ['brows', browOutlines],
  ['eyes', eyeOutlines],
  ['mouth', mouthOutlines],
])('the %s', (_, outlinesOf) => {
  const drawingsAt = strength =>
    uniq(
      feelings.map(feeling =>
        JSON.stringify(outlinesOf({ feeling, strength })),
      ),
    );

  test('every feeling starts from the same calm drawing', () => {
    expect(drawingsAt(0)).toHaveLength(1);
  });

  test('every feeling has its own drawing, even at the faintest strength in play', () => {
    expect(drawingsAt(0.3)).toHaveLength(feelings.length);
  });
});

test('no tear or tongue gives a faint feeling away', () => {
  const outburstsAt = strength => [
    eyeOutlines({ feeling: 'sad', strength }).tear,
    mouthOutlines({ feeling: 'disgusted', strength }).tongueOut,
  ];
  expect(outburstsAt(0.75)).toEqual([null, null]);
  expect(outburstsAt(1)).not.toContain(null);
});
