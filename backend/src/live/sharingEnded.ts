import { rooms, type Live } from './live';

/** Takes a pin off open maps when the sign-in that reported it is deleted, by any path. */
export function relaySharingEnded({ io, listener }: Live) {
  listener.events.on('notification', (channel, payload) => {
    if (channel === 'sharing_ended') {
      const [familyId, childId] = payload.split(' ');
      // Every server hears the database, so each tells only its own sockets.
      io.local
        .to([rooms.guardians(familyId), rooms.child(childId)])
        .emit('changed', { topic: 'location' });
    }
  });
}
