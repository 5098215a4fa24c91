import type { Dispatch } from '@reduxjs/toolkit';
import { noop, withTimeout } from 'es-toolkit';
import type { Api } from '../api/api';
import type { Device } from '../device/types';
import {
  openPracticeController,
  type PracticeController,
} from './practiceController';

const OPTIONAL_SYNC_TIMEOUT_MS = 1500;

/** Holds one controller for each child who is signed in on this device. */
export function createPracticeControllers(
  device: Pick<Device, 'storage' | 'clock'>,
  api: Api,
  dispatch: Dispatch,
  onPinHash: (childId: string, devicePinHash: string) => Promise<void>,
) {
  const controllers = new Map<string, PracticeController>();

  return {
    get: (childId: string) => controllers.get(childId),
    getSyncTasks: () => [...controllers.values()].map(({ sync }) => sync),

    async open(childId: string) {
      const controller = await openPracticeController(
        childId,
        device,
        api,
        dispatch,
        devicePinHash => onPinHash(childId, devicePinHash),
      );
      controllers.set(childId, controller);
      return controller;
    },

    /** For a sync that a user waits for but that may fail. Never rejects. */
    syncWithTimeout: (childId: string) =>
      withTimeout(
        async () => controllers.get(childId)?.sync.run(),
        OPTIONAL_SYNC_TIMEOUT_MS,
      ).catch(noop),

    close(childId: string, isChildRemoved: boolean) {
      controllers.get(childId)?.close(isChildRemoved);
      controllers.delete(childId);
    },

    stop: () => controllers.forEach(controller => controller.close(false)),
  };
}

export type PracticeControllers = ReturnType<typeof createPracticeControllers>;
