import {
  changed,
  DAY_MS,
  elapse,
  MAX_PAYLOAD_BYTES,
  MINUTE_MS,
  practiceApi,
  RECORDS_PER_UPLOAD,
  startPlaying,
} from '@unaga/core';
import { pick, range } from 'es-toolkit';
import { testApi } from '../../backend/test/support/api';
import { attempt, completedTest } from '../../core/test/support/records';
import { testPhone } from './support/phone';

const api = testApi();
let phone, parent, child, clockOffsetMs;

const getPracticeController = () => phone.app.practiceControllers.get(child.id);
const createAttempt = (fields?) => attempt(api.now().toISOString(), fields);

/** Queues `records`, syncs, and returns the record count of each upload that had any. */
async function uploadRecords(records) {
  const sendAs = jest.spyOn(phone.app.api, 'sendAs');
  getPracticeController().apply(practice =>
    changed({ ...practice }, ...records),
  );
  await getPracticeController().sync.run();
  return sendAs.mock.calls
    .filter(([, endpoint]) => endpoint === practiceApi.sync)
    .map(([, , { input }]) => input.records.length)
    .filter(recordCount => recordCount > 0);
}

async function countStoredAttempts() {
  const [{ count }] = await api.sql(
    'SELECT count(*) FROM attempts WHERE child_id = $1',
    child.id,
  );
  return count;
}

beforeEach(async () => {
  ({ parent, child } = await api.family());
  const signIn = await api.childDevice(child);
  await signIn.sync([completedTest(api.now())]);
  clockOffsetMs = 0;
  phone = testPhone(api.url(), () => new Date(+api.now() + clockOffsetMs));
  await phone.launch();
  await phone.app.signIn(pick(signIn, ['accessToken', 'refreshToken']));
});
afterEach(() => phone.app.stop());

it('splits a queue that exceeds the record limit', async () => {
  const records = range(2 * RECORDS_PER_UPLOAD).map(() => createAttempt());

  expect(await uploadRecords(records)).toEqual([198, 198, 4]);
  expect(await countStoredAttempts()).toBe(400);
});

it('splits a queue that exceeds the byte limit, counting UTF-8 bytes', async () => {
  const padding = 'Ө'.repeat(25_000);
  const records = range(5).map(() => createAttempt({ padding }));

  expect(await uploadRecords(records)).toEqual([2, 2, 1]);
  expect(await countStoredAttempts()).toBe(5);
});

it('sends the records behind one that fits no upload', async () => {
  const oversized = createAttempt({ padding: 'x'.repeat(MAX_PAYLOAD_BYTES) });
  await uploadRecords([oversized, createAttempt()]);

  expect(await countStoredAttempts()).toBe(1);
});

it('stays signed in when refreshed tokens cannot be saved', async () => {
  phone.device.secrets.write = () => Promise.reject(new Error('Disk is full'));
  for (let refreshCount = 0; refreshCount < 3; refreshCount++) {
    api.wait(20 * MINUTE_MS);
    await uploadRecords([createAttempt()]);
  }
  await phone.launch();
  await uploadRecords([createAttempt()]);

  expect(await countStoredAttempts()).toBe(4);
});

it('counts a day that was played on a reset clock and uploaded after its correction', async () => {
  clockOffsetMs = -9000 * DAY_MS;
  getPracticeController().apply((practice, moment) =>
    startPlaying(practice, { age: 7, targetMin: 15 }, moment),
  );
  getPracticeController().apply(practice => elapse(practice, 15 * MINUTE_MS));
  clockOffsetMs = 0;
  await getPracticeController().sync.run();

  expect((await parent.must('GET /dashboard')).children).toMatchObject([
    { streak: 1, today: { activeSeconds: 900 } },
  ]);
});
