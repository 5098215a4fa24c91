import type { AgeBand } from '@unaga/core';

/** Whom the thread is drawn for. */
export type Reader = 'parent' | AgeBand;
