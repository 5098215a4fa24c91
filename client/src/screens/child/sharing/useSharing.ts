import { useEffect, useState } from 'react';
import {
  useAppSelector,
  useChildProfile,
  useRuntime,
} from '../../../store/hooks';
import {
  isSwitchedOn,
  reportsHere,
  selectSharing,
  type ChildSharing,
} from '../../../store/sharing';

type Press = 'switchingOn' | 'switchingOff' | 'failed' | null;

function statusOf(state: ChildSharing, press: Press) {
  if (reportsHere(state)) {
    return state.trouble ?? (state.onMap ? 'on' : 'searching');
  }
  if (press === 'switchingOn') {
    return 'searching';
  }
  if (isSwitchedOn(state)) {
    return 'elsewhere';
  }
  if (state.offOwed && press !== 'switchingOff') {
    return 'offOwed';
  }
  if (state.access === 'refused') {
    return 'refused';
  }
  return press === 'failed' ? 'offline' : 'off';
}

export type SharingStatus = ReturnType<typeof statusOf>;

/** The open child's switch, and what there is to say about it. */
export function useSharing() {
  const { id } = useChildProfile();
  const { sharing } = useRuntime();
  const state = useAppSelector(all => selectSharing(all, id));
  const [press, setPress] = useState<Press>(null);
  const on = isSwitchedOn(state) || press === 'switchingOn';

  // A guardian may have joined since the names were last read.
  useEffect(() => sharing.refresh(), [sharing]);

  async function flip() {
    const own = on ? 'switchingOff' : 'switchingOn';
    const settle = (next: Press) => () =>
      setPress(latest => (latest === own ? next : latest));
    setPress(own);
    await (on ? sharing.switchOff(id) : sharing.switchOn(id)).then(
      settle(null),
      settle('failed'),
    );
  }

  return {
    on,
    status: statusOf(state, press),
    viewers: state.viewers,
    onlyInFront: reportsHere(state) && state.access === 'inFront',
    flip,
    askForAlways: sharing.askForAlways,
  } as const;
}
