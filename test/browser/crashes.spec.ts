import { completedTest } from '../../core/test/support/records';
import {
  button,
  createVisibilityCheck,
  playUntil,
  signInChild,
  writingOn,
} from '../support/app';
import {
  crashInjectors,
  expectCrashLogged,
  restoreBuiltIns,
} from '../support/crashes';
import { holdClock, readSnapshot } from '../support/player';
import { api, expect, test } from '../support/test';

const findCrashCard = phone =>
  phone.getByRole('group', { name: 'This game got stuck' });

async function openChildHome(newPhone, child) {
  const phone = await newPhone();
  await holdClock(phone);
  await signInChild(phone, child.code);
  return phone;
}

async function waitForTrial(phone) {
  await playUntil(phone, { isDone: snapshot => snapshot !== null });
  return readSnapshot(phone);
}

for (const [part, injectCrash] of Object.entries(crashInjectors)) {
  test(`a session moves on when a ${part} crashes in mid-exercise`, async ({
    newPhone,
    consoleProblems,
  }) => {
    const { child } = await api.family(4);
    await (await api.childDevice(child)).sync([completedTest(new Date())]);
    const phone = await openChildHome(newPhone, child);
    await button(phone, /Today’s practice/).click();
    const first = await waitForTrial(phone);

    await injectCrash(phone);
    await playUntil(phone, {
      isDone: createVisibilityCheck(findCrashCard(phone)),
    });
    expect(await writingOn(phone)).toBe('');
    await restoreBuiltIns(phone);

    const next = await waitForTrial(phone);
    expect(next.exercise.id).not.toBe(first.exercise.id);
    await expect(phone.getByRole('progressbar')).toHaveAttribute(
      'aria-valuenow',
      '1',
    );
    expectCrashLogged(consoleProblems, part);
  });

  test(`the placement test moves on when a ${part} crashes at its start`, async ({
    newPhone,
    consoleProblems,
  }) => {
    const phone = await openChildHome(newPhone, (await api.family(7)).child);
    await button(phone, 'Start test').click();

    await injectCrash(phone);
    await button(phone, 'Begin').click();
    await expect(findCrashCard(phone)).toContainText('your level is safe');
    await restoreBuiltIns(phone);

    const next = await waitForTrial(phone);
    expect(next.exercise.skillKey).toBe('working_memory');
    expectCrashLogged(consoleProblems, part);
  });
}
