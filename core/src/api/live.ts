import type { Message, OutgoingMessage } from './chat';
import type { ErrorDetail } from './errors';

/** What a device can be told to read again. The news itself carries no data. */
export const liveTopics = ['children', 'family', 'location'] as const;

export type LiveTopic = (typeof liveTopics)[number];

interface SendRefusal {
  error: ErrorDetail;
  /** Set for a flood: how long until messages are taken again. */
  retryAfterMs?: number;
}

export type SendOutcome = { message: Message } | SendRefusal;

export interface ServerEvents {
  'message:new'(message: Message): void;
  'message:ack'(stored: { id: string }): void;
  'message:refused'(refusal: SendRefusal & { id: string | null }): void;
  'members:changed'(): void;
  changed(news: { topic: LiveTopic }): void;
}

export interface DeviceEvents {
  'message:send'(
    message: OutgoingMessage,
    answer: (outcome: SendOutcome) => void,
  ): void;
}
