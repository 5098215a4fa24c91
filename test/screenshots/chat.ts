import { DAY_MS } from '@unaga/core';
import { PASSWORD, PIN } from '../../backend/test/support/client';
import { sayAs } from '../../backend/test/support/sockets';
import { button, enterPin } from '../support/app';
import { chattingFamily, interceptSends } from '../support/chat';
import { api } from '../support/test';
import { applyPageLocale } from './locale';
import type { Tour } from './screens';

const say = (member, ...bodies) =>
  sayAs(process.env.API_URL, member, ...bodies);

async function talk({ parent, tablet }) {
  const sister = await api.childDevice(
    await api.addChild(parent, 13, { nickname: 'Номин', avatar: 'owl' }),
  );
  await say(parent, 'Өглөөний мэнд!', 'Who is making buuz with me tonight?');
  await say(sister, 'Би! Хичээлээ тараад шууд очно');
  await say(tablet, '👍');
  await say(parent, '🥟🏡');
}

async function write({ page, t, fill }: Tour, text: string) {
  await fill({ 'chat.message': text });
  await button(page, t('chat.send')).click();
}

async function parentTour(tour: Tour) {
  const { page, t, press, fill, shoot } = tour;
  const family = await chattingFamily(8);
  await applyPageLocale(page, family);
  const tab = key => page.getByRole('tab', { name: t(key) }).click();
  const sends = await interceptSends(page);
  await page.reload();
  await press('welcome.parent');
  await page.getByRole('radio').nth(1).click();
  await fill({
    'welcome.email': family.parent.email,
    'welcome.password': PASSWORD,
  });
  await page.route('**/messages', route => route.abort());
  await press('welcome.signIn.action');
  await tab('chat.name');
  await shoot('Could not load', 'errors.unreachable');
  await page.unroute('**/messages');
  await press('common.retry');
  await shoot('Empty', 'chat.empty');

  await tab('parent.tabs.dashboard');
  await talk(family);
  await shoot('Unread');
  await tab('chat.name');
  await shoot('Thread', 'chat.today');
  await write(tour, 'Маш урт зурвас. '.repeat(32));
  await shoot('Too long', 'errors.message_long');

  sends.failing = true;
  await write(tour, 'Home at six');
  while (!(await page.getByText(t('chat.tapToResend')).isVisible())) {
    await page.clock.runFor(200);
  }
  await page.context().setOffline(true);
  await page.clock.fastForward(DAY_MS);
  await write(tour, 'Are you up?');
  await shoot('Failed, and waiting offline', 'chat.offline');
}

const childTour = (age: number) => async (tour: Tour) => {
  const { page, t, press, fill, shoot } = tour;
  const family = await chattingFamily(age);
  await applyPageLocale(page, family);
  await talk(family);
  await press('welcome.child');
  await fill({ 'welcome.code': family.child.code });
  await press('common.next');
  await enterPin(page, PIN);
  await button(
    page,
    `${t('chat.name')}, ${t('chat.unread', { count: 4 })}`,
  ).waitFor();
  await shoot(`Home at ${age}`);
  await press('chat.name');
  await shoot(`Chat at ${age}`);

  if (age < 6) {
    await page.context().setOffline(true);
    await press('chat.say.love');
    await shoot('Waiting offline');
  } else {
    await write(tour, 'Би ч бас!');
    await shoot('Safety reminder', 'chat.safety.title');
    await press('chat.safety.agree');
    await shoot('Sent');
  }
};

export const chatTours = [parentTour, childTour(4), childTour(8)];
