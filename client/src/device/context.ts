import { requiredContext } from '../lib/requiredContext';
import type { Device } from './types';

export const [DeviceContext, useDevice] = requiredContext<Device>('Device');
