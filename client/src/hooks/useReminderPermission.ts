import { useEffect } from 'react';
import { useAppSelector, useRuntime } from '../store/hooks';

/** Asks for notifications once this device has a reminder to ring for the child. For screens that interrupt no game. */
export function useReminderPermission(childId: string) {
  const { reminders } = useRuntime();
  const ringsHere = useAppSelector(({ profiles }) => {
    const held = profiles.held[childId];
    return held?.kind === 'child' && held.child.reminderTime !== null;
  });

  useEffect(() => {
    if (ringsHere) {
      reminders.askPermission();
    }
  }, [reminders, ringsHere]);
}
