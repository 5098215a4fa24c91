import { useReportsInfiniteQuery } from '../../../store/progress';

export function useReports(childId: string) {
  const query = useReportsInfiniteQuery(childId);
  return { query, reports: query.data?.pages.flatMap(page => page.reports) };
}
