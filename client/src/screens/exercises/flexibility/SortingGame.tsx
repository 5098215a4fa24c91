import { ANSWER } from '@unaga/core';
import {
  sortingGame,
  type SortCard,
  type Sorting,
} from '@unaga/core/exercises/flexibility/sortingGame';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Ellipse, Path } from 'react-native-svg';
import { Pop } from '../../../components/Pop';
import { Text } from '../../../components/Text';
import { defineScene, type SceneProps } from '../../../player/scene';
import { Field, fieldScale, squareAt } from '../../../player/views/Field';
import { useFlourish } from '../../../player/views/motion';
import { Target } from '../../../player/views/Target';
import { colors, radius, space } from '../../../theme';
import { figureName } from '../parts/Figure';
import { GerInterior } from '../parts/GerInterior';
import { isExplained } from '../parts/outcomes';
import { StageBackdrop } from '../parts/StageBackdrop';
import { Card, RuleSign, SIGN_BORDER_COLOR } from './SortingCards';

const CARD = { x: 152, y: 168 };
const CARD_SIZE = 124;
const BASKET_SIZE = 98;
const TAG_SIZE = 60;
const BASKET_Y = 330;
const SORTED_Y = 258;
const basketX = (place: number) => 152 + (place - 1) * BASKET_SIZE;

const Room = memo(() => (
  <StageBackdrop>
    {({ bounds }) => <GerInterior bounds={bounds} wallY={36} floorY={254} />}
  </StageBackdrop>
));

const Basket = memo(({ size }: { size: number }) => (
  <Svg width={size} height={size} viewBox="0 0 100 100" style={styles.basket}>
    <Path d="M6 14h88l-6 68q-1 12-13 12H25q-12 0-13-12z" fill="#DDA862" />
    <Path
      d="M9 34q41 10 82 0M10 50q40 10 80 0M12 66q38 10 76 0M13 81q37 10 74 0"
      fill="none"
      stroke="#BC8441"
      strokeWidth={4}
      strokeDasharray="9 4"
    />
    <Ellipse
      cx={50}
      cy={14}
      rx={43}
      ry={7}
      fill="#7A4E26"
      stroke="#F0C688"
      strokeWidth={5}
    />
  </Svg>
));

function Scene({
  question,
  phase,
  taps,
  outcome,
  stage,
  band,
}: SceneProps<Sorting>) {
  const { t } = useTranslation();
  const { card, baskets, rule, clash, announced } = question;
  const scale = fieldScale(stage);
  const dealt = phase === ANSWER;
  const announcing = announced && !dealt;
  const explained = isExplained(outcome);
  const hasRuleName = band !== 'little';

  const whole = clash === 'behind' ? clash : 'full';
  const cardLook = explained || clash === 'none' ? rule : whole;
  const plainTags = announcing || clash === 'none' || clash === 'cards';
  const tagLook = (place: number) =>
    plainTags || (explained && taps[0] === String(place)) ? rule : whole;

  const sorted = useFlourish(taps.length > 0 && outcome !== 'wrong', 240);
  const across = taps.length > 0 ? basketX(Number(taps[0])) - CARD.x : 0;
  const flying = useAnimatedStyle(() => ({
    transform: [
      { translateX: across * scale * sorted.value },
      { translateY: (SORTED_Y - CARD.y) * scale * sorted.value ** 2 },
      { scale: 1 - 0.48 * sorted.value },
      { rotate: `${-7 * sorted.value}deg` },
    ],
  }));

  const lowered = useFlourish(announcing, 250);
  const lowering = useAnimatedStyle(() => ({
    transform: [
      { translateY: 86 * scale * lowered.value },
      { scale: 1 + 0.5 * lowered.value },
    ],
  }));

  const nameOf = (named: SortCard) =>
    t('exercises.sorting_game.card', {
      figure: figureName(t, named),
      number: named.count,
    });

  return (
    <>
      <Room />
      <Field scale={scale}>
        <Animated.View
          accessible
          role="img"
          aria-label={t(`exercises.sorting_game.rules.${rule}`)}
          style={[
            styles.sign,
            { top: (hasRuleName ? 8 : 22) * scale },
            lowering,
          ]}
        >
          <RuleSign rule={rule} scale={scale} />
          {hasRuleName && (
            <View style={styles.ruleName}>
              <Text
                variant={scale > 1.5 ? 'title' : 'strong'}
                maxFontSizeMultiplier={1.2}
              >
                {t(`exercises.sorting_game.ruleNames.${rule}`)}
              </Text>
            </View>
          )}
        </Animated.View>
        {baskets.map((basket, place) => (
          <Target
            key={place}
            id={place}
            label={t('exercises.sorting_game.basket', { card: nameOf(basket) })}
            style={squareAt(
              { x: basketX(place), y: BASKET_Y },
              BASKET_SIZE,
              scale,
            )}
            ring={outcome === 'wrong' ? radius.card : null}
          >
            {outcome === 'wrong' && taps[0] === String(place) && (
              <View style={styles.missed} />
            )}
            <Basket size={BASKET_SIZE * scale} />
            <Pop delayMs={80 * place} style={{ marginTop: 18 * scale }}>
              <Card
                card={basket}
                look={tagLook(place)}
                size={TAG_SIZE * scale}
              />
            </Pop>
          </Target>
        ))}
        {dealt && (
          <Animated.View
            style={[squareAt(CARD, CARD_SIZE, scale), styles.card, flying]}
          >
            <View accessible role="img" aria-label={nameOf(card)}>
              <Card card={card} look={cardLook} size={CARD_SIZE * scale} />
            </View>
          </Animated.View>
        )}
      </Field>
    </>
  );
}

export const sortingGameScene = defineScene(sortingGame, {
  Scene,
  lines: ({ rules }) =>
    rules > 2
      ? {
          prompt: 'exercises.sorting_game.say.prompt',
          lesson: 'exercises.sorting_game.say.countLesson',
        }
      : undefined,
});

const styles = StyleSheet.create({
  sign: { position: 'absolute', alignSelf: 'center', alignItems: 'center' },
  ruleName: {
    marginTop: -space.small,
    paddingHorizontal: space.gap,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: SIGN_BORDER_COLOR,
    backgroundColor: colors.card,
  },
  // The target's amber ring alone has too little contrast on the red carpet.
  missed: {
    position: 'absolute',
    inset: 2,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  basket: { position: 'absolute' },
  card: { pointerEvents: 'none' },
});
