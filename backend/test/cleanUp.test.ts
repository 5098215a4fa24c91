import { DAY_MS } from '@unaga/core';
import { cleanUp } from '../src/jobs/cleanUp';
import { getGuardian } from './support/accounts';
import { testApi } from './support/api';
import { newAddress } from './support/client';
import { flushMail } from './support/mail';

const api = testApi();

it('cleans up codes, alerts and sign-ins as each expires', async () => {
  const { parent, child } = await api.family();
  await api.childDevice(child);
  await parent.must('POST /invitations', { email: newAddress() });
  const { id } = await getGuardian(parent);
  await flushMail(api);

  const countRowsAfterCleanUp = async days => {
    await cleanUp({
      pool: api.backend().pool,
      now: () => new Date(api.now().getTime() + days * DAY_MS),
    });
    const [{ counts }] = await api.sql(
      `SELECT ARRAY[(SELECT count(*) FROM email_codes WHERE guardian_id = $1),
                    (SELECT count(*) FROM alerts WHERE child_id = $2),
                    (SELECT count(*) FROM sign_ins WHERE guardian_id = $1 OR child_id = $2)]::int[] AS counts`,
      id,
      child.id,
    );
    return counts;
  };
  expect(await countRowsAfterCleanUp(0)).toEqual([2, 1, 2]);
  expect(await countRowsAfterCleanUp(29)).toEqual([1, 1, 2]);
  expect(await countRowsAfterCleanUp(89)).toEqual([0, 1, 2]);
  expect(await countRowsAfterCleanUp(179)).toEqual([0, 0, 2]);
  expect(await countRowsAfterCleanUp(180)).toEqual([0, 0, 0]);
});
