import { devicesApi } from '@unaga/core';
import { familyGuardian, guardian } from '../auth/access';
import { listAlerts, markAlertsSeen } from '../db/alerts';
import { deleteDevice, listDevices } from '../db/devices';
import { found, idIn } from '../http/errors';
import { route } from '../http/route';

export const deviceRoutes = [
  route(devicesApi.list, guardian, async ({ caller }, { pool }) => ({
    devices: await listDevices(pool, caller),
  })),

  route(devicesApi.signOut, guardian, async ({ caller, request }, { pool }) => {
    found(await deleteDevice(pool, caller, idIn(request)));
  }),

  route(devicesApi.alerts, familyGuardian, async ({ caller }, { pool }) => ({
    alerts: await listAlerts(pool, caller.familyId, caller.id),
  })),

  route(
    devicesApi.markAlertsSeen,
    familyGuardian,
    async ({ input, caller }, { pool }) => {
      await markAlertsSeen(pool, caller.id, input.upTo);
    },
  ),
];
