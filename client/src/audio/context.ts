import { requiredContext } from '../components/requiredContext';
import type { Audio } from './audio';

export const [AudioContext, useAudio] = requiredContext<Audio>('Audio');
