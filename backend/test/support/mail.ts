import { retry } from 'es-toolkit';

export const eventually = check => retry(check, { retries: 1000, delay: 30 });

export const mailJobs = api =>
  api.sql(
    `SELECT j.id, j.payload, j.last_error FROM graphile_worker._private_jobs j
     JOIN graphile_worker.jobs USING (id) WHERE task_identifier = 'mail_code'`,
  );

/** Runs every waiting mail job now, without sitting out its pause between tries. */
export const flushMail = api =>
  eventually(async () => {
    const ids = (await mailJobs(api)).map(({ id }) => id);
    await api.sql(
      'SELECT FROM graphile_worker.reschedule_jobs($1, run_at => now())',
      ids,
    );
    expect(ids).toEqual([]);
  });

export async function mailsTo(api, address) {
  await flushMail(api);
  return api.backend().inbox.mails.filter(({ to }) => to === address);
}

export const otherThan = code =>
  code === '0000 0000' ? '11111111' : '00000000';

export const outcome = ({ status, body }) => body?.error?.code ?? status;
