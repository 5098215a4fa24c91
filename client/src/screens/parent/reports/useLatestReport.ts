import {
  addDays,
  mondayOf,
  progressApi,
  type ChildCard,
  type Day,
  type Reply,
} from '@unaga/core';
import { familyData } from '../../../store/familyData';

/** Only `id` is sent. The other fields are part of the cache key. */
interface QueryArgs extends Pick<ChildCard, 'id' | 'syncedAt'> {
  lastWeekStart: Day;
}

const { useLatestReportsQuery } = familyData.injectEndpoints({
  endpoints: build => ({
    latestReports: build.query<Reply<typeof progressApi.reports>, QueryArgs>({
      query: ({ id }) => [progressApi.reports, { id, input: {} }],
      // Once last week's report exists, only this child's sync can change it.
      providesTags: (reply, _error, { lastWeekStart }) =>
        reply?.reports[0]?.weekStart === lastWeekStart ? [] : ['children'],
    }),
  }),
});

export function useLatestReport({ id, syncedAt, today }: ChildCard) {
  const lastWeekStart = addDays(mondayOf(today.date), -7);
  return useLatestReportsQuery({ id, syncedAt, lastWeekStart }).data
    ?.reports[0];
}
