import type {
  Feeling,
  Look,
} from '@unaga/core/exercises/emotion-recognition/faces';
import { mapValues } from 'es-toolkit';

// A face is 120 units square. x runs from its middle, and y down from the top.

/** Moves each measure from its calm value towards the feeling's, as far as the strength says. */
function poses<Measure extends string>(
  calm: Record<Measure, number>,
  full: Record<Feeling, Partial<Record<NoInfer<Measure>, number>>>,
) {
  return ({ feeling, strength }: Look) =>
    mapValues(
      calm,
      (rest, measure) =>
        rest + ((full[feeling][measure] ?? rest) - rest) * strength,
    );
}

/** Four heights from the nose outwards. `cock` lifts one brow and lowers the other. */
export const browPose = poses(
  { gap: 9, inner: 49, rise: 46.5, fall: 46.5, outer: 49, cock: 0, furrow: 0 },
  {
    happy: { gap: 10, inner: 47.5, rise: 43.5, fall: 43.5, outer: 49 },
    sad: { gap: 7, inner: 43.5, rise: 49, fall: 51.5, outer: 53.5 },
    angry: { gap: 7, inner: 55, rise: 52.5, fall: 49, outer: 46.5, furrow: 1 },
    scared: { gap: 6, inner: 37.5, rise: 44, fall: 40, outer: 45.5 },
    surprised: { gap: 10, inner: 42, rise: 34.5, fall: 34.5, outer: 43.5 },
    disgusted: { gap: 7, inner: 52, rise: 49, fall: 48, outer: 51, cock: 4 },
  },
);

/** The lids' pull and the outer corner's droop are measured from the middle of the eye. */
export const eyePose = poses(
  {
    upperInner: -8.5,
    upperOuter: -8.5,
    lower: 7,
    droop: 0,
    round: 0.7,
    iris: 5.8,
    gaze: 0,
    cheek: 0,
    pinch: 0,
  },
  {
    happy: {
      upperInner: -10.5,
      upperOuter: -10.5,
      lower: 0,
      droop: 2,
      round: 0.8,
      iris: 6.2,
      gaze: -1.6,
      cheek: 1,
    },
    sad: {
      upperInner: -8.5,
      upperOuter: -2.5,
      lower: 8,
      droop: 3,
      iris: 6.2,
      gaze: 1.8,
    },
    angry: {
      upperInner: -3.5,
      upperOuter: -9,
      lower: 8.5,
      droop: -3,
      round: 0.95,
      iris: 5.2,
      gaze: 0.2,
    },
    scared: {
      upperInner: -14.5,
      upperOuter: -9,
      lower: 7,
      droop: 2,
      round: 0.9,
      iris: 4.3,
      gaze: 0.6,
    },
    surprised: {
      upperInner: -12.5,
      upperOuter: -12.5,
      lower: 11,
      droop: 0,
      round: 1,
      iris: 5.8,
    },
    disgusted: {
      upperInner: -4,
      upperOuter: -5,
      lower: 2.4,
      droop: 1.2,
      pinch: 1,
    },
  },
);

/** `top` and `bottom` are the lips' middles. `sneer` lifts one side and wrinkles the nose. */
export const mouthPose = poses(
  {
    width: 9,
    corner: 86,
    top: 86.5,
    bottom: 86.5,
    round: 0.5,
    teeth: 0,
    sneer: 0,
    pout: 0,
    clench: 0,
  },
  {
    happy: {
      width: 17.5,
      corner: 80.5,
      top: 84,
      bottom: 97.5,
      round: 0.7,
      teeth: 3.8,
    },
    sad: {
      width: 12,
      corner: 92.5,
      top: 84.5,
      bottom: 84.5,
      round: 0.6,
      pout: 1,
    },
    angry: {
      width: 12.5,
      corner: 91,
      top: 83.5,
      bottom: 91,
      round: 1,
      teeth: 11,
      clench: 1,
    },
    scared: {
      width: 16,
      corner: 93,
      top: 81.5,
      bottom: 95,
      round: 0.95,
      teeth: 3.2,
    },
    surprised: { width: 7, corner: 89.5, top: 81, bottom: 98.5, round: 1.05 },
    disgusted: {
      width: 13.5,
      corner: 90,
      top: 81.5,
      bottom: 89,
      round: 0.85,
      teeth: 2.6,
      sneer: 1,
    },
  },
);
