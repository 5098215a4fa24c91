import { DAY_MS } from '@unaga/core';
import type { Plugin } from 'vite';
import { z } from 'zod';

const dayCountSchema = z.coerce.number().int().min(1).max(7);

/** A clock that the preview can move forward, for the server and both phones alike. */
export function createDevClock() {
  let offsetMs = 0;

  /** Serves `POST /advance-clock/<days>`, and writes the offset into each page for dev/device/clock.ts. */
  const createPlugin = (onAdvance: () => Promise<unknown>): Plugin => ({
    name: 'dev-clock',
    transformIndexHtml: () => [
      {
        tag: 'meta',
        attrs: { name: 'clock-offset-ms', content: String(offsetMs) },
      },
    ],
    configureServer({ middlewares }) {
      middlewares.use('/advance-clock', (request, response, next) => {
        const dayCount = dayCountSchema.safeParse(request.url?.slice(1));
        if (request.method !== 'POST' || !dayCount.success) {
          next();
          return;
        }
        offsetMs += dayCount.data * DAY_MS;
        onAdvance().then(() => response.end(), next);
      });
    },
  });

  return { now: () => new Date(Date.now() + offsetMs), createPlugin };
}
