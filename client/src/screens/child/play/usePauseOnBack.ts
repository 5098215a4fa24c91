import { useNavigation, usePreventRemove } from '@react-navigation/native';

/** While a game is on, Android's back button pauses it. Pressed again, it leaves. */
export function usePauseOnBack(playing: boolean, pause: () => void) {
  const navigation = useNavigation();
  usePreventRemove(playing, ({ data: { action } }) =>
    action.type === 'GO_BACK' ? pause() : navigation.dispatch(action),
  );
}
