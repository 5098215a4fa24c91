import { outgoingMessage } from '@unaga/core';
import { nextEvent, openSocket } from '../support/sockets';
import {
  generateBadToken,
  generateValue,
  mutateValue,
  serializeJson,
  STRINGS,
} from './values';

const VALID_MESSAGE = {
  id: '0c9d5a52-3b7e-4f0a-8a41-6d2e9b7c1f35',
  body: 'Сайн уу?',
};

function generateInvalidMessage(random) {
  const json = serializeJson(mutateValue(random, VALID_MESSAGE));
  return outgoingMessage.safeParse(JSON.parse(json)).success
    ? generateInvalidMessage(random)
    : json;
}

/** Socket.IO's wire format: a packet type, then optional attachment count, namespace and acknowledgement id, then JSON. */
function generateBadPacket(random) {
  const json = serializeJson(generateValue(random));
  const eventName = random.pick([
    ...STRINGS,
    'error',
    'disconnect',
    'newListener',
    'message:new',
    'changed',
  ]);
  return random.pick([
    `2${JSON.stringify([eventName, VALID_MESSAGE])}`,
    `2[${json}]`,
    `2["message:send",${json}`,
    `2${'9'.repeat(400)}["message:send"]`,
    `2/other,["message:send",${JSON.stringify(VALID_MESSAGE)}]`,
    `${random.int(0, 9)}${json}`,
    `51-["message:send",{"_placeholder":true,"num":${json}}]`,
    '5999999999-["message:send"]',
    `2["message:send","${'x'.repeat(129 * 1024)}"]`,
    Buffer.from(json),
  ]);
}

async function getSocketOutcome(serverUrl, member, getRefusal) {
  const socket = await openSocket(serverUrl, member);
  const outcome = await Promise.race([
    getRefusal(socket).then(({ error }) => error.code),
    nextEvent(socket, 'message:ack').then(() => 'accepted'),
    socket.closed.then(() => 'closed'),
  ]);
  socket.close();
  return outcome;
}

/** Each sends one bad event and returns the error code, 'closed' or 'accepted'. */
export const socketDefects = {
  message: (random, serverUrl, member) =>
    getSocketOutcome(serverUrl, member, socket => {
      const extraArgument = random.pick(['', ',null', ',"not a callback"']);
      socket.io.engine.write(
        `2["message:send",${generateInvalidMessage(random)}${extraArgument}]`,
      );
      return nextEvent(socket, 'message:refused');
    }),

  packet: (random, serverUrl, member) =>
    getSocketOutcome(serverUrl, member, socket => {
      socket.io.engine.write(generateBadPacket(random));
      // The server may ignore the packet. The refusal of an empty message shows that it has been read.
      socket.emit('message:send');
      return nextEvent(socket, 'message:refused');
    }),

  handshake(random, serverUrl, member, { revokedToken }) {
    const accessToken = random.chance(0.5)
      ? generateBadToken(random, member, revokedToken)
      : generateValue(random);
    return openSocket(serverUrl, { accessToken }).then(
      () => 'accepted',
      ({ data }) => data.code,
    );
  },
};
