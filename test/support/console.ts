import type { BrowserContext, ConsoleMessage } from '@playwright/test';

type StatusPredicate = (status: number) => boolean;

/** Playwright's offline mode and `route.abort()` cause these, and closing a socket while it connects. */
const SIMULATED_FAILURE =
  /^WebSocket connection to|net::ERR_(INTERNET_DISCONNECTED|FAILED)$/;

/** True for Chromium's own log line about a request that the test made fail. */
function isIntendedFailure(
  message: ConsoleMessage,
  isStatusAllowed: StatusPredicate,
) {
  const text = message.text();
  const isLoggedByChromium = message.args().length === 0;
  if (!isLoggedByChromium) {
    return false;
  }
  if (SIMULATED_FAILURE.test(text)) {
    return true;
  }
  const status = text.match(/responded with a status of (\d+)/)?.[1];
  const isApiRequest = message.location().url.includes('/api/');
  // The preview's Offline box closes the connection without a status.
  return isApiRequest && (!status || isStatusAllowed(Number(status)));
}

/** Appends each uncaught error, console error and console warning in `context` to `problems`. */
export function collectConsoleProblems(
  context: BrowserContext,
  problems: string[],
  isStatusAllowed: StatusPredicate,
) {
  context.on('weberror', webError => problems.push(webError.error().stack));
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !isIntendedFailure(message, isStatusAllowed)) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
}
