import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import {
  familiesApi,
  liveTopics,
  type Endpoint,
  type ErrorDetail,
  type Reply,
} from '@unaga/core';
import type { Api } from '../api/api';
import { detailOf } from '../api/ApiError';
import type { CallParts } from '../api/http';
import { selectOpenProfile } from './profiles';

const asOpenProfile: BaseQueryFn<
  [Endpoint, CallParts<Required<Endpoint>>?],
  unknown,
  ErrorDetail
> = async ([endpoint, parts], { extra, getState }) => {
  const profile = selectOpenProfile(
    getState() as Parameters<typeof selectOpenProfile>[0],
  );
  try {
    return {
      data: await (extra as Api).sendAs(
        profile?.id ?? '',
        endpoint as Required<Endpoint>,
        parts,
      ),
    };
  } catch (error) {
    return { error: detailOf(error) };
  }
};

/** What the screens read from the server, cached for the open profile. */
export const familyData = createApi({
  reducerPath: 'familyData',
  baseQuery: asOpenProfile,
  tagTypes: liveTopics,
  refetchOnFocus: true,
  endpoints: build => ({
    dashboard: build.query<Reply<typeof familiesApi.dashboard>, void>({
      query: () => [familiesApi.dashboard],
      providesTags: ['children'],
    }),
  }),
});
