import type { z } from 'zod';

/** One call of the API, as both the app and the server know it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** The JSON body, or the query of a GET. */
  input?: z.ZodType;
  /** Left out where the answer is 204. */
  reply?: z.ZodType;
  /** Answers 201 in place of 200. */
  creates?: true;
}

export type Sent<Call extends Endpoint> = Call extends { input: z.ZodType }
  ? z.input<Call['input']>
  : undefined;
export type Received<Call extends Endpoint> = Call extends { input: z.ZodType }
  ? z.output<Call['input']>
  : undefined;
export type Reply<Call extends Endpoint> = Call extends { reply: z.ZodType }
  ? z.output<Call['reply']>
  : void;

/** Applies to a decompressed request body and to a socket packet. */
export const MAX_PAYLOAD_BYTES = 128 * 1024;
