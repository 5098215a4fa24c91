import { Pool } from 'pg';
import { backdate } from '../../dev/sample/backdate';
import { expect } from './test';

/** As if the child had been added that long ago, with every Monday's report made. */
export async function addedDaysAgo(parent, child, days: number) {
  const pool = new Pool({ connectionString: process.env.API_DATABASE_URL });
  await backdate(pool, child.id, days).finally(() => pool.end());
  await expect
    .poll(() => parent.must(`GET /children/${child.id}/reports`))
    .not.toMatchObject({ reports: [] });
}
