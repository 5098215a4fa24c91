import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';

// Android's back button and a page's back arrow dispatch GO_BACK. The iOS edge swipe dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `enabled`, passes a back action to `onBack` instead of closing the screen. Other actions proceed. */
export function useBackInterceptor(
  enabled: boolean,
  onBack: (action: NavigationAction) => void,
) {
  const navigation = useNavigation();

  usePreventRemove(enabled, ({ data: { action } }) =>
    BACK_ACTION_TYPES.includes(action.type)
      ? onBack(action)
      : navigation.dispatch(action),
  );
}
