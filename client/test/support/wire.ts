import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Carries calls and sockets alike to a server on this computer. It can be cut, or lose all that the server says. */
export async function startWire(serverUrl: string) {
  const ends = new Set();
  const wire = { down: false, losingReplies: false };
  const relay = createServer(phone => {
    if (wire.down) {
      return phone.destroy();
    }
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    phone
      .pipe(server)
      .on('data', data => wire.losingReplies || phone.write(data));
    for (const [end, other] of [
      [phone, server],
      [server, phone],
    ]) {
      ends.add(end);
      end.on('error', () => other.destroy()).on('close', () => other.end());
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  return Object.assign(wire, {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut() {
      wire.down = true;
      ends.forEach(end => end.destroy());
    },
    mend: () => Object.assign(wire, { down: false, losingReplies: false }),
    stop() {
      wire.cut();
      relay.close();
    },
  });
}
