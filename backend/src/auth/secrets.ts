import { randomInt, randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { devicePinHash, fields } from '@unaga/core';
import { once, range } from 'es-toolkit';

export const hashSecret = (secret: string) => hash(secret);

export const hashPin = async (pin: string) => ({
  pinHash: await hashSecret(pin),
  devicePinHash: devicePinHash(pin, randomUUID()),
});

export type PinHashes = Awaited<ReturnType<typeof hashPin>>;

const decoyHash = once(() => hash(randomUUID()));

/** Takes as long with no hash as with one, so the time does not tell whether an account exists. */
export const secretMatches = async (
  secretHash: string | undefined,
  secret: string,
) => verify(secretHash ?? (await decoyHash()), secret);

export const randomCode = () =>
  range(fields.CODE_LENGTH)
    .map(() => fields.CODE_ALPHABET[randomInt(fields.CODE_ALPHABET.length)])
    .join('');
