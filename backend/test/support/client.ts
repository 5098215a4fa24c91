import { randomInt, randomUUID } from 'node:crypto';
import { addDays, dayAt } from '@unaga/core';
import { codeFrom } from '../../../dev/server/inbox';

export const PASSWORD = 'a long enough password';
export const PIN = '2580';
export const ULAANBAATAR = 480;
export const CITY_SQUARE = { lat: 47.9189, lng: 106.9176, accuracyM: 20 };

/** Only ever the text of a header. */
export const ownNetwork = () => ({
  'X-Forwarded-For': `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`,
});

export const newAddress = () => `${randomUUID()}@example.com`;

export const birthDateAt = (age, now = new Date()) =>
  addDays(dayAt(now.getTime(), ULAANBAATAR), -(age * 365 + 100));

/** Talks to the API over plain HTTP, as any client would. */
export function apiClient(
  baseUrl: () => string,
  now = () => new Date(),
  readMails = () => [],
) {
  async function call(request, { body, token, headers = ownNetwork() } = {}) {
    const [method, path] = request.split(' ');
    const response = await fetch(baseUrl() + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: response.status === 204 ? null : await response.json(),
    };
  }

  async function must(request, parts) {
    const { status, body } = await call(request, parts);
    if (status >= 400) {
      throw new Error(`${request} answered ${status}: ${JSON.stringify(body)}`);
    }
    return body;
  }

  const signedIn = ({ accessToken, refreshToken }) => ({
    accessToken,
    refreshToken,
    call: (request, body) => call(request, { body, token: accessToken }),
    must: (request, body) => must(request, { body, token: accessToken }),
  });

  const signIn = async (email, password = PASSWORD) =>
    signedIn(await must('POST /auth/login', { body: { email, password } }));

  async function signUp(email = newAddress()) {
    return {
      email,
      ...signedIn(
        await must('POST /auth/signup', {
          body: { email, password: PASSWORD, locale: 'en' },
        }),
      ),
    };
  }

  const addChild = (parent, age = 7, details = {}) =>
    parent.must('POST /children', {
      nickname: 'Сүхээ',
      birthDate: birthDateAt(age, now()),
      avatar: 'fox',
      pin: PIN,
      ...details,
    });

  async function family(age = 7, details = {}) {
    const parent = await signUp();
    await parent.must('POST /families', {
      name: 'Our family',
      displayName: 'Mum',
      disclaimerAccepted: true,
    });
    return { parent, child: await addChild(parent, age, details) };
  }

  const mailedCode = (address, subject, nth?) =>
    codeFrom(readMails, address, subject, nth);

  const confirmAddress = async ({ email, must: send }) =>
    send('POST /me/email/confirm', {
      email,
      code: await mailedCode(email, /^Confirm/),
    });

  async function addGuardian(
    parent,
    displayName = 'Dad',
    email = newAddress(),
  ) {
    await parent.must('POST /invitations', { email, locale: 'en' });
    const guardian = await signUp(email);
    await guardian.must('POST /families/join', {
      code: await mailedCode(email, /invited/),
      displayName,
      disclaimerAccepted: true,
    });
    return { ...guardian, id: (await guardian.must('GET /me')).guardian.id };
  }

  async function childDevice(child, deviceId = randomUUID()) {
    const device = signedIn(
      await must('POST /auth/child', { body: { code: child.code, pin: PIN } }),
    );
    const sync = (records, upload = {}) =>
      device.must(`POST /children/${child.id}/sync`, {
        deviceId,
        sentAt: now(),
        utcOffsetMin: ULAANBAATAR,
        records,
        ...upload,
      });
    const share = (report = {}) =>
      device.call(`PUT /children/${child.id}/location`, {
        ...CITY_SQUARE,
        recordedAt: now(),
        ...report,
      });
    return { ...device, deviceId, sync, share };
  }

  return {
    call,
    signedIn,
    signUp,
    signIn,
    mailedCode,
    confirmAddress,
    addGuardian,
    addChild,
    family,
    childDevice,
  };
}
