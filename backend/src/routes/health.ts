import { z } from 'zod';
import { anyone } from '../auth/access';
import { createUnavailableRefusal } from '../http/errors';
import { route } from '../http/route';

export const healthRoutes = [
  route(
    { method: 'get', path: '/health', reply: z.object({ status: z.string() }) },
    anyone,
    async (_, { pool }) => {
      await pool.query('SELECT 1').catch(() => {
        throw createUnavailableRefusal();
      });
      return { status: 'ok' };
    },
  ),
];
