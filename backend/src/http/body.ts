import { MAX_PAYLOAD_BYTES } from '@unaga/core';
import express, { type RequestHandler } from 'express';
import { Refusal } from './errors';

const MAX_DEPTH = 10;
const MAX_ENTRY_COUNT = 1000;

function isWithinLimits(value: unknown, depth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return true;
  }
  const entries = Object.values(value);
  return (
    depth <= MAX_DEPTH &&
    entries.length <= MAX_ENTRY_COUNT &&
    entries.every(entry => isWithinLimits(entry, depth + 1))
  );
}

/** Runs before validation, whose cost grows with the number of invalid entries. */
const checkStructure: RequestHandler = (request, _response, next) => {
  if (!isWithinLimits(request.body, 1)) {
    throw new Refusal(400, 'invalid_request', {
      message: `body: Nest at most ${MAX_DEPTH} levels, with at most ${MAX_ENTRY_COUNT} entries in each array or object.`,
    });
  }
  next();
};

export const parseJsonBody = [
  express.json({ limit: MAX_PAYLOAD_BYTES }),
  checkStructure,
];
