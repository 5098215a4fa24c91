import type { Dispatch } from '@reduxjs/toolkit';
import {
  adoptProgress,
  localDay,
  reopened,
  type Change,
  type Moment,
  type Practice,
  type PracticeRecord,
} from '@unaga/core';
import type { Api } from '../api/api';
import type { Device } from '../device/types';
import { practices } from '../store/practices';
import { profiles } from '../store/profiles';
import { openArchive } from './archive';
import { newId } from '../lib/newId';
import { createRetryingTask } from '../lib/retryingTask';
import { uploadAll } from './upload';

export type Rule = (practice: Practice, moment: Moment) => Change;

/** Every change to a child's practice passes through here: to the screen, to the device's storage, then to the server. */
export async function openPracticeController(
  childId: string,
  { storage, clock }: Pick<Device, 'storage' | 'clock'>,
  api: Api,
  dispatch: Dispatch,
  onPinHash: (devicePinHash: string) => Promise<void>,
) {
  const archive = await openArchive(storage, childId);
  let practice = reopened(archive.getState().practice);
  let closed = false;
  let lastOpen: PracticeRecord[] | null = null;
  dispatch(practices.actions.opened({ childId, practice }));

  async function upload() {
    try {
      const { progress, child, devicePinHash, receivedAt, open, isCurrent } =
        await uploadAll(api, clock, childId, archive, lastOpen);
      lastOpen = open;
      dispatch(profiles.actions.refreshed({ kind: 'child', child }));
      dispatch(practices.actions.changed({ childId, uploadFailed: false }));
      if (isCurrent()) {
        // The answers of an unfinished exercise are still unsent.
        if (!practice.session?.tally.total) {
          archive.setPlayedAfter(receivedAt);
        }
        apply(before => adoptProgress(before, progress));
      }
      return devicePinHash;
    } catch (error) {
      dispatch(practices.actions.changed({ childId, uploadFailed: true }));
      throw error;
    }
  }

  const sync = createRetryingTask(async () => {
    const devicePinHash = await upload();
    if (!closed) {
      await onPinHash(devicePinHash);
    }
  });

  function apply(rule: Rule) {
    const now = clock.now();
    const change = rule(practice, {
      now: now.toISOString(),
      today: localDay(now),
      newId,
    });
    if (closed || change.practice === practice) {
      return;
    }
    practice = change.practice;
    dispatch(practices.actions.changed({ childId, practice }));

    archive.save(change);
    if (change.records.length > 0) {
      sync.request();
    }
  }

  return {
    apply,
    sync,
    close(isChildRemoved: boolean) {
      closed = true;
      sync.stop();
      if (isChildRemoved) {
        archive.discardJournal();
      }
    },
  };
}

export type PracticeController = Awaited<
  ReturnType<typeof openPracticeController>
>;
