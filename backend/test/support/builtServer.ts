import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { startInbox } from '../../../dev/server/inbox';
import { apiClient } from './client';
import { createEmptyDatabase } from './database';

export const TOKEN_SECRET = 'q7Zr1mWc9LxK4vTb8NhY2sPd6FgJ3uEa5RiO0wXz';

const BACKEND_DIRECTORY = join(__dirname, '../..');

/** Gives a test file its own production bundle, empty database and inbox, and runs the bundle as child processes. */
export function setUpBuiltServers() {
  const entryName = `test-${randomUUID()}`;
  const bundlePath = join(BACKEND_DIRECTORY, 'dist', `${entryName}.js`);
  const runningServers = [];
  let database, inbox;

  beforeAll(async () => {
    execFileSync('npm', ['run', 'build', '--', `--entry-names=${entryName}`], {
      cwd: BACKEND_DIRECTORY,
      stdio: 'pipe',
    });
    database = await createEmptyDatabase();
    inbox = await startInbox();
  });
  afterEach(async () => {
    for (const server of runningServers.splice(0)) {
      await server.stop();
    }
  });
  afterAll(async () => {
    rmSync(bundlePath);
    rmSync(`${bundlePath}.map`);
    await Promise.all([database.drop(), inbox.stop()]);
  });

  function spawnServer(settings = {}) {
    const child = spawn(process.execPath, [bundlePath], {
      // Every setting is present, so that a developer's backend/.env supplies none.
      env: {
        ...process.env,
        DATABASE_URL: database.url,
        TOKEN_SECRET,
        SMTP_URL: inbox.url,
        MAIL_FROM: 'Unaga <unaga@example.com>',
        PORT: '0',
        LISTEN_ADDRESS: '127.0.0.1',
        PROXY_HOPS: '1',
        REQUESTS_PER_MINUTE: '',
        CONNECTIONS_PER_MINUTE: '',
        LOG_LEVEL: 'debug',
        ...settings,
      },
    });
    const exitCode = once(child, 'close').then(([code]) => code);
    let output = '';
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', text => (output += text));
    }

    const server = {
      stdout: child.stdout,
      exitCode,
      getOutput: () => output,
      stop(signal = 'SIGTERM') {
        child.kill(signal);
        return exitCode;
      },
    };
    runningServers.push(server);
    return server;
  }

  async function startServer(settings?) {
    const server = spawnServer(settings);
    const url = await new Promise((resolve, reject) => {
      server.exitCode.then(() => reject(new Error(server.getOutput())));
      server.stdout.on('data', () => {
        const match = server.getOutput().match(/(\d+),"msg":"listening"/);
        if (match) {
          resolve(`http://127.0.0.1:${match[1]}`);
        }
      });
    });
    const api = apiClient(
      () => url,
      undefined,
      () => inbox.mails,
    );
    return { ...server, url, api };
  }

  return {
    spawnServer,
    startServer,
    getDatabase: () => database,
    getInbox: () => inbox,
  };
}
