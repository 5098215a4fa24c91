import { DAY_MS } from '@unaga/core';
import { CITY_SQUARE } from '../../../backend/test/support/client';
import { completedTest } from '../../../core/test/support/records';
import { samplePlace } from '../../../dev/sample/places';
import { api } from '../../support/test';
import type { Tour } from '../tour';

const createSharingTour = (age: number) => async (tour: Tour) => {
  const { page, locale, pressButton, captureScreen } = tour;
  const { child } = await api.family(age, { locale });
  const yesterday = new Date(Date.now() - DAY_MS).toISOString();
  await (await api.childDevice(child)).sync([completedTest(yesterday)]);
  await tour.signInChild(child);

  const context = page.context();
  const toggleSwitch = () => page.getByRole('switch').click();
  await pressButton('location.sharing');
  await captureScreen(`Off at ${age}`, 'location.say.off');
  await context.grantPermissions([]);
  await toggleSwitch();
  await captureScreen('Refused', 'location.say.refused');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: CITY_SQUARE.lat,
    longitude: CITY_SQUARE.lng,
  });
  await toggleSwitch();
  await captureScreen('On', 'location.say.on');
  await tour.captureScrolled(
    'Explanation',
    tour.getText('location.explain.choice.text'),
  );
  await pressButton('common.back');
  await captureScreen('Home, sharing', 'location.tileOn');
  await page.goto('phone.html?location=foreground');
  await pressButton('location.tileOn');
  await tour.captureScrolled(
    'Foreground only',
    tour.getText('location.always.ask'),
  );
  await context.setOffline(true);
  await toggleSwitch();
  await captureScreen('Off while offline', 'location.say.offOwed');
};

async function captureMap(tour: Tour) {
  const { page, t, captureScreen } = tour;
  const { parent } = await api.family(4, {
    nickname: 'Ану',
    avatar: 'rabbit-face',
  });
  const openMap = () => tour.openTab('location.map.tab');
  await tour.signInParent(parent);
  await openMap();
  await captureScreen('Nobody sharing', 'location.map.nobody.title');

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
  await captureScreen('Map');
  await greyPin.click();
  await captureScreen('One child');

  await page.goto('phone.html?map=blank');
  await openMap();
  await page.getByText(t('location.map.footnote')).waitFor();
  await page.clock.fastForward(11_000);
  await captureScreen('No tiles', 'location.map.noTiles');
  await page.goto('phone.html?map=none');
  await openMap();
  await captureScreen('No key', 'location.map.noKey.title');
  await page.context().setOffline(true);
  await page.clock.fastForward(41_000);
  await captureScreen('Offline', 'common.stale');
  await tour.captureScrolled('Coordinates', tour.getText('location.map.off'));
}

export const sharingTours = [4, 13].map(createSharingTour);
export const mapTours = [captureMap];
