import type { Look } from '@unaga/core/exercises/emotion-recognition/faces';
import { oval } from '../../parts/paths';
import { browPose, eyePose, mouthPose } from './poses';

const EYE = { x: 18, y: 62, halfWidth: 9 };
const BROW_END = 28;

const onBothSides = (draw: (side: number) => string) => draw(-1) + draw(1);

/** A tear or a tongue would give a faint feeling away, so they come only with a strong one. */
const outburst = ({ strength }: Look) => (strength > 0.75 ? strength : 0);

export function browOutlines(look: Look) {
  const { gap, inner, rise, fall, outer, cock, furrow } = browPose(look);
  return {
    brows: onBothSides(side => {
      const lift = side * cock;
      return `M${side * gap} ${inner - lift / 3}C${side * (gap + 5)} ${rise - lift} ${side * (BROW_END - 5)} ${fall - lift} ${side * BROW_END} ${outer - lift / 3}`;
    }),
    furrows: onBothSides(
      side => `M${side * 3} ${inner - 9}q${-side * 1.5} 2.5 ${-side} 5`,
    ),
    furrow,
  };
}

export function eyeOutlines(look: Look) {
  const {
    upperInner,
    upperOuter,
    lower,
    droop,
    round,
    iris,
    gaze,
    cheek,
    pinch,
  } = eyePose(look);
  const at = (side: number, across: number, down: number) =>
    `${side * (EYE.x + across * EYE.halfWidth)} ${EYE.y + down}`;
  const upperLid = (side: number) =>
    `M${at(side, -1, 1)}C${at(side, -round, upperInner)} ${at(side, round, upperOuter)} ${at(side, 1, droop)}`;
  const tear = look.feeling === 'sad' ? outburst(look) * 3.4 : 0;

  return {
    openings: onBothSides(
      side =>
        `${upperLid(side)}C${at(side, round, lower)} ${at(side, -round, lower)} ${at(side, -1, 1)}z`,
    ),
    upperLids: onBothSides(upperLid),
    lashes: onBothSides(side => `M${at(side, 1, droop)}l${side * 2.4} -1.6`),
    irises: onBothSides(side => oval(side * (EYE.x - 0.4), EYE.y + gaze, iris)),
    glints: onBothSides(side =>
      oval(
        side * (EYE.x - 0.4) + iris * 0.35,
        EYE.y + gaze - iris * 0.28,
        iris * 0.28,
      ),
    ),
    creases: onBothSides(
      side => `M${at(side, -0.7, 5.5)}Q${at(side, 0, 3)} ${at(side, 0.8, 5)}`,
    ),
    tear:
      tear > 0
        ? `M25 68.5l${tear * 0.87} ${tear * 1.6}a${tear} ${tear} 0 1 1 ${-tear * 1.74} 0z`
        : null,
    cheek,
    pinch,
  };
}

export function mouthOutlines(look: Look) {
  const { width, corner, top, bottom, round, teeth, sneer, pout, clench } =
    mouthPose(look);
  // The height of the handles that carry a curve between the corners through `middle`.
  const through = (middle: number) => (4 * middle - corner) / 3;
  const handle = width * round;
  const [left, right] = [corner + sneer, corner - sneer];
  const tongue = look.feeling === 'disgusted' ? outburst(look) * 4.5 : 0;

  return {
    opening:
      `M${-width} ${left}C${-handle} ${through(top) - 4 * sneer} ${handle * (1 - sneer / 2)} ${through(top) + 4 * sneer} ${width} ${right}` +
      `C${handle} ${through(bottom)} ${-handle} ${through(bottom)} ${-width} ${left}z`,
    teeth: teeth > 0 ? `M-19 77H19V${top + teeth}H-19z` : null,
    bite: `M${1.5 - width} ${corner - 1.5 * clench}Q0 ${top + bottom - corner + 1.5 * clench} ${width - 1.5} ${corner - 1.5 * clench}`,
    tongue: oval(
      0,
      bottom + 1,
      width * 0.55,
      Math.max(1, (bottom - top) * 0.42),
    ),
    tongueOut:
      tongue > 0
        ? `M-7 87.5q7-2.5 14 0v${tongue}a7 6 0 0 1-14 0zM0 87v${tongue}`
        : null,
    chin: `M-4 ${bottom + 7}q4-2.2 8 0`,
    sneer,
    pout,
    clench,
  };
}
