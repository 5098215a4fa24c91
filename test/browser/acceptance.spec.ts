import { MINUTE_MS } from '@unaga/core';
import { birthDateAt, PIN } from '../../backend/test/support/client';
import { attempt, completedTest } from '../../core/test/support/records';
import {
  button,
  createVisibilityCheck,
  enterCode,
  enterPin,
  field,
  pageTime,
  playUntil,
  createThinkingDelay,
  signInChild,
  startFamily,
  submitChild,
  writingOn,
} from '../support/app';
import { holdClock } from '../support/player';
import { allowStatuses, api, expect, test } from '../support/test';

const lastWeek = () =>
  new Date(Date.now() - 8 * 24 * 60 * MINUTE_MS).toISOString();

test('check 1: a new family’s Dashboard says "Add your first child"', async ({
  newPhone,
}) => {
  const phone = await newPhone();
  await startFamily(phone);
  await button(phone, 'Not now').click();
  await expect(
    phone.getByRole('heading', { name: 'Add your first child' }),
  ).toBeVisible();
  await expect(phone.getByText('Unaga is an educational aid.')).toBeVisible();
});

test('check 2: a 2-year-old is refused with "Ages 3–15 only"', async ({
  newPhone,
}) => {
  allowStatuses(400);
  const phone = await newPhone();
  await startFamily(phone);
  await submitChild(phone, 'Tiny', birthDateAt(2));
  await expect(phone.getByRole('alert')).toHaveText('Ages 3–15 only');
  await expect(field(phone, 'First name or nickname')).toHaveValue('Tiny');

  await button(phone, 'Not now').click();
  await button(phone, 'Leave').click();
  await expect(field(phone, 'Year')).toBeHidden();
  await phone.reload();
  await expect(
    phone.getByRole('heading', { name: 'Add your first child' }),
  ).toBeVisible();
});

test('check 3: a new child’s home offers only "Start test"', async ({
  newPhone,
}) => {
  const { child } = await api.family();
  const phone = await newPhone();
  await signInChild(phone, child.code.toLowerCase());
  await expect(button(phone, 'Start test')).toBeVisible();
  await expect(button(phone, /^(?!Start test|My profile)/)).toHaveCount(0);
});

test('check 4: five wrong PINs lock sign-in with a 15-minute countdown', async ({
  newPhone,
}) => {
  allowStatuses(401, 423);
  const { child } = await api.family();
  const phone = await newPhone();
  // The phone's clock is an hour out, which must not change the wait.
  await holdClock(phone, new Date(Date.now() - 60 * MINUTE_MS));
  await enterCode(phone, child.code);
  for (let miss = 1; miss < 5; miss++) {
    await enterPin(phone, '0000');
    await expect(phone.getByRole('alert')).toContainText(
      'That code or PIN isn’t right.',
    );
  }
  await enterPin(phone, '0000');
  await expect(phone.getByRole('timer')).toHaveText(/^(15:00|14:5\d)$/);
  await phone.clock.fastForward(61_000);
  await expect(phone.getByRole('timer')).toHaveText(/^13:5\d$/);

  await enterCode(phone, child.code);
  await enterPin(phone, PIN);
  await expect(phone.getByRole('timer')).toBeVisible();
});

