import { accountApi, type Locale } from '@unaga/core';
import { noop } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import { accountData } from '../../../store/accountData';
import { useGuardianProfile, useRuntime } from '../../../store/hooks';
import { memberOf, profiles } from '../../../store/profiles';

/** Copies the server's profile into the store, and uploads a locally selected locale once the server is reachable. */
export function useAccountSync() {
  const { api, store } = useRuntime();
  const { id, locale: activeLocale } = useGuardianProfile();
  const { data, fulfilledTimeStamp, refetch } = accountData.useProfileQuery();
  const uploadedLocale = useRef<Locale>(null);

  useEffect(() => {
    const selectedLocale = store.getState().profiles.held[id]?.locale;
    if (data && selectedLocale) {
      store.dispatch(profiles.actions.refreshed(data));
      // A response that reflects `uploadedLocale` must not overwrite a newer selection.
      if (memberOf(data).locale === uploadedLocale.current) {
        uploadedLocale.current = null;
        store.dispatch(profiles.actions.languageChosen(selectedLocale));
      }
    }
  }, [data, id, store]);

  useEffect(() => {
    const locale = store.getState().profiles.held[id]?.locale;
    if (data && locale && locale !== memberOf(data).locale) {
      uploadedLocale.current = locale;
      api
        .sendAs(id, accountApi.change, { input: { locale } })
        .then(refetch)
        .catch(noop);
    }
  }, [activeLocale, fulfilledTimeStamp, data, id, api, store, refetch]);
}
