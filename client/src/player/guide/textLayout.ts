import type { Size } from '@unaga/core';
import { MAX_CONTENT_WIDTH } from '../../theme';

// The strip cannot grow without pushing the exercise off the screen, and the line is also spoken.
export const shrinkToFit = {
  numberOfLines: 2,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.3,
};

export const NARROW_WIDTH = 380;

export const isLargeStage = ({ width, height }: Size) =>
  Math.min(width, height) > MAX_CONTENT_WIDTH;
