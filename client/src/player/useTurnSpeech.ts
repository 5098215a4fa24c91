import type { TurnKind } from '@unaga/core';
import { useEffect, useState } from 'react';
import type { SpokenLine } from '../i18n';
import { usePlayer } from './context';
import type { Lines } from './scene';

/** A voice that never reports its end must not hold up play. */
const LONGEST_EXPLANATION_MS = 10_000;

/** Speaks as each kind of turn begins. True while a demonstration is still being explained. */
export function useTurnSpeech(kind: TurnKind, { lesson, prompt }: Lines) {
  const { paused, say, hush } = usePlayer();
  const [speaking, setSpeaking] = useState(false);
  const line = (
    {
      demonstration: lesson,
      try: 'player.say.yourTurn',
      scored: prompt,
    } satisfies Record<TurnKind, SpokenLine>
  )[kind];

  useEffect(() => {
    if (paused) {
      return;
    }
    let current = true;
    const end = () => current && setSpeaking(false);
    const timer = setTimeout(end, LONGEST_EXPLANATION_MS);
    setSpeaking(true);
    void say(line).then(end);
    return () => {
      current = false;
      clearTimeout(timer);
      hush();
    };
  }, [line, paused, say, hush]);

  return speaking && kind === 'demonstration';
}
