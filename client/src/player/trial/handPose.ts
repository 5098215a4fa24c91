import type { Point, Size } from '@unaga/core';
import { clamp } from 'es-toolkit';

/** `x` and `y` are the fingertip's position in the stage. */
export interface HandPose extends Point {
  /** 0 points up, and 90 points sideways. */
  tiltDegrees: number;
  /** 1 puts the wrist to the right of the fingertip, and -1 to the left. */
  direction: 1 | -1;
}

/** The space that the wrist's width needs below a tilted hand, as a fraction of the hand's size. */
const WRIST_CLEARANCE = 0.2;

export const getHandSize = (stage: Size) => clamp(stage.width / 6, 56, 96);

/** Points below the target's centre to keep its picture visible, and tilts or mirrors the hand to keep it inside `stage`. */
export function getPointingPose(target: Point & Size, stage: Size): HandPose {
  const size = getHandSize(stage);
  const centerX = target.x + target.width / 2;
  const offsetX = target.width * 0.08;
  const direction = centerX + offsetX + size > stage.width ? -1 : 1;
  const y = target.y + target.height * 0.66;
  const fractionBelow = (stage.height - y) / size - WRIST_CLEARANCE;

  return {
    x: centerX + direction * offsetX,
    y,
    tiltDegrees: (Math.acos(clamp(fractionBelow, 0, 1)) * 180) / Math.PI,
    direction,
  };
}

export function getRestingPose(stage: Size): HandPose {
  const size = getHandSize(stage);
  return {
    x: stage.width - size,
    y: stage.height - size * 1.3,
    tiltDegrees: 0,
    direction: 1,
  };
}
