import type { Guardian } from '@unaga/core';
import { childExists } from '../db/children';
import { findGuardian } from '../db/guardians';
import type { Db } from '../db/pool';
import { findCaller } from '../db/signIns';
import { getClientNetwork } from '../http/clientNetwork';
import { idIn, Refusal } from '../http/errors';
import type { Access } from '../http/route';
import type { Claims } from './tokens';

export interface Caller extends Claims {
  familyId: string | null;
  /** Of the caller's family. */
  childIds: string[];
  /** The family's child codes when access was checked. */
  childCodes: string[];
}

interface InFamily extends Caller {
  familyId: string;
}

interface WithChild extends InFamily {
  childId: string;
}

/** Why a genuine token no longer works. Only `child_removed` makes a device wipe the profile. */
export async function lapsed(db: Db, { kind, id }: Claims) {
  const removed = kind === 'child' && !(await childExists(db, id));
  return new Refusal(401, removed ? 'child_removed' : 'signed_out');
}

function allow<Who>(who: Who, allowed: boolean) {
  if (!allowed) {
    throw new Refusal(403, 'not_allowed');
  }
  return who;
}

export const anyone: Access<{ network: string }> = async (
  request,
  { proxyHops },
) => ({ network: getClientNetwork(request, proxyHops) });

export async function callerOf(db: Db, claims: Claims): Promise<Caller> {
  const found = await findCaller(db, claims.signInId);
  if (!found) {
    throw await lapsed(db, claims);
  }
  return { ...claims, ...found };
}

/**
 * Call before returning `children`. A revocation that commits after the access check also
 * replaces their codes, and the revoked caller must not receive the new ones.
 */
export async function checkCodeAccess(
  db: Db,
  caller: Caller,
  children: { code: string }[],
) {
  if (children.some(({ code }) => !caller.childCodes.includes(code))) {
    await callerOf(db, caller);
  }
}

export const signedIn: Access<Caller> = async (
  request,
  { tokens, limits, pool },
) => {
  const claims = tokens.read(
    request.get('Authorization')?.replace(/^Bearer +/i, '') ?? '',
    'access',
  );
  await limits.requestsBySignIn.count(claims.signInId);
  return callerOf(pool, claims);
};

export const guardian: Access<Caller> = async (request, context) => {
  const caller = await signedIn(request, context);
  return allow(caller, caller.kind === 'guardian');
};

export function inFamily({ familyId, ...caller }: Caller): InFamily {
  if (!familyId) {
    throw new Refusal(409, 'family_missing');
  }
  return { ...caller, familyId };
}

export const familyMember: Access<InFamily> = async (request, context) =>
  inFamily(await signedIn(request, context));
export const familyGuardian: Access<InFamily> = async (request, context) =>
  inFamily(await guardian(request, context));

export const requireOwner = (who?: Pick<Guardian, 'role'>) =>
  allow(who, who?.role === 'owner');

export const owner: Access<InFamily> = async (request, context) => {
  const caller = await familyGuardian(request, context);
  requireOwner(await findGuardian(context.pool, caller.id));
  return caller;
};

/** For paths that name a child. Another family's child looks like no child at all. */
const aboutChild =
  (mayAct: (caller: Caller, childId: string) => boolean): Access<WithChild> =>
  async (request, context) => {
    const caller = await signedIn(request, context);
    const childId = idIn(request);
    if (!caller.familyId || !caller.childIds.includes(childId)) {
      throw new Refusal(404, 'not_found');
    }
    return allow(
      { ...caller, familyId: caller.familyId, childId },
      mayAct(caller, childId),
    );
  };

export const guardianOfChild = aboutChild(caller => caller.kind === 'guardian');
export const theChild = aboutChild((caller, childId) => caller.id === childId);
export const theChildOrGuardian = aboutChild(
  (caller, childId) => caller.kind === 'guardian' || caller.id === childId,
);
