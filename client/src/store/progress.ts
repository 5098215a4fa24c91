import {
  progressApi,
  type ChartPeriod,
  type Day,
  type Reply,
} from '@unaga/core';
import { familyData } from './familyData';

export const {
  useLevelsQuery,
  useCalendarQuery,
  usePlanQuery,
  useReportsInfiniteQuery,
} = familyData.injectEndpoints({
  endpoints: build => ({
    levels: build.query<
      Reply<typeof progressApi.levels>,
      { id: string; period: ChartPeriod }
    >({
      query: ({ id, ...input }) => [progressApi.levels, { id, input }],
      providesTags: ['children'],
    }),
    calendar: build.query<
      Reply<typeof progressApi.calendar>,
      { id: string; month: Day }
    >({
      query: ({ id, ...input }) => [progressApi.calendar, { id, input }],
      providesTags: ['children'],
    }),
    plan: build.query<Reply<typeof progressApi.plan>, string>({
      query: id => [progressApi.plan, { id }],
      providesTags: ['children'],
    }),
    reports: build.infiniteQuery<
      Reply<typeof progressApi.reports>,
      string,
      { before?: Day }
    >({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ next }) => (next ? { before: next } : undefined),
      },
      query: ({ queryArg: id, pageParam: input }) => [
        progressApi.reports,
        { id, input },
      ],
      providesTags: ['children'],
    }),
  }),
});
