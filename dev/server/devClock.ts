import { makeReports } from '@unaga/backend/jobs/makeReports';
import { DAY_MS } from '@unaga/core';
import type { Pool } from 'pg';
import type { Plugin } from 'vite';
import { z } from 'zod';

const dayCountSchema = z.coerce.number().int().min(1).max(7);

/** A clock that the preview can move forward, for the server and both phones alike. */
export function createDevClock() {
  let offsetMs = 0;
  const now = () => new Date(Date.now() + offsetMs);

  /** The offset is stored with the data, which would otherwise lie in the future after a restart. */
  async function loadOffset(pool: Pool) {
    await pool.query(
      'CREATE TABLE IF NOT EXISTS dev_clock AS SELECT 0 AS offset_days',
    );
    const { rows } = await pool.query('SELECT offset_days FROM dev_clock');
    offsetMs = rows[0].offset_days * DAY_MS;
  }

  async function advanceDays(pool: Pool, dayCount: number) {
    await pool.query('UPDATE dev_clock SET offset_days = offset_days + $1', [
      dayCount,
    ]);
    offsetMs += dayCount * DAY_MS;
    await makeReports({ pool, now });
  }

  /** Serves `POST /advance-clock/<days>`, and writes the offset into each page for dev/device/clock.ts. */
  const createPlugin = (pool: Pool): Plugin => ({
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
        advanceDays(pool, dayCount.data).then(() => response.end(), next);
      });
    },
  });

  return { now, loadOffset, createPlugin };
}
