import type { Pool } from 'pg';

/** Makes a child look added some days ago, and has the server's job make the reports of those weeks. */
export const backdate = (pool: Pool, childId: string, days: number) =>
  pool.query(
    `WITH moved AS (UPDATE children SET created_at = created_at - make_interval(days => $2) WHERE id = $1)
     SELECT graphile_worker.add_job('make_reports')`,
    [childId, days],
  );
