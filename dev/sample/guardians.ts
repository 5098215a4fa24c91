import { accountApi, authApi, devicesApi, guardiansApi } from '@unaga/core';
import { createHttp } from '../../client/src/api/http';
import type { Backend } from '../server/backend';
import { codeFrom } from '../server/inbox';
import { sampleGuardian, sampleParent } from './logins';

/** Confirms the owner's address and adds a second guardian, using the codes in `inbox`. */
export async function addSampleGuardians(
  { url, inbox }: Backend,
  ownerToken: string,
) {
  const send = createHttp(url);
  const readCode = (email: string, subject: RegExp) =>
    codeFrom(() => inbox.mails, email, subject);

  await send(
    accountApi.confirmEmail,
    {
      input: {
        email: sampleParent.email,
        code: await readCode(sampleParent.email, /^Confirm/),
      },
    },
    ownerToken,
  );
  for (const email of [sampleGuardian.email, 'granny@example.com']) {
    await send(
      guardiansApi.invite,
      { input: { email, locale: 'en' } },
      ownerToken,
    );
  }
  const { accessToken } = await send(authApi.signUp, {
    input: { ...sampleGuardian, locale: 'en', deviceName: 'Sample phone' },
  });
  const code = await readCode(sampleGuardian.email, /invited/);
  await send(
    guardiansApi.join,
    { input: { code, displayName: 'Dad', disclaimerAccepted: true } },
    accessToken,
  );

  const { alerts } = await send(devicesApi.alerts, {}, ownerToken);
  await send(
    devicesApi.markAlertsSeen,
    { input: { upTo: alerts[0].id } },
    ownerToken,
  );
}
