import { pick, retry } from 'es-toolkit';
import { testApi } from '../../backend/test/support/api';
import { familyData } from '../src/store/familyData';
import { testPhone } from './support/phone';

const api = testApi();

let phone, child, guardianId;
const onDisk = () => [...phone.storage.entries.values()].join();
const lastDashboard = () =>
  phone.app.store.getState().lastDashboards[guardianId];

beforeEach(async () => {
  const family = await api.family();
  child = family.child;
  phone = testPhone(api.url(), api.now);
  await phone.launch();
  await phone.app.signIn(pick(family.parent, ['accessToken', 'refreshToken']));
  const { store } = phone.app;
  guardianId = store.getState().profiles.openId;
  await store.dispatch(familyData.endpoints.dashboard.initiate());
  await retry(async () => expect(onDisk()).toContain(child.code), {
    retries: 100,
    delay: 20,
  });
});
afterEach(() => phone.app.stop());

it('outlasts a restart, and leaves the device with the guardian', async () => {
  await phone.launch();
  expect(lastDashboard().children).toMatchObject([{ code: child.code }]);

  await phone.app.signOut(guardianId);
  expect(lastDashboard()).toBeUndefined();
  expect(onDisk()).not.toContain(child.code);
});

it('is cleared at the next start if the app was killed while signing out', async () => {
  phone.storage.entries.delete(`v1/profiles/${guardianId}`);
  await phone.launch();
  expect(onDisk()).not.toContain(child.code);
});

it('is dropped when damaged', async () => {
  phone.storage.entries.set(`v1/dashboards/${guardianId}`, '{"children":[{}]}');
  await phone.launch();
  expect(lastDashboard()).toBeUndefined();
});
