import type { Endpoint } from '@unaga/core';
import { useCallback } from 'react';
import type { CallParts } from '../../../api/http';
import { familyData } from '../../../store/familyData';
import { useGuardianProfile, useRuntime } from '../../../store/hooks';

/** Sends a request as the active guardian and invalidates the `family` queries. It invalidates after an error too, since stale data may have caused it. */
export function useAccountMutation() {
  const { api, store } = useRuntime();
  const { id } = useGuardianProfile();

  return useCallback(
    <Api extends Endpoint>(endpoint: Api, parts?: CallParts<Api>) =>
      api
        .sendAs(id, endpoint, parts)
        .finally(() =>
          store.dispatch(familyData.util.invalidateTags(['family'])),
        ),
    [api, store, id],
  );
}
