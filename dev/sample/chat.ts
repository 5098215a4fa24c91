import { randomUUID } from 'node:crypto';
import { insertMessage, saveReadSeq } from '@unaga/backend/db/messages';
import { MINUTE_MS } from '@unaga/core';
import type { Backend } from '../server/backend';

const lines = [
  [1560, 'Mum', 'This chat is just for us. Say hello!'],
  [1555, 'Nomin', '👋'],
  [1551, 'Temuulen', 'Сайн уу! Би өнөөдөр гурван од авсан'],
  [1549, 'Dad', '⭐🎉'],
  [95, 'Mum', 'Who is making buuz with me tonight?'],
  [41, 'Nomin', 'Me! Volleyball ends at five'],
  [40, 'Nomin', 'Shall I buy onions on the way?'],
  [12, 'Temuulen', '🥟'],
] as const;
const READ_BY_ALL = 5;

/** A day of talk, whose last few messages are still unread. */
export async function addSampleChat(pool: Backend['pool'], familyId: string) {
  const { rows: members } = await pool.query(
    `SELECT id, 'guardian' AS kind, display_name AS name FROM guardians WHERE family_id = $1
     UNION ALL SELECT id, 'child', nickname FROM children WHERE family_id = $1`,
    [familyId],
  );
  for (const [minutesAgo, speaker, body] of lines) {
    await insertMessage(
      pool,
      familyId,
      members.find(({ name }) => name === speaker),
      { id: randomUUID(), body },
      new Date(Date.now() - minutesAgo * MINUTE_MS),
    );
  }
  await Promise.all(
    members.map(member => saveReadSeq(pool, member, READ_BY_ALL)),
  );
}
