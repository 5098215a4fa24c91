import { range } from 'es-toolkit';
import { PIN } from '../../backend/test/support/client';
import { sayAs } from '../../backend/test/support/sockets';
import {
  button,
  enterPin,
  field,
  signInChild,
  signInParent,
} from '../support/app';
import { chattingFamily, interceptSends } from '../support/chat';
import { allowStatuses, expect, test } from '../support/test';

const say = (member, ...bodies) =>
  sayAs(process.env.API_URL, member, ...bodies);
const picture = (within, name) =>
  within.getByRole('img', { name, exact: true });
const from = (phone, name) =>
  phone.getByRole('log').getByRole('group', { name });
const chatTab = phone => phone.getByRole('tab', { name: /Chat/ });

async function type(phone, text) {
  await field(phone, 'Message').fill(text);
  await button(phone, 'Send').click();
}

test('check 10: a message written offline shows as sending, then sent, and reaches the parent', async ({
  newPhone,
}) => {
  const family = await chattingFamily(8);
  const [parent, child] = [await newPhone(), await newPhone()];
  await signInParent(parent, family.parent.email);
  await signInChild(child, family.child.code);
  await button(child, 'Chat').click();
  await expect(child.getByText('No messages yet')).toBeVisible();

  await child.context().setOffline(true);
  await expect(child.getByText('You’re offline.')).toBeVisible();
  await type(child, 'I am home');
  await expect(
    child.getByText('Your whole family sees what you write.'),
  ).toBeVisible();
  await button(child, 'Got it, send').click();
  await expect(picture(from(child, 'You'), 'Sending')).toBeVisible();
  expect((await family.parent.must('GET /messages')).messages).toEqual([]);

  await child.context().setOffline(false);
  await expect(picture(from(child, 'You'), 'Sent')).toBeVisible();
  await expect(chatTab(parent)).toHaveAccessibleName('Chat, 1 new message');
  await chatTab(parent).click();
  await expect(from(parent, family.child.nickname)).toContainText('I am home');
  await expect(chatTab(parent)).not.toHaveAccessibleName(/new/);

  await type(parent, 'See you soon');
  await expect(from(child, 'Mum')).toContainText('See you soon');
  await type(child, 'No second reminder');
  await expect(parent.getByText('No second reminder')).toBeVisible();
});

test('a 4-year-old finds a new message by its badge, and answers without a keyboard', async ({
  newPhone,
}) => {
  const { parent, child } = await chattingFamily(4);
  const phone = await newPhone();
  await signInChild(phone, child.code);
  await say(parent, '🥟');

  await button(phone, 'Chat, 1 new message').click();
  await expect(picture(from(phone, 'Mum'), 'Let’s eat!')).toBeVisible();
  await button(phone, 'Send: I love you!').click();
  await expect(picture(phone, 'Sent')).toBeVisible();

  await expect(phone.getByRole('textbox')).toHaveCount(0);
  await expect(phone.getByRole('log')).not.toContainText(/[\p{L}\p{N}]/u);
  expect((await parent.must('GET /messages')).messages[1].body).toBe('❤️');
  await button(phone, 'Back').click();
  await expect(button(phone, 'Chat')).toBeVisible();
});

test('a 13-year-old sends a quick reply with one tap', async ({ newPhone }) => {
  const { parent, child } = await chattingFamily(13);
  const phone = await newPhone();
  await signInChild(phone, child.code);
  await button(phone, 'Chat').click();

  await button(phone, 'Send: Yes!').click();

  await expect(picture(phone, 'Sent')).toBeVisible();
  expect((await parent.must('GET /messages')).messages).toMatchObject([
    { body: '👍' },
  ]);
});

test('a bad message says why, and a failed one goes again at a tap after a restart', async ({
  newPhone,
}) => {
  const { parent } = await chattingFamily(8);
  const phone = await newPhone();
  const sends = await interceptSends(phone);
  await signInParent(phone, parent.email);
  await chatTab(phone).click();

  await type(phone, '  ');
  await expect(phone.getByRole('alert')).toHaveText('Write a message first.');
  await type(phone, 'ү'.repeat(501));
  await expect(phone.getByRole('alert')).toContainText('at most 500');
  await expect(field(phone, 'Message')).toHaveValue('ү'.repeat(501));

  sends.failing = true;
  await type(phone, 'Dinner at six');
  await expect(picture(phone, 'Not sent')).toBeVisible();
  sends.failing = false;
  await phone.reload();
  await chatTab(phone).click();
  await button(phone, /Tap to send again/).click();

  await expect(picture(phone, 'Sent')).toBeVisible();
  expect((await parent.must('GET /messages')).messages).toMatchObject([
    { body: 'Dinner at six' },
  ]);
});

test('scrolling up reaches the first message, and a removed child’s messages vanish', async ({
  newPhone,
}) => {
  // The Dashboard can request the child's report before it learns of the removal.
  allowStatuses(404);
  const { parent, child, tablet } = await chattingFamily(8);
  await say(parent, 'The very first');
  await say(tablet, ...range(55).map(count => `Sheep ${count}`));
  const phone = await newPhone();
  await signInParent(phone, parent.email);
  await chatTab(phone).click();
  await expect(phone.getByText('Sheep 54')).toBeInViewport();

  await phone.getByRole('log').hover();
  await expect
    .poll(
      async () => {
        await phone.mouse.wheel(0, -2000);
        return phone.getByText('The very first').count();
      },
      { intervals: [100] },
    )
    .toBe(1);
  await button(phone, 'Go to the newest message').click();
  await expect(phone.getByText('Sheep 54')).toBeInViewport();

  await parent.must(`DELETE /children/${child.id}`);
  await expect(phone.getByText(/Sheep/)).toHaveCount(0);
  await expect(phone.getByText('The very first')).toBeInViewport();
});

test('the preview’s Offline box cuts a phone’s socket', async ({
  newPhone,
}) => {
  const { child } = await chattingFamily(4);
  const desk = await newPhone({ viewport: { width: 1400, height: 1000 } });
  await desk.goto('index.html');
  const phone = desk.getByTitle('Child’s phone').contentFrame();
  await button(phone, /I’m a child/).click();
  await field(phone, 'Child code').fill(child.code);
  await button(phone, 'Next').click();
  await enterPin(phone, PIN);
  await button(phone, 'Chat').click();
  await button(phone, 'Send: Hello!').click();
  await expect(picture(phone, 'Sent')).toHaveCount(1);

  const offline = desk.getByRole('checkbox', { name: 'Offline' }).last();
  const retried = desk
    .waitForEvent('websocket')
    .then(socket => socket.waitForEvent('socketerror'));
  await offline.check();
  await retried;
  await button(phone, 'Send: Yes!').click();
  await expect(picture(phone, 'Sending')).toBeVisible();

  await offline.uncheck();
  await expect(picture(phone, 'Sent')).toHaveCount(2);
});
