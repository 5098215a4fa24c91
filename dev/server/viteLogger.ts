import { createLogger, type Logger, type LogLevel } from 'vite';

const SOCKET_RESET = /ws proxy.*(ECONNRESET|EPIPE|ended by the other party)/s;

/** Omits the WebSocket proxy errors that a closing browser causes. */
export function createViteLogger(level: LogLevel): Logger {
  const logger = createLogger(level, { allowClearScreen: false });
  return {
    ...logger,
    error(message, options) {
      if (!SOCKET_RESET.test(message)) {
        logger.error(message, options);
      }
    },
  };
}
