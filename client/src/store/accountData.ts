import {
  authApi,
  devicesApi,
  guardiansApi,
  type Profile,
  type Reply,
} from '@unaga/core';
import { familyData } from './familyData';

export const accountData = familyData.injectEndpoints({
  endpoints: build => ({
    profile: build.query<Profile, void>({
      query: () => [authApi.profile],
      providesTags: ['family'],
    }),
    guardians: build.query<Reply<typeof guardiansApi.list>, void>({
      query: () => [guardiansApi.list],
      providesTags: ['family'],
    }),
    devices: build.query<Reply<typeof devicesApi.list>, void>({
      query: () => [devicesApi.list],
      providesTags: ['family', 'children'],
    }),
    alerts: build.query<Reply<typeof devicesApi.alerts>, void>({
      query: () => [devicesApi.alerts],
      providesTags: ['family', 'children'],
    }),
  }),
});
