import { useAppDispatch, useChildProfile } from '../../../store/hooks';
import { profiles } from '../../../store/profiles';

export function useSoundChoice() {
  const { muted } = useChildProfile();
  const dispatch = useAppDispatch();
  return {
    muted,
    onMute: (mute: boolean) => dispatch(profiles.actions.muteSet(mute)),
  };
}
