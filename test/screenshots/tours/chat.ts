import { DAY_MS } from '@unaga/core';
import { sayAs } from '../../../backend/test/support/sockets';
import { button } from '../../support/app';
import { chattingFamily, interceptSends } from '../../support/chat';
import { api } from '../../support/test';
import type { Tour } from '../tour';

const sendAs = (member, ...bodies) =>
  sayAs(process.env.API_URL, member, ...bodies);

async function seedConversation({ parent, tablet }) {
  const sister = await api.childDevice(
    await api.addChild(parent, 13, { nickname: 'Номин', avatar: 'owl' }),
  );
  await sendAs(parent, 'Өглөөний мэнд!', 'Who is making buuz with me tonight?');
  await sendAs(sister, 'Би! Хичээлээ тараад шууд очно');
  await sendAs(tablet, '👍');
  await sendAs(parent, '🥟🏡');
}

async function sendMessage({ page, t, fillFields }: Tour, text: string) {
  await fillFields({ 'chat.message': text });
  await button(page, t('chat.send')).click();
}

async function captureParentChat(tour: Tour) {
  const { page, t, openTab, captureScreen } = tour;
  const family = await chattingFamily(8);
  const sends = await interceptSends(page);
  await page.reload();
  await tour.signInParent(family.parent);
  await openTab('chat.name');
  await captureScreen('Empty', 'chat.empty');

  await openTab('parent.tabs.dashboard');
  await seedConversation(family);
  await captureScreen('Unread');
  await openTab('chat.name');
  await captureScreen('Thread', 'chat.today');
  await sendMessage(tour, 'Маш урт зурвас. '.repeat(32));
  await captureScreen('Too long', 'errors.message_long');

  sends.failing = true;
  await sendMessage(tour, 'Home at six');
  while (!(await page.getByText(t('chat.tapToResend')).isVisible())) {
    await page.clock.runFor(200);
  }
  await page.context().setOffline(true);
  await page.clock.fastForward(DAY_MS);
  await sendMessage(tour, 'Are you up?');
  await captureScreen('Failed, and waiting offline', 'chat.offline');
}

const createChildChatTour = (age: number) => async (tour: Tour) => {
  const { page, t, pressButton, captureScreen } = tour;
  const family = await chattingFamily(age);
  await family.parent.must(`PATCH /children/${family.child.id}`, {
    locale: tour.locale,
  });
  await seedConversation(family);
  await tour.signInChild(family.child);
  await button(
    page,
    `${t('chat.name')}, ${t('chat.unread', { count: 4 })}`,
  ).waitFor();
  await captureScreen(`Home at ${age}`);
  await pressButton('chat.name');
  await captureScreen(`Chat at ${age}`);

  if (age < 6) {
    await page.context().setOffline(true);
    await pressButton('chat.say.love');
    await captureScreen('Waiting offline');
  } else {
    await sendMessage(tour, 'Би ч бас!');
    await captureScreen('Safety reminder', 'chat.safety.title');
    await pressButton('chat.safety.agree');
    await captureScreen('Sent');
  }
};

export const chatTours = [
  captureParentChat,
  createChildChatTour(4),
  createChildChatTour(8),
];
