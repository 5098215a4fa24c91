import { z } from 'zod';
import { avatars, type PictureName } from '../pictures';
import type { Endpoint } from './endpoint';
import * as fields from './fields';

export const MESSAGES_PER_PAGE = 50;
export const MESSAGES_PER_MINUTE = 60;

/** Given out in turn, so that a child who cannot read can tell the guardians apart. */
export const guardianAvatars = [
  'horse-face',
  'two-hump-camel',
  'eagle',
  'elephant',
  'goat',
  'turtle',
] as const satisfies PictureName[];

const seq = z.int32().min(0);

export const outgoingMessage = z.object({
  id: fields.id,
  body: fields.messageBody,
});

const message = z.object({
  id: fields.id,
  familyId: fields.id,
  /** Its place in the family's thread, counted from 1. */
  seq,
  senderId: fields.id,
  senderType: z.enum(['guardian', 'child']),
  body: z.string(),
  createdAt: fields.instant,
  status: z.literal('sent'),
});

const chatMember = z.object({
  id: fields.id,
  name: z.string(),
  avatar: z.enum([...avatars, ...guardianAvatars]),
});

const threadPage = z.object({
  /** Oldest first. */
  messages: z.array(message),
  hasOlder: z.boolean(),
  members: z.array(chatMember),
  /** Of the last message ever sent, which may since have been deleted. */
  lastSeq: seq,
  /** How far the caller has read, on any device. */
  readSeq: seq,
});

export const chatApi = {
  page: {
    method: 'get',
    path: '/messages',
    input: z.object({ before: z.coerce.number<number>().pipe(seq).optional() }),
    reply: threadPage,
  },
  markRead: { method: 'put', path: '/messages/read', input: z.object({ seq }) },
} as const satisfies Record<string, Endpoint>;

export type OutgoingMessage = z.infer<typeof outgoingMessage>;
export type Message = z.infer<typeof message>;
export type ChatMember = z.infer<typeof chatMember>;
export type ThreadPage = z.infer<typeof threadPage>;
