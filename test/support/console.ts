import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/** True for Chromium's own log line about a request that failed offline, was aborted, or was rejected by the API. */
function isFailedRequestLog(message: ConsoleMessage) {
  const text = message.text();
  const isLoggedByChromium = message.args().length === 0;
  const isApiRequest = /\/(api|socket\.io)\//.test(message.location().url);

  return (
    isLoggedByChromium &&
    (text.startsWith('WebSocket connection to') ||
      text === 'Failed to load resource: net::ERR_INTERNET_DISCONNECTED' ||
      (isApiRequest && text.startsWith('Failed to load resource')))
  );
}

/** Appends each uncaught error, console error and console warning in `context` to `problems`. */
export function collectConsoleProblems(
  context: BrowserContext,
  problems: string[],
) {
  context.on('weberror', webError => problems.push(webError.error().stack));
  context.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !isFailedRequestLog(message)) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
}
