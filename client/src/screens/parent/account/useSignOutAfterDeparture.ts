import { useGuardianProfile, useRuntime } from '../../../store/hooks';

/**
 * Signs out a guardian who left the family or deleted it or their account. The server has also revoked
 * every child's sign-in, so `catchUp` removes the child profiles on this device immediately.
 */
export function useSignOutAfterDeparture() {
  const { signOut, catchUp } = useRuntime();
  const { id } = useGuardianProfile();

  return async () => {
    await signOut(id);
    catchUp();
  };
}
