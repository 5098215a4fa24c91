import { randomUUID } from 'node:crypto';
import { endExercise } from '@unaga/core';
import { noop } from 'es-toolkit';
import { chat } from '../src/store/chat';
import { lastDashboards } from '../src/store/lastDashboards';
import { profiles } from '../src/store/profiles';
import { reportsHere, selectSharing } from '../src/store/sharing';
import { selectSaveFailed } from '../src/store/storageStatus';
import fixture from './fixtures/storage-v1.json';
import { createFixturePhone } from './support/fixturePhone';

const { guardian, child, sibling } = fixture.ids;
const MAX_BACKOFF_MS = 5 * 60_000;

let phone;
const dispatch = action => phone.app.store.dispatch(action);
const waitForSaves = () => new Promise(setImmediate);
const finishExercise = () =>
  phone.app.practiceControllers.get(child).apply(endExercise);
const queueMessage = () =>
  dispatch(chat.actions.queued({ id: randomUUID(), body: 'third' }));

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
  phone = await createFixturePhone();
  await phone.restart();
});
afterEach(() => {
  phone.stop();
  jest.useRealTimers();
});

describe.each([
  {
    kind: 'practice',
    change: finishExercise,
    isApplied: ({ practices }) =>
      practices[child].practice.session.results.length === 1,
  },
  {
    kind: 'a message',
    change: queueMessage,
    isApplied: state => state.chat.own.outbox.at(-1).body === 'third',
  },
  {
    kind: 'a profile',
    change: () => dispatch(profiles.actions.muteSet(false)),
    isApplied: state => !state.profiles.held[child].muted,
  },
  {
    kind: 'a sharing switch',
    change: () => phone.app.sharing.switchOff(child),
    isApplied: state => selectSharing(state, child).offOwed,
  },
  {
    kind: 'a dashboard',
    change: () =>
      dispatch(lastDashboards.actions.kept({ [guardian]: { children: [] } })),
    isApplied: state => state.lastDashboards[guardian].children.length === 0,
  },
])('saving $kind on a full disk', ({ change, isApplied }) => {
  beforeEach(async () => {
    phone.storage.full = true;
    await change();
    await waitForSaves();
  });

  it('keeps the change in memory and reports the failure', () => {
    expect(isApplied(phone.getState())).toBe(true);
    expect(selectSaveFailed(phone.getState())).toBe(true);
  });

  it('is retried once there is space', async () => {
    phone.storage.full = false;
    jest.advanceTimersByTime(MAX_BACKOFF_MS);
    await waitForSaves();
    expect(selectSaveFailed(phone.getState())).toBe(false);

    await phone.restart();
    expect(isApplied(phone.getState())).toBe(true);
  });
});

describe('on a disk that stays full', () => {
  it('keeps an unsaved message through a change of profile', async () => {
    phone.storage.full = true;
    queueMessage();
    dispatch(profiles.actions.opened(sibling));
    dispatch(profiles.actions.opened(child));
    await waitForSaves();

    expect(phone.getState().chat.own.outbox).toHaveLength(3);
  });

  it('does not resume sharing after a restart', async () => {
    phone.storage.full = true;
    await phone.app.sharing.switchOff(child);
    await phone.restart();

    expect(reportsHere(selectSharing(phone.getState(), child))).toBe(false);
  });

  it('does not reopen the guardian who handed the phone over', async () => {
    dispatch(profiles.actions.opened(guardian));
    await waitForSaves();
    phone.storage.full = true;
    dispatch(profiles.actions.opened(child));
    await phone.restart();

    expect(phone.getState().profiles.openId).toBeNull();
  });
});

it.each([0, 1, 2])(
  'queues an attempt once when the app is killed after %d written entries',
  async writtenCount => {
    const { write } = phone.storage;
    let remainingCount = writtenCount;
    phone.storage.write = async entries => {
      for (const [key, text] of Object.entries(entries)) {
        await (remainingCount-- > 0
          ? write({ [key]: text })
          : new Promise(noop));
      }
    };
    finishExercise();
    await waitForSaves();

    phone.storage.write = write;
    await phone.restart();
    finishExercise();
    const { records } = await phone.captureUpload(child);
    expect(
      records.filter(record => record.reactionMsAvg === 1100),
    ).toHaveLength(1);
  },
);
