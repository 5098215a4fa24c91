import { completedTest, session } from '../../core/test/support/records';
import {
  button,
  createVisibilityCheck,
  playUntil,
  createThinkingDelay,
  signInChild,
} from '../support/app';
import { holdClock, readSnapshot } from '../support/player';
import { api, expect, test } from '../support/test';

/** A placed seven-year-old in Ulaanbaatar, signed in at a time of day, after some minutes on another device. */
async function childAt(newPhone, time, minutesElsewhere = 0) {
  const { parent, child } = await api.family(7);
  const now = new Date(`2027-03-11T${time}+08:00`);
  const tablet = await api.childDevice(child);
  const onServer = async (records = []) =>
    (await tablet.sync(records, { sentAt: now })).progress;
  await onServer([
    completedTest('2027-03-01T00:00:00Z'),
    session('2027-03-11', minutesElsewhere),
  ]);

  const phone = await newPhone({ timezoneId: 'Asia/Ulaanbaatar' });
  await holdClock(phone, now);
  await signInChild(phone, child.code);
  return { phone, parent, onServer };
}

function playItems(phone, count, purpose = 'practice') {
  const seenTrials = new Set();
  return playUntil(phone, {
    isDone: snapshot =>
      snapshot?.trial.purpose === purpose &&
      seenTrials.add(snapshot.trial).size > count,
  });
}

test('a test that is quit, or killed offline, resumes at its next item', async ({
  newPhone,
}) => {
  const { child } = await api.family(7);
  const phone = await newPhone();
  await holdClock(phone);
  await signInChild(phone, child.code);
  await phone.route('**/api/**', route => route.abort());
  const levelAsked = async () => (await readSnapshot(phone)).trial.level;

  await button(phone, 'Start test').click();
  await playItems(phone, 1, 'placement');
  await button(phone, 'Pause').click();
  await button(phone, 'Stop for now').click();
  await button(phone, 'Start test').click();
  await playItems(phone, 1, 'placement');
  expect(await levelAsked()).toBe(9);

  await phone.reload();
  await button(phone, 'Start test').click();
  await playItems(phone, 0, 'placement');
  expect(await levelAsked()).toBe(9);
});

test('two devices’ minutes complete the day, and extra rounds stop at 20', async ({
  newPhone,
}) => {
  const { phone } = await childAt(newPhone, '16:00', 14);
  const atSummary = createVisibilityCheck(
    phone.getByText('Today’s practice is done'),
  );
  await button(phone, 'Today’s practice').click();
  await playUntil(phone, {
    isDone: atSummary,
    onStep: createThinkingDelay(phone, 20_000),
  });
  await expect(
    phone.getByRole('img', { name: 'New on your steppe: Lamb' }),
  ).toBeVisible();

  while (await button(phone, 'Extra round').isVisible()) {
    await button(phone, 'Extra round').click();
    await playUntil(phone, {
      isDone: atSummary,
      onStep: createThinkingDelay(phone, 20_000),
    });
  }
  await button(phone, 'That’s all for today').click();
  await expect(
    phone.getByRole('img', { name: '20 of 15 minutes done' }),
  ).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Streak: 1 day' })).toBeVisible();
  await expect(button(phone, /Extra round|Today’s practice/)).toHaveCount(0);
});

test('midnight ends an unfinished session and keeps its answers', async ({
  newPhone,
}) => {
  const { phone, onServer } = await childAt(newPhone, '23:50');
  await button(phone, 'Today’s practice').click();
  await playItems(phone, 1);

  await phone.clock.setSystemTime('2027-03-11T23:59:58+08:00');
  await phone.clock.fastForward(5000);
  await expect(phone.getByText('The day is over.')).toBeVisible();

  await button(phone, 'Go home').click();
  await expect(
    phone.getByRole('img', { name: '0 of 15 minutes done' }),
  ).toBeVisible();
  await expect
    .poll(async () =>
      Object.values((await onServer()).skills).map(
        ({ rollingAccuracy }) => rollingAccuracy,
      ),
    )
    .toContain(0.79);
});
