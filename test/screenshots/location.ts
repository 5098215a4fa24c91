import { DAY_MS } from '@unaga/core';
import { CITY_SQUARE, PASSWORD, PIN } from '../../backend/test/support/client';
import { completedTest } from '../../core/test/support/records';
import { samplePlace } from '../../dev/sample/places';
import { enterPin } from '../support/app';
import { api } from '../support/test';
import { applyPageLocale } from './locale';
import type { Tour } from './screens';

const sharingTour =
  (age: number) =>
  async ({ page, t, press, fill, shoot }: Tour) => {
    const { parent, child } = await api.family(age);
    await applyPageLocale(page, { parent, child });
    const yesterday = new Date(Date.now() - DAY_MS).toISOString();
    await (await api.childDevice(child)).sync([completedTest(yesterday)]);
    await press('welcome.child');
    await fill({ 'welcome.code': child.code });
    await press('common.next');
    await enterPin(page, PIN);

    const phone = page.context();
    const flip = () => page.getByRole('switch').click();
    await press('location.sharing');
    await shoot(`Off at ${age}`, 'location.say.off');
    await phone.grantPermissions([]);
    await flip();
    await shoot('Refused', 'location.say.refused');
    await phone.grantPermissions(['geolocation']);
    await phone.setGeolocation({
      latitude: CITY_SQUARE.lat,
      longitude: CITY_SQUARE.lng,
    });
    await flip();
    await shoot('On', 'location.say.on');
    await page
      .getByText(t('location.explain.choice.text'))
      .scrollIntoViewIfNeeded();
    await shoot('Explanation');
    await press('common.back');
    await shoot('Home, sharing', 'location.tileOn');
    await page.goto('phone.html?location=foreground');
    await press('location.tileOn');
    await page.getByText(t('location.always.ask')).scrollIntoViewIfNeeded();
    await shoot('Foreground only');
    await phone.setOffline(true);
    await flip();
    await shoot('Off while offline', 'location.say.offOwed');
  };

async function mapTour({ page, t, press, fill, shoot }: Tour) {
  const family = await api.family(4, {
    nickname: 'Ану',
    avatar: 'rabbit-face',
  });
  const { parent } = family;
  await applyPageLocale(page, family);
  const openMap = () =>
    page.getByRole('tab', { name: t('location.map.tab') }).click();
  await page.clock.resume();
  await press('welcome.parent');
  await page.getByRole('radio').last().click();
  await fill({ 'welcome.email': parent.email, 'welcome.password': PASSWORD });
  await press('welcome.signIn.action');
  await openMap();
  await shoot('Nobody sharing', 'location.map.nobody.title');

  for (const [age, nickname, avatar] of [
    [8, 'Тэмүүлэн', 'fox'],
    [13, 'Номин-Эрдэнэцэцэг', 'owl'],
  ]) {
    const child = await api.addChild(parent, age, { nickname, avatar });
    await (await api.childDevice(child)).share(samplePlace(age, new Date()));
  }
  const greyPin = page
    .getByLabel('Номин-Эрдэнэцэцэг')
    .filter({ visible: true })
    .last();
  await page
    .getByText(t('location.map.count', { sharing: 2, children: 3 }))
    .waitFor();
  await shoot('Map');
  await greyPin.click();
  await shoot('One child');

  await page.goto('phone.html?map=blank');
  await openMap();
  await page.getByText(t('location.map.footnote')).waitFor();
  await page.clock.fastForward(11_000);
  await shoot('No tiles', 'location.map.noTiles');
  await page.goto('phone.html?map=none');
  await openMap();
  await shoot('No key', 'location.map.noKey.title');
  await page.context().setOffline(true);
  await page.clock.fastForward(41_000);
  await shoot('Offline', 'common.stale');
  await page.getByText(t('location.map.off')).scrollIntoViewIfNeeded();
  await shoot('Coordinates');
}

export const locationTours = {
  sharing: [4, 13].map(sharingTour),
  map: [mapTour],
};
