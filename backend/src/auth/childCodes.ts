import { retry } from 'es-toolkit';
import { isDuplicateCodeError } from '../db/children';
import { randomCode } from './secrets';

/** Calls `save` again with another random code while a child already has the one generated. */
export const saveUnusedCode = <Result>(
  save: (code: string) => Promise<Result>,
) =>
  retry(() => save(randomCode()), {
    retries: 8,
    shouldRetry: isDuplicateCodeError,
  });