test('check 5: a 4-year-old’s wordless test, and then an offline session, reach the Dashboard', async ({
  newPhone,
}) => {
  test.slow();
  const [parent, child] = [await newPhone(), await newPhone()];
  await startFamily(parent);
  await submitChild(parent, 'Анужин', birthDateAt(4));
  const code = await parent.getByTestId('child-code').innerText();
  await button(parent, 'Done').click();
  const card = parent.getByRole('group', { name: 'Анужин' });

  await holdClock(child);
  await signInChild(child, code);
  await button(child, 'Start test').click();
  const items = new Set();
  await playUntil(child, {
    isDone: createVisibilityCheck(child.getByTestId('radar')),
    isAnswerRight: ({ trial, exercise }) =>
      trial.level <= (exercise.skillKey === 'logic' ? 4 : 2),
    async onStep(snapshot) {
      if (!snapshot || !items.has(snapshot.trial)) {
        expect(await writingOn(child)).toBe('');
      }
      if (snapshot?.trial.purpose === 'placement') {
        expect(snapshot.exercise.pictureOnly).toBe(true);
        items.add(snapshot.trial);
      }
    },
  });
  expect(items.size).toBe(60);
  expect(await writingOn(child)).toBe('');

  const levels = await child.getByTestId('radar').getAttribute('aria-label');
  expect(levels.match(/\d+/g).join()).toBe('2,2,4,2,2,2,2,2,2,2');
  await expect(card.getByTestId('radar')).toHaveAttribute(
    'aria-label',
    levels,
    { timeout: 40_000 },
  );

  await button(child, 'Go home').click();
  await child.context().setOffline(true);
  await button(child, 'Today’s practice').click();
  await playUntil(child, {
    isDone: createVisibilityCheck(button(child, 'That’s all for today')),
    onStep: createThinkingDelay(child, 20_000),
  });
  expect(await writingOn(child)).toBe('');
  await button(child, 'That’s all for today').click();
  await expect(child.getByText('You’re offline')).toBeVisible();
  await expect(card).toContainText('0 / 15');

  await child.context().setOffline(false);
  await expect(card).toContainText(/1 dayStreak1[56] \/ 15/, {
    timeout: 40_000,
  });
});

test('check 6: a perfect exercise takes level 5 at 0.8 to level 6 at 0.86', async ({
  newPhone,
}) => {
  const { child } = await api.family(7);
  const tablet = await api.childDevice(child);
  // Level 5 in spatial reasoning and 7 in the rest, so that it is the session's second exercise.
  const answers = Array.from(
    { length: 60 },
    (_, item) => item % 6 < 2 && item !== 19,
  );
  const spatial = (correct, total) =>
    attempt(lastWeek(), {
      skillKey: 'spatial',
      exerciseId: 'felt_rug',
      correct,
      total,
    });
  const standing = async (records = []) =>
    (await tablet.sync(records)).progress.skills.spatial;
  expect(
    await standing([
      completedTest(lastWeek(), answers),
      spatial(10, 10),
      spatial(247, 300),
    ]),
  ).toMatchObject({ level: 5, rollingAccuracy: 0.8 });

  const phone = await newPhone();
  await holdClock(phone);
  await signInChild(phone, child.code);
  await button(phone, 'Today’s practice').click();
  await playUntil(phone, {
    isDone: createVisibilityCheck(phone.getByText('Up to level')),
    onStep: createThinkingDelay(phone, 20_000),
  });

  await expect(phone.getByText('Up to level 6')).toBeVisible();
  await expect
    .poll(standing)
    .toMatchObject({ level: 6, rollingAccuracy: 0.86 });
});

test('check 7: ten minutes, a five-minute pause and five more complete the session', async ({
  newPhone,
}) => {
  test.slow();
  const { parent, child } = await api.family(7);
  await (await api.childDevice(child)).sync([completedTest(lastWeek())]);
  const today = async () =>
    (await parent.must('GET /dashboard')).children[0].today;

  const phone = await newPhone();
  await holdClock(phone);
  await signInChild(phone, child.code);

  async function playExactly(ms) {
    const end = (await pageTime(phone)) + ms;
    await playUntil(phone, {
      isDone: async () => (await pageTime(phone)) > end - 30_000,
      onStep: createThinkingDelay(phone, 20_000),
    });
    await phone.clock.fastForward(end - (await pageTime(phone)));
    await button(phone, 'Pause').click();
  }
  async function leaveAndExpect(figures) {
    await button(phone, 'Stop for now').click();
    await expect.poll(today).toMatchObject(figures);
  }

  await button(phone, 'Today’s practice').click();
  await playExactly(10 * MINUTE_MS);
  await phone.clock.fastForward(5 * MINUTE_MS);
  await button(phone, 'Keep going').click();
  await playExactly(5 * MINUTE_MS - 1000);
  await leaveAndExpect({ activeSeconds: 899, completed: false });

  await button(phone, 'Today’s practice').click();
  await playExactly(1000);
  await leaveAndExpect({ activeSeconds: 900, completed: true });
  await expect(phone.getByText('Done for today!')).toBeVisible();
});
