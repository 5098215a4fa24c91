import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

/** As many as a phone without a JIT runs unnoticed. No count could protect four digits: the secret store does that. */
const ROUNDS = 500;

/** The `salt:hash` against which a device checks a PIN with no server. */
export const devicePinHash = (pin: string, salt: string) =>
  `${salt}:${bytesToHex(pbkdf2(sha256, pin, salt, { c: ROUNDS }))}`;

export const matchesDevicePin = (pinHash: string, pin: string) =>
  devicePinHash(pin, pinHash.split(':')[0]) === pinHash;
