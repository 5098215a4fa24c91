import { progressApi, type ChildCard, type Reply } from '@unaga/core';
import { familyData } from '../../../store/familyData';

const { useLatestReportsQuery } = familyData.injectEndpoints({
  endpoints: build => ({
    latestReports: build.query<
      Reply<typeof progressApi.reports>,
      { id: string; cacheKey: string }
    >({
      query: ({ id }) => [progressApi.reports, { id, input: {} }],
      providesTags: reply => (reply ? [] : ['children']),
    }),
  }),
});

/** Fetches again when this child syncs or their date changes, and not on every change in the family unless it failed. */
export function useLatestReport({ id, syncedAt, today }: ChildCard) {
  const { data } = useLatestReportsQuery({
    id,
    cacheKey: `${today.date} ${syncedAt}`,
  });
  return data?.reports[0];
}
