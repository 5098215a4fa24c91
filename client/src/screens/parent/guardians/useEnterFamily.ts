import {
  authApi,
  type familiesApi,
  type guardiansApi,
  type Sent,
} from '@unaga/core';
import { detailOf } from '../../../api/ApiError';
import { useGuardianProfile, useRuntime } from '../../../store/hooks';
import { profiles } from '../../../store/profiles';

type MembershipEndpoint = typeof familiesApi.create | typeof guardiansApi.join;

/** Creates or joins a family, and resolves once the stored profile includes it. */
export function useEnterFamily<Api extends MembershipEndpoint>(endpoint: Api) {
  const { api, store } = useRuntime();
  const { id } = useGuardianProfile();

  return async (input: Sent<Api>) => {
    await api.sendAs(id, endpoint, { input }).catch(error => {
      // `family_exists` means that an earlier request succeeded but its response was lost.
      if (detailOf(error).code !== 'family_exists') {
        throw error;
      }
    });
    store.dispatch(
      profiles.actions.refreshed(await api.sendAs(id, authApi.profile)),
    );
  };
}
