import { practiceApi } from '@unaga/core';
import { theChild } from '../auth/access';
import { inTransaction } from '../db/pool';
import { route } from '../http/route';
import { takeUpload } from '../practice/upload';

export const practiceRoutes = [
  route(practiceApi.sync, theChild, ({ input, caller }, { pool, now }) =>
    inTransaction(pool, db => takeUpload(db, caller.childId, input, now())),
  ),
];
