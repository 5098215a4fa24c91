import { remindersApi, type Reply } from '@unaga/core';
import { familyData } from './familyData';

export const reminderData = familyData.injectEndpoints({
  endpoints: build => ({
    reminderStatus: build.query<Reply<typeof remindersApi.status>, string>({
      query: id => [remindersApi.status, { id }],
      providesTags: ['children'],
    }),
  }),
});
