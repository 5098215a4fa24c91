import { completedTest } from '../../core/test/support/records';
import { getTab, getVisibleText, getWelcomeButton } from '../support/accounts';
import { button, openApp, signInChild, signInParent } from '../support/app';
import { findAccessibilityViolations } from '../support/axe';
import { holdClock, openExercise } from '../support/player';
import { api, expect, test } from '../support/test';

async function createTestedFamily() {
  const family = await api.family(8);
  await (await api.childDevice(family.child)).sync([completedTest(new Date())]);
  return family;
}

/** Waits for `locator`, then checks its whole page. */
async function expectNoViolations(locator) {
  await locator.waitFor();
  expect(await findAccessibilityViolations(locator.page())).toEqual([]);
}

test('axe reports a violation that is added to a page', async ({ page }) => {
  await holdClock(page);
  await openApp(page);
  await getWelcomeButton(page).evaluate(element => element.replaceChildren());

  expect(await findAccessibilityViolations(page)).toContainEqual(
    expect.stringMatching(/^button-name:/),
  );
});

test('Welcome and a form with errors pass axe', async ({ page }) => {
  await openApp(page);
  await expectNoViolations(getWelcomeButton(page));
  await getWelcomeButton(page).click();
  await button(page, 'Create account').click();
  await expectNoViolations(page.getByRole('alert').first());
});

test('the parent’s main screens and a dialog pass axe', async ({
  newPhone,
}) => {
  const { parent, child } = await createTestedFamily();
  const page = await newPhone();
  await signInParent(page, parent.email);
  await expectNoViolations(page.getByTestId('radar'));
  await button(page, 'Play on this phone').click();
  await expectNoViolations(page.getByRole('dialog'));
  await button(page, 'Cancel').click();
  await page.getByRole('heading', { name: child.nickname }).click();
  await expectNoViolations(page.getByTestId('level-chart'));
  await button(page, 'Back').click();
  await getTab(page, 'Chat').click();
  await expectNoViolations(button(page, 'Send'));
  await getTab(page, 'Map').click();
  await expectNoViolations(getVisibleText(page, 'Sharing off'));
  await getTab(page, 'Settings').click();
  await expectNoViolations(button(page, 'About Unaga'));
});

test('the child’s main screens pass axe', async ({ newPhone }) => {
  const { child } = await createTestedFamily();
  const page = await newPhone();
  await signInChild(page, child.code);
  await expectNoViolations(button(page, /Today’s practice/));
  await button(page, /Sharing/).click();
  await expectNoViolations(page.getByRole('switch'));
});

for (const [exercise, band] of [
  ['find_them_all', 'little'],
  ['way_home', 'middle'],
  ['missing_tile', 'teen'],
]) {
  test(`${exercise} passes axe`, async ({ page }) => {
    await holdClock(page);
    await openExercise(page, { exercise, band, level: 4 });
    await expectNoViolations(page.getByTestId(/^target\//).first());
  });
}
