import { ANSWER, FIELD, type Point } from '@unaga/core';
import type { Token } from '@unaga/core/exercises/tokens';
import {
  whatChanged,
  type WhatChanged,
} from '@unaga/core/exercises/visual-memory/whatChanged';
import { clamp } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pop } from '../../../components/Pop';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { Target } from '../../../player/views/Target';
import { colors, radius, shadows } from '../../../theme';
import { GerInterior } from '../parts/GerInterior';
import { isExplained } from '../parts/outcomes';
import { standInRows } from '../parts/rows';
import { StageBackdrop } from '../parts/StageBackdrop';
import { Cabinet, Curtain, INSIDE, SHELF_THICKNESS } from './Cabinet';
import { tokenName, TokenPicture } from './TokenPicture';

const BUBBLE = { width: 136, height: 60 };

// Raised, so that the things stand on the boards and not across them.
const SHELVES = {
  x: INSIDE.x + 10,
  y: INSIDE.y - SHELF_THICKNESS + 4,
  width: INSIDE.width - 20,
  height: INSIDE.height,
};

const Room = memo(() => (
  <StageBackdrop>
    {({ bounds }) => <GerInterior bounds={bounds} wallY={24} floorY={340} />}
  </StageBackdrop>
));

interface ChangeProps {
  from: Token;
  to: Token;
  /** The top of the thing that changed. */
  over: Point;
  scale: number;
}

function Change({ from, to, over, scale }: ChangeProps) {
  const left = clamp(
    over.x - BUBBLE.width / 2,
    4,
    FIELD.width - BUBBLE.width - 4,
  );
  return (
    <Pop
      style={[
        styles.bubble,
        {
          left: left * scale,
          top: (over.y - BUBBLE.height) * scale,
          width: BUBBLE.width * scale,
          height: BUBBLE.height * scale,
        },
      ]}
    >
      <TokenPicture token={from} size={44 * scale} />
      <Icon name="arrow-right-thick" size={24 * scale} color="right" />
      <TokenPicture token={to} size={44 * scale} />
    </Pop>
  );
}

function Scene({ question, phase, outcome, stage }: SceneProps<WhatChanged>) {
  const { t } = useTranslation();
  const { before, after, changed } = question;
  const scale = fieldScale(stage);
  const { rows, size, centres } = standInRows(before.length, SHELVES);
  const answering = phase === ANSWER;

  return (
    <>
      <Room />
      <Field scale={scale}>
        <Cabinet shelves={rows} scale={scale} />
        {(answering ? after : before).map((token, place) => (
          <Target
            key={place}
            id={place}
            label={tokenName(t, token)}
            style={squareAt(centres[place], size, scale)}
          >
            <View
              style={[
                styles.stand,
                { inset: 4 * scale, borderRadius: 18 * scale },
                answering && styles.key,
              ]}
            >
              <TokenPicture token={token} size={size * 0.76 * scale} />
            </View>
          </Target>
        ))}
        <Curtain open={answering || phase === 'look'} scale={scale} />
        {isExplained(outcome) && (
          <Change
            from={before[changed]}
            to={after[changed]}
            over={{ x: centres[changed].x, y: centres[changed].y - size / 2 }}
            scale={scale}
          />
        )}
      </Field>
    </>
  );
}

export const whatChangedScene = defineScene(whatChanged, { Scene });

const styles = StyleSheet.create({
  stand: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderBottomWidth: 5,
    borderColor: '#F6E8CA',
    backgroundColor: '#F6E8CA',
  },
  key: { borderColor: '#E3C78F', backgroundColor: colors.card },
  bubble: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 3,
    borderColor: colors.right,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
    pointerEvents: 'none',
  },
});
