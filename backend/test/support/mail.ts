import { retry } from 'es-toolkit';

export const waitUntil = check => retry(check, { retries: 1000, delay: 30 });

export const listMailJobs = api =>
  api.sql(
    `SELECT j.id, j.payload, j.last_error FROM graphile_worker._private_jobs j
     JOIN graphile_worker.jobs USING (id) WHERE task_identifier = 'mail_code'`,
  );

/** Runs every queued mail job immediately, skipping its retry backoff. */
export const flushMail = api =>
  waitUntil(async () => {
    const ids = (await listMailJobs(api)).map(({ id }) => id);
    await api.sql(
      'SELECT FROM graphile_worker.reschedule_jobs($1, run_at => now())',
      ids,
    );
    expect(ids).toEqual([]);
  });

export async function listMailsTo(api, address) {
  await flushMail(api);
  return api.backend().inbox.mails.filter(({ to }) => to === address);
}

export const getWrongCode = code =>
  code === '0000 0000' ? '11111111' : '00000000';

export const outcome = ({ status, body }) => body?.error?.code ?? status;
