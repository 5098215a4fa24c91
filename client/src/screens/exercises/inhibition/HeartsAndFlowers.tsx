import { ANSWER } from '@unaga/core';
import {
  banks,
  bankToTap,
  heartsAndFlowers,
  type HeartOrFlower,
  type Token,
} from '@unaga/core/exercises/inhibition/heartsAndFlowers';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { FieldPanel } from '../../../player/views/FieldPanel';
import { useFlourish } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { colors, radius, space } from '../../../theme';
import { DottedTrail } from '../parts/DottedTrail';
import { MeadowGround } from '../parts/Meadow';
import { isExplained } from '../parts/outcomes';
import { StageBackdrop } from '../parts/StageBackdrop';

const TOKEN_Y = 146;
const TOKEN_SIZE = 104;
const STUMP_Y = 316;
const STUMP_SIZE = 132;
const LANDED_Y = 274;
const bankX = { left: 68, right: 236 };
const pictures = { heart: 'red-heart', flower: 'sunflower' } as const;

const River = memo(() => (
  <StageBackdrop>
    {({ bounds, palette }) => (
      <>
        <MeadowGround bounds={bounds} palette={palette} />
        <Path
          d={`M150 ${bounds.top + 11}Q128 51 140 101t-4 150Q122 330 132 ${bounds.bottom}h44Q158 330 172 251t0-150Q160 40 154 ${bounds.top + 11}z`}
          fill={palette.water}
          stroke="#EFE3C0"
          strokeLinejoin="round"
          strokeWidth={6}
        />
        <Path
          d="M150 124q4-4 8 0t8 0M150 170q4-4 8 0t8 0M141 290q4-4 8 0t8 0M140 356q4-4 8 0t8 0"
          fill="none"
          stroke={colors.card}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Path d="M122 216q36-16 72 0v26q-36-16-72 0z" fill="#DDB07C" />
        <Path
          d="M120 216q38-17 76 0M120 242q38-17 76 0M136 211v25M151 208v25M166 208v25M181 211v25"
          fill="none"
          stroke="#A06A3B"
          strokeWidth={3}
          strokeLinecap="round"
        />
      </>
    )}
  </StageBackdrop>
));

const Stump = memo(({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100">
    <Ellipse cx={50} cy={80} rx={46} ry={14} fill={colors.track} />
    <Path
      d="M12 40h76v24q0 10 6 16-10 3-17-1-8 9-19 7l-8 5-7-5q-12 1-20-7-7 4-17 1 6-6 6-16z"
      fill="#A06A3B"
    />
    <Path
      d="M26 62v10M44 68v11M62 68v8M77 60v10"
      stroke="#80522B"
      strokeWidth={3}
      strokeLinecap="round"
    />
    <Ellipse cx={50} cy={40} rx={38} ry={23} fill="#F6DDAE" />
    <Path
      d="M24 40a26 14 0 1 0 52 0a26 14 0 1 0-52 0M38 40a12 6 0 1 0 24 0a12 6 0 1 0-24 0"
      fill="none"
      stroke="#DDB878"
      strokeWidth={2.5}
    />
  </Svg>
));

const arrows = {
  heart: 'M24 39v14m-5-5 5 6 5-6M70 39v14m-5-5 5 6 5-6',
  flower: 'M37 32l28 22m-8 0h8l-2-8M57 32L29 54m8 0h-8l2-8',
};

/** The scene in small: where this token goes. */
const RuleCard = memo(({ token, scale }: { token: Token; scale: number }) => (
  <View>
    <Svg width={94 * scale} height={76 * scale} viewBox="0 0 94 76">
      <Rect width={94} height={76} rx={16} fill={colors.card} />
      <Path d="M43 0q-4 19 0 38t0 38h8q4-19 0-38t0-38z" fill={colors.sky} />
      <Path
        d="M17 65h14M63 65h14"
        stroke="#C58F5B"
        strokeWidth={11}
        strokeLinecap="round"
      />
      <Path
        d={arrows[token]}
        fill="none"
        stroke={colors.text}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
    {[23, 71].map(x => (
      <View key={x} style={squareAt({ x, y: 21 }, 30, scale)}>
        <Picture name={pictures[token]} size={30 * scale} />
      </View>
    ))}
  </View>
));

function Scene({ question, phase, outcome, stage }: SceneProps<HeartOrFlower>) {
  const { t } = useTranslation();
  const { token, bank, rules, announced } = question;
  const scale = fieldScale(stage);
  const goal = bankToTap(question);
  const explained = isExplained(outcome);

  const sent = useFlourish(explained, 280);
  const across = bankX[goal] - bankX[bank];
  const flying = useAnimatedStyle(() => ({
    transform: [
      { translateX: across * scale * sent.value },
      { translateY: (LANDED_Y - TOKEN_Y) * scale * sent.value },
      { scale: 1 - 0.3 * sent.value },
    ],
  }));

  const heldUp = useFlourish(announced && phase !== ANSWER, 250);
  const growth = 0.9 / rules.length;
  const announcing = useAnimatedStyle(() => ({
    transform: [
      { translateY: 76 * scale * heldUp.value },
      { scale: 1 + growth * heldUp.value },
    ],
  }));

  const start = squareAt({ x: bankX[bank], y: TOKEN_Y }, TOKEN_SIZE, scale);
  const picture = <Picture name={pictures[token]} size={TOKEN_SIZE * scale} />;

  return (
    <>
      <River />
      <Field scale={scale}>
        <Animated.View style={[styles.rules, announcing]}>
          {rules.map(rule => (
            <RuleCard key={rule} token={rule} scale={scale} />
          ))}
        </Animated.View>
        {explained && (
          <>
            <View style={[start, styles.trace]}>{picture}</View>
            <FieldPanel scale={scale}>
              <DottedTrail
                points={[
                  { x: bankX[bank], y: TOKEN_Y },
                  { x: bankX[goal], y: LANDED_Y },
                ]}
                color={colors.right}
                dotSize={7}
              />
            </FieldPanel>
          </>
        )}
        {banks.map(side => (
          <Target
            key={side}
            id={side}
            label={t(`exercises.hearts_and_flowers.stump.${side}`)}
            ring={outcome === 'wrong' ? radius.card : null}
            style={squareAt({ x: bankX[side], y: STUMP_Y }, STUMP_SIZE, scale)}
          >
            <Stump size={STUMP_SIZE * scale} />
          </Target>
        ))}
        {phase === ANSWER && (
          <Animated.View
            accessible
            role="img"
            aria-label={t(`exercises.hearts_and_flowers.${token}.${bank}`)}
            style={[start, styles.token, flying]}
          >
            {picture}
          </Animated.View>
        )}
      </Field>
    </>
  );
}

export const heartsAndFlowersScene = defineScene(heartsAndFlowers, {
  Scene,
  lines({ mix }) {
    const say = 'exercises.hearts_and_flowers.say';
    if (mix === 'blocks') {
      return undefined;
    }
    return {
      prompt: mix === 'mixed' ? `${say}.prompt` : `${say}.${mix}Prompt`,
      lesson: `${say}.${mix}Lesson`,
    };
  },
});

const styles = StyleSheet.create({
  rules: {
    position: 'absolute',
    top: space.gap,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.small,
  },
  trace: { opacity: 0.3 },
  token: { zIndex: 2, pointerEvents: 'none' },
});
