import { without } from 'es-toolkit';
import { inks, shapes } from '../figures';

/** Those that stay easy to tell apart when small: a hexagon is too like a circle, violet like blue, and orange like red. */
export const clearShapes = without(shapes, 'hexagon');
export const clearInks = without(inks, 'violet', 'orange');

/** A moon has no middle for a string. */
export const hangingShapes = without(clearShapes, 'moon');
