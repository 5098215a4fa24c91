import { testApi } from './support/api';
import { nextEvent, testSockets } from './support/sockets';

const api = testApi();
const connect = testSockets(api.url);

it('tells a child’s devices and the guardians of a changed setting', async () => {
  const { parent, child } = await api.family();
  const sockets = [
    await connect(parent),
    await connect(await api.childDevice(child)),
  ];
  const told = Promise.all(sockets.map(socket => nextEvent(socket, 'changed')));

  await parent.must(`PATCH /children/${child.id}`, { dailyTargetMin: 18 });

  expect(await told).toEqual([{ topic: 'children' }, { topic: 'children' }]);
});

it('closes a socket whatever deleted its sign-in, and does not let it back', async () => {
  const { child } = await api.family();
  const device = await api.childDevice(child);
  const socket = await connect(device);

  await api.sql('DELETE FROM sign_ins WHERE child_id = $1', child.id);

  expect(await socket.closed).toBe('io server disconnect');
  await expect(connect(device)).rejects.toMatchObject({
    data: { code: 'signed_out' },
  });
});
