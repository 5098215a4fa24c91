import { MINUTE_MS, settleDay } from '@unaga/core';
import { addDays, addMinutes, set } from 'date-fns';
import { pick } from 'es-toolkit';
import { apiClient } from '../../../backend/test/support/client';
import { familyData } from '../../src/store/familyData';
import {
  applyRule,
  CHILD_AGE,
  createHistory,
  finishInterruptedExercise,
  play,
  resendFailedMessages,
  sendMessage,
} from './actions';
import { createDevice } from './device';
import { verifyChat, verifyPractice } from './oracle';
import { childDeviceNames, deviceNames } from './schedule';

const DAY_START = { hours: 9, minutes: 0 };
const RECOVERY_STEP_MS = 9000;
const RECOVERY_TIMEOUT_MS = 30 * MINUTE_MS;

async function setTime({ server, proxy }, time) {
  await proxy.releaseDelayed();
  await server.setTime(time);
}

async function advanceTimers({ proxy }, { ms }) {
  jest.advanceTimersByTime(ms);
  await proxy.waitUntilIdle();
}

/** Returns nothing if the network goes idle first, as when the day had no time left to play. */
async function waitForPausedConnection({ server, proxy }) {
  let isIdle = false;
  void proxy.waitUntilIdle().then(() => (isIdle = true));
  while (!isIdle) {
    const [connection] = await server.findPausedConnections();
    if (connection) {
      return connection;
    }
  }
}

async function killServer(world, { action, phase, method }) {
  const { server } = world;
  const device = world.devices[action.device];
  device.fault = null;
  device.app.catchUp();
  await world.proxy.releaseDelayed();
  await world.proxy.waitUntilIdle();

  await server.pauseWrites(phase);
  await runStep(world, action);
  const connection = await waitForPausedConnection(world);
  if (connection) {
    world.onFault(method);
    await (method === 'sigkill'
      ? server.killProcess()
      : server.terminateConnection(connection));
  }
  await server.resumeWrites();
  if (!server.getUrl()) {
    await server.spawnProcess();
  }
}

async function killApp(world, { action, writeCount, reverseWrites }) {
  const device = world.devices[action.device];
  device.reverseWrites = reverseWrites;
  device.killAfterWrites(writeCount);
  await runStep(world, action);
  await world.proxy.waitUntilIdle();
  if (!(await device.waitForSaves())) {
    world.onFault('interruptedWrite');
  }
  device.kill();
  await device.launch();
  await finishInterruptedExercise(device);
}

const stepHandlers = {
  killApp,
  killServer,
  advanceTimers,
  play: ({ history }, step, device) => play(history, device, step),
  sendMessage: ({ history }, _step, device) => sendMessage(history, device),
  foreground: (_world, _step, device) => device.app.catchUp(),
  releaseDelayed: ({ proxy }) => proxy.releaseDelayed(),
  setNetworkFault: (_world, { fault, path }, device) =>
    Object.assign(device, { fault, faultPath: path }),
  jumpClock({ onFault }, { offsetMs }, device) {
    onFault('clockJump');
    Object.assign(device, { clockOffsetMs: offsetMs, hasClockJumped: true });
  },
  skipMinutes: (world, { minutes }) =>
    setTime(world, addMinutes(world.server.getTime(), minutes)),
  skipDays: (world, { days }) =>
    setTime(world, set(addDays(world.server.getTime(), days), DAY_START)),
};

const runStep = (world, step) =>
  stepHandlers[step.type](world, step, world.devices[step.device]);

async function signInFamily({ server, proxy, devices }, clockOffsetsMs) {
  const api = apiClient(server.getUrl, server.getTime);
  const { parent, child } = await api.family(CHILD_AGE);
  const sibling = await api.addChild(parent, CHILD_AGE);
  const childIds = { phone: child.id, tablet: child.id, sibling: sibling.id };

  for (const name of deviceNames) {
    const device = createDevice(name, proxy, server.getTime);
    device.clockOffsetMs = clockOffsetsMs[name];
    await device.launch();
    devices[name] = device;
    await device.app.signIn(
      name === 'parent'
        ? pick(parent, ['accessToken', 'refreshToken'])
        : await parent.must(`POST /children/${childIds[name]}/hand-over`, {}),
    );
    device.memberId = device.getState().profiles.openId;
  }
  await proxy.waitUntilIdle();
}

function hasUnsentData(device) {
  const { chat, practices } = device.getState();
  return (
    chat.offline ||
    chat.loadFailed ||
    chat.own.outbox.length > 0 ||
    practices[device.memberId]?.uploadFailed ||
    device.listKeys().some(key => /\/(queue|outbox)\//.test(key))
  );
}

/** Ends every fault. Apart from a tap on each failed message, the apps must recover on their own timers. */
async function recover(world) {
  const devices = Object.values(world.devices);
  devices.forEach(device => (device.fault = null));
  await world.proxy.releaseDelayed();

  for (
    let elapsedMs = 0;
    elapsedMs < RECOVERY_TIMEOUT_MS && devices.some(hasUnsentData);
    elapsedMs += RECOVERY_STEP_MS
  ) {
    devices.forEach(resendFailedMessages);
    await advanceTimers(world, { ms: RECOVERY_STEP_MS });
  }
  expect(devices.filter(hasUnsentData).map(({ name }) => name)).toEqual([]);
}

/** What Child home does when it appears. */
async function openChildHomes(world) {
  for (const name of childDeviceNames) {
    applyRule(world.devices[name], settleDay);
    await world.devices[name].getPracticeController().sync.run();
  }
  await world.proxy.waitUntilIdle();
}

/** Plays `schedule` with a new family, then checks the server and every device against the recorded history. */
export async function runSchedule({ server, proxy, onFault }, schedule) {
  const startTime = set(new Date(2027, 0, 15), DAY_START);
  const history = createHistory();
  const world = { server, proxy, onFault, startTime, history, devices: {} };
  await server.setTime(startTime);

  try {
    await signInFamily(world, schedule.clockOffsetsMs);
    for (const step of schedule.steps) {
      await runStep(world, step);
      await proxy.waitUntilIdle();
    }
    await recover(world);
    // The first pass uploads each device's open session, and the second brings it to the others.
    await openChildHomes(world);
    await openChildHomes(world);

    const { children } = await world.devices.parent.app.store
      .dispatch(familyData.endpoints.dashboard.initiate())
      .unwrap();
    expect(children).toHaveLength(2);
    for (const card of children) {
      await verifyPractice(world, card);
    }
    await verifyChat(world, children[0].familyId);
    return history;
  } finally {
    Object.values(world.devices).forEach(device => device.kill());
    await proxy.releaseDelayed();
    jest.clearAllTimers();
  }
}
