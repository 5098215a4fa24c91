import { useDispatch, useSelector } from 'react-redux';
import { requiredContext } from '../lib/requiredContext';
import type { Runtime } from '../runtime';
import type { HeldProfile } from './profiles';
import type { State, Store } from './store';

export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();
export const useAppSelector = useSelector.withTypes<State>();

export const [RuntimeContext, useRuntime] = requiredContext<Runtime>('Runtime');
export const [ChildContext, useChildProfile] = requiredContext<
  HeldProfile & { kind: 'child' }
>('A child');
export const [GuardianContext, useGuardianProfile] = requiredContext<
  HeldProfile & { kind: 'guardian' }
>('A guardian');
