import { childrenApi, type ChildChanges } from '@unaga/core';
import { familyData } from '../../store/familyData';
import {
  useAppDispatch,
  useAppSelector,
  useGuardianProfile,
  useRuntime,
} from '../../store/hooks';

/** The family's children, from the device's last copy until the server answers. */
export function useChildren() {
  const { id } = useGuardianProfile();
  const query = familyData.useDashboardQuery();
  const last = useAppSelector(state => state.lastDashboards[id]);
  return { ...query, data: query.data ?? last };
}

/** What a guardian can do to a child. Every screen shows the result. */
export function useChildActions(id: string) {
  const { api } = useRuntime();
  const guardian = useGuardianProfile();
  const dispatch = useAppDispatch();
  // Also after a failure, which may have been only a lost reply.
  const readAgain = () =>
    dispatch(familyData.util.invalidateTags(['children']));

  return {
    change: (input: ChildChanges) =>
      api
        .sendAs(guardian.id, childrenApi.change, { id, input })
        .finally(readAgain),
    regenerateCode: () =>
      api
        .sendAs(guardian.id, childrenApi.regenerateCode, { id })
        .finally(readAgain),
    remove: () =>
      api.sendAs(guardian.id, childrenApi.remove, { id }).finally(readAgain),
  };
}
