import { limitAsync } from 'es-toolkit';

/** Makes a line in which each task waits for the one before it. */
export const oneAtATime = () =>
  limitAsync(<Result>(task: () => Promise<Result>) => task(), 1);
