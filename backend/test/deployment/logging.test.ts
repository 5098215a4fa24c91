import { setUpBuiltServers, TOKEN_SECRET } from '../support/builtServer';
import { CITY_SQUARE, newAddress, PASSWORD, PIN } from '../support/client';
import { waitUntil } from '../support/database';
import { openSocket } from '../support/sockets';

const { startServer, getDatabase, getInbox } = setUpBuiltServers();
const MESSAGE = 'Meet me at the school gate';
let server, parent, child, device, socket;

beforeEach(async () => {
  server = await startServer({ LOG_LEVEL: 'debug' });
  ({ parent, child } = await server.api.family());
  await server.api.confirmAddress(parent);
  device = await server.api.childDevice(child);
  socket = await openSocket(server.url, device);
});

/** Stops the server, so that its output is complete, and returns the private values found in it. */
async function findLoggedSecrets() {
  await server.stop();
  const mailedCodes = getInbox().mails.map(
    ({ text }) => text.match(/^\d{4} \d{4}$/m)[0],
  );
  const secrets = [
    TOKEN_SECRET,
    PASSWORD,
    MESSAGE,
    '@example.com',
    '2001:db8',
    child.code,
    child.nickname,
    child.birthDate,
    String(CITY_SQUARE.lat),
    String(CITY_SQUARE.lng),
    ...[parent, device].flatMap(member => [
      member.accessToken,
      member.refreshToken,
    ]),
    ...mailedCodes.flatMap(code => [code, code.replace(' ', '')]),
  ];
  // A PIN is short enough to occur inside a timestamp or to equal a process id.
  const output = server.getOutput().replace(/"pid":\d+/g, '');
  return [
    ...secrets.filter(secret => output.includes(secret)),
    ...(output.match(new RegExp(`(?<![\\w-])${PIN}\\b`)) ?? []),
  ];
}

it('logs a request’s route and status, and nothing that the client sent', async () => {
  const { email, refreshToken, accessToken } = parent;
  await socket.say(MESSAGE);
  await device.share();
  await server.api.signIn(email);
  await server.api.call('POST /auth/refresh', { body: { refreshToken } });
  await server.api.call('POST /auth/login', {
    body: `{"password":${PASSWORD}`,
  });
  await parent.call(`GET /me?token=${accessToken}&pin=${PIN}`);
  await parent.call(`GET /children/${child.code}`);
  await parent.call(`GET /${email}`);
  await parent.call('PATCH /me', { [email]: PIN });

  expect(await findLoggedSecrets()).toEqual([]);
  expect(server.getOutput()).toContain(
    '"method":"PUT","route":"/children/:id/location","status":200',
  );
});

it('logs no warning in ordinary use', async () => {
  await parent.must(`POST /children/${child.id}/code`);
  await socket.closed;
  await server.stop();

  expect(server.getOutput()).not.toMatch(/"level":[4-6]0/);
});

describe('when every write fails with an error that quotes its row', () => {
  beforeEach(async () => {
    const { sql } = getDatabase();
    await sql(`CREATE FUNCTION quote_row() RETURNS trigger LANGUAGE plpgsql
               AS $$ BEGIN RAISE '%', NEW USING DETAIL = NEW::text, HINT = NEW::text; END $$`);
    for (const event of [
      'INSERT ON locations',
      'INSERT ON messages',
      'UPDATE OF code_hash ON email_codes',
    ]) {
      await sql(
        `CREATE TRIGGER quote_row BEFORE ${event} FOR EACH ROW EXECUTE FUNCTION quote_row()`,
      );
    }
  });
  afterEach(() => getDatabase().sql('DROP FUNCTION quote_row CASCADE'));

  it.each([
    ['a request', 'request completed', () => device.share()],
    [
      'a socket event',
      'message not stored',
      () => socket.say(`Hi\n    at ${MESSAGE}`),
    ],
    [
      'a job',
      'job failed',
      () => parent.must('POST /invitations', { email: newAddress() }),
    ],
  ])(
    'logs the SQLSTATE of %s and none of the values',
    async (_, logMessage, write) => {
      await write();

      await waitUntil(() =>
        expect(server.getOutput()).toMatch(
          new RegExp(`"code":"P0001".*${logMessage}`),
        ),
      );
      expect(await findLoggedSecrets()).toEqual([]);
    },
  );
});

it('logs an SMTP refusal without the address that it quotes', async () => {
  getInbox().setDown(true);
  await parent.must('POST /invitations', { email: newAddress() });

  await waitUntil(() => expect(server.getOutput()).toMatch(/SMTP failed.*451/));
  getInbox().setDown(false);
  expect(await findLoggedSecrets()).toEqual([]);
});
