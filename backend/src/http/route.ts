import type { Endpoint, Received, Reply } from '@unaga/core';
import type { Request, RequestHandler } from 'express';
import type { Limits } from '../auth/limits';
import type { TokenService } from '../auth/tokens';
import type { Live } from '../live/live';
import type { Services } from '../services';

export interface Context extends Services {
  tokens: TokenService;
  limits: Limits;
  live: Live;
}

/** Admits a request and says who made it, or throws a Refusal. */
export type Access<Caller> = (
  request: Request,
  context: Context,
) => Promise<Caller>;

interface Call<Api extends Endpoint, Caller> {
  input: Received<Api>;
  caller: Caller;
  request: Request;
}

export interface Route {
  endpoint: Endpoint;
  access: Access<unknown>;
  createHandler(context: Context): RequestHandler;
}

/** No route can be made without its rule of access, and none sees input that has not been checked. */
export function route<Api extends Endpoint, Caller>(
  endpoint: Api,
  access: Access<Caller>,
  handle: (call: Call<Api, Caller>, context: Context) => Promise<Reply<Api>>,
): Route {
  return {
    endpoint,
    access,
    createHandler: context => async (request, response) => {
      const caller = await access(request, context);
      const input = endpoint.input?.parse(
        endpoint.method === 'get' ? request.query : request.body,
      ) as Received<Api>;
      const reply = await handle({ input, caller, request }, context);

      response.set('Cache-Control', 'no-store');
      if (endpoint.reply) {
        response.status(endpoint.creates ? 201 : 200).json(reply);
      } else {
        response.status(204).end();
      }
    },
  };
}
