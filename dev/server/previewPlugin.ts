import type { IncomingMessage } from 'node:http';
import type { Connect, Plugin, ProxyOptions } from 'vite';
import type { Backend } from './backend';

const PHONE_API = /^\/phones\/[^/]+\/api/;

const isCut = ({ headers }: IncomingMessage) =>
  headers.cookie?.includes('unaga-offline=true');

/** Gives each phone of the preview its own line to the API, which a cookie can cut, and serves the inbox. */
export function backendForPreview({
  url,
  inbox,
}: Pick<Backend, 'url' | 'inbox'>): Plugin {
  const line: ProxyOptions = {
    target: url,
    ws: true,
    // A WebSocket's handshake passes no middleware.
    bypass: request => (isCut(request) ? false : undefined),
    rewrite: path => path.replace(PHONE_API, ''),
  };

  const serve: Connect.NextHandleFunction = (request, response, next) => {
    if (isCut(request)) {
      request.socket.destroy();
    } else if (request.url === '/inbox.json') {
      response
        .setHeader('Content-Type', 'application/json')
        .end(JSON.stringify(inbox.mails));
    } else {
      next();
    }
  };
  const install = ({ middlewares }: { middlewares: Connect.Server }) => {
    middlewares.use(serve);
  };

  return {
    name: 'backend-for-preview',
    config: () => ({ server: { proxy: { [PHONE_API.source]: line } } }),
    configureServer: install,
    configurePreviewServer: install,
  };
}
