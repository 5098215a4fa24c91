import { pinLock, type authApi, type Received } from '@unaga/core';
import { alertAboutChild } from '../db/alerts';
import { lockChildByCode, savePinMisses } from '../db/children';
import { inTransaction, type Db } from '../db/pool';
import { insertSignIn } from '../db/signIns';
import { Refusal } from '../http/errors';
import type { Context } from '../http/route';
import { secretMatches } from './secrets';
import type { Member } from './tokens';

export async function openSignIn(
  db: Db,
  { tokens, now }: Context,
  member: Member,
  deviceName?: string,
) {
  const signInId = await insertSignIn(db, member, deviceName ?? null, now());
  if (member.kind === 'child') {
    await alertAboutChild(db, 'new_device', member.id, deviceName, now());
  }
  return tokens.issue({ ...member, signInId, generation: 0 });
}

export async function signInChild(
  { code, pin, deviceName }: Received<typeof authApi.signInChild>,
  context: Context,
) {
  const locked = (lockedUntil: string) =>
    new Refusal(
      423,
      'locked',
      { lockedUntil },
      Date.parse(lockedUntil) - context.now().getTime(),
    );

  let alertedFamilyId: string | undefined;
  // The row lock puts guesses that arrive together in line. A refusal is returned, not thrown, so that its miss is committed.
  const outcome = await inTransaction(context.pool, async db => {
    const child = await lockChildByCode(db, code);
    if (child?.lockedUntil && pinLock.isLocked(child, context.now())) {
      return locked(child.lockedUntil);
    }
    const matches = await secretMatches(child?.pinHash, pin);
    if (!child) {
      return new Refusal(401, 'wrong_code_or_pin');
    }

    const misses = matches
      ? pinLock.noMisses
      : pinLock.afterMiss(child, context.now());
    await savePinMisses(db, child.id, misses);
    if (!matches && !misses.lockedUntil) {
      return new Refusal(401, 'wrong_code_or_pin');
    }

    alertedFamilyId = child.familyId;
    if (misses.lockedUntil) {
      await alertAboutChild(
        db,
        'pin_lock',
        child.id,
        deviceName,
        context.now(),
      );
      return locked(misses.lockedUntil);
    }
    return openSignIn(db, context, { kind: 'child', id: child.id }, deviceName);
  });

  if (alertedFamilyId) {
    context.live.tellGuardians(alertedFamilyId, 'family');
    context.live.tellGuardians(alertedFamilyId, 'children');
  }
  if (outcome instanceof Refusal) {
    throw outcome;
  }
  return outcome;
}
