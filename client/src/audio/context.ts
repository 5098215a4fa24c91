import { requiredContext } from '../lib/requiredContext';
import type { Audio } from './audio';

export const [AudioContext, useAudio] = requiredContext<Audio>('Audio');
