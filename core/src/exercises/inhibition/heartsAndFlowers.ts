import { range } from 'es-toolkit';
import { z } from 'zod';
import type { Random } from '../../random';
import { answerPhase, pickOne } from '../answers';
import { defineStream } from '../define';
import { levelTable } from '../levelTable';
import { itemsInRuns, randomRuns, windowFor } from '../streams';

export const banks = ['left', 'right'] as const;
/** Easiest first. In `blocks`, all the hearts come before all the flowers. */
export const mixes = ['hearts', 'blocks', 'flowers', 'mixed'] as const;

export type Bank = (typeof banks)[number];
export type Token = 'heart' | 'flower';
type Mix = (typeof mixes)[number];

export interface HeartOrFlower {
  token: Token;
  bank: Bank;
  /** The rules to keep in mind at this point of the stream. */
  rules: Token[];
  /** The rules are new, and are held up before the token comes. */
  announced: boolean;
  waitMs: number;
  windowMs: number | null;
}

const settings = z.object({
  mix: z.enum(mixes),
  turns: z.int(),
  windowMs: z.int().nullable(),
});

const LESSON_TURNS = 4;
const ANNOUNCEMENT_MS = 1600;
const tokens: Token[] = ['heart', 'flower'];

const times = (count: number, token: Token) => range(count).map(() => token);

function tokensFor(mix: Mix, turns: number, random: Random) {
  if (mix === 'hearts' || mix === 'flowers') {
    return times(turns, mix === 'hearts' ? 'heart' : 'flower');
  }
  if (mix === 'blocks') {
    return tokens.flatMap(token => times(turns / 2, token));
  }
  // Runs of two on average make a switch as likely as a repeat.
  const runs = random
    .shuffle(tokens)
    .map(token =>
      randomRuns(turns / 2, turns / 4, random).map(run => times(run, token)),
    );
  return runs[0].flatMap((run, place) => [...run, ...runs[1][place]]);
}

/** Each token comes as often on one bank as on the other. */
function banksFor(stream: Token[], random: Random) {
  const deckOf = (token: Token) =>
    random.shuffle(
      stream.filter(one => one === token).map((_, turn) => banks[turn % 2]),
    );
  const decks = { heart: deckOf('heart'), flower: deckOf('flower') };
  return stream.flatMap(token => decks[token].splice(0, 1));
}

export const bankToTap = ({ token, bank }: HeartOrFlower): Bank =>
  (token === 'heart') === (bank === 'left') ? 'left' : 'right';

export const heartsAndFlowers = defineStream<
  HeartOrFlower,
  z.infer<typeof settings>
>({
  id: 'hearts_and_flowers',
  skillKey: 'inhibition',
  minAge: 4,
  view: 'stream',
  feedbackMs: 450,
  settings,
  levels: levelTable(
    ['mix', 'turns', 'windowMs'],
    [
      ['hearts', 8, null],
      ['blocks', 8, null],
      ['flowers', 8, null],
      ['flowers', 8, 3500],
      ['flowers', 12, 2500],
      ['mixed', 8, 3200],
      ['mixed', 12, 2400],
      ['mixed', 12, 1800],
      ['mixed', 12, 1550],
      ['mixed', 16, 1350],
      ['mixed', 16, 1200],
      ['mixed', 16, 1100],
      ['mixed', 16, 1020],
      ['mixed', 16, 950],
      ['mixed', 16, 890],
      ['mixed', 16, 840],
      ['mixed', 16, 800],
      ['mixed', 16, 760],
      ['mixed', 16, 730],
      ['mixed', 16, 700],
    ],
  ),
  deal({ mix, turns, windowMs }, random, purpose) {
    const length = purpose === 'lesson' ? LESSON_TURNS : turns;
    const stream = tokensFor(mix, length, random);
    const questions = banksFor(stream, random).map((bank, turn) => {
      const token = stream[turn];
      const announced =
        turn === 0 || (mix === 'blocks' && token !== stream[turn - 1]);
      return {
        token,
        bank,
        rules: mix === 'mixed' ? tokens : [token],
        announced,
        waitMs: random.int(300, 500) + (announced ? ANNOUNCEMENT_MS : 0),
        windowMs: windowFor(purpose, windowMs),
      };
    });
    return { questions, items: itemsInRuns(length, 2) };
  },
  phases: ({ waitMs, windowMs }) => [
    { name: 'wait', ms: waitMs },
    answerPhase(windowMs),
  ],
  ...pickOne(() => banks, bankToTap),
});
