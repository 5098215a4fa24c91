import { EventEmitter } from 'node:events';

/** Stands in for the socket and its server. It acknowledges each send, unless `answer` is set to do otherwise. */
export class MemorySocket extends EventEmitter {
  connected = true;
  tries = [];

  acknowledge = ({ id, body }) => {
    const message = { id, body, seq: this.tries.length, status: 'sent' };
    this.emit('message:ack', { id });
    this.emit('message:new', message);
    return { message };
  };

  /** Returns nothing for a send that is never answered. */
  answer = this.acknowledge;

  setConnected(connected: boolean) {
    this.connected = connected;
    this.emit(connected ? 'connect' : 'disconnect');
  }

  timeout = (ms: number) => ({
    emitWithAck: (_event, outgoing) =>
      new Promise((resolve, reject) => {
        this.tries.push(outgoing);
        const outcome = this.answer(outgoing);
        if (outcome) {
          resolve(outcome);
        } else {
          setTimeout(reject, ms);
          this.once('disconnect', reject);
        }
      }),
  });
}
