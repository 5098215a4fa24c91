import { limitAsync } from 'es-toolkit';

/** Returns a function that runs each task after the previous one has settled. */
export const createSerialQueue = () =>
  limitAsync(<Result>(task: () => Promise<Result>) => task(), 1);
