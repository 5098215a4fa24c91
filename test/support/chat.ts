import type { Page } from '@playwright/test';
import { completedTest } from '../../core/test/support/records';
import { api } from './test';

/** A family whose child has taken the test, and so has the chat. */
export async function chattingFamily(age: number) {
  const family = await api.family(age);
  const tablet = await api.childDevice(family.child);
  await tablet.sync([completedTest(new Date().toISOString())]);
  return { ...family, tablet };
}

/** While `failing` is set, a page's sends are answered with a server fault. Takes effect from its next load. */
export async function interceptSends(page: Page) {
  const sends = { failing: false };
  await page.routeWebSocket(/socket\.io/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(frame => {
      // Socket.IO frames: 42 is an event and 43 its answer, each followed by the same number.
      const number = String(frame).match(/^42(\d+)\["message:send"/)?.[1];
      if (sends.failing && number) {
        socket.send(`43${number}[{"error":{"code":"server_fault"}}]`);
      } else {
        server.send(frame);
      }
    });
  });
  return sends;
}
