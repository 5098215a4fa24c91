import type { ErrorDetail } from './errors';

/** What a device can be told to read again. The news itself carries no data. */
export const liveTopics = ['children', 'family', 'location'] as const;

export type LiveTopic = (typeof liveTopics)[number];

export interface ServerEvents {
  changed(news: { topic: LiveTopic }): void;
}

export interface DeviceEvents {}

/** What `connect_error` carries when the server turns a socket away. */
export type ConnectRefusal = Error & { data?: ErrorDetail };
