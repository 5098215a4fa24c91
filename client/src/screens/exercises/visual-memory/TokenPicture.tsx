import type { Shape } from '@unaga/core/exercises/figures';
import type { Token } from '@unaga/core/exercises/tokens';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Picture } from '../../../components/Picture';
import { colors } from '../../../theme';
import { figureName, Inked, shapePaths } from '../parts/Figure';

/** The transform that leads to where a figure has room for a sign or a face. */
export const toMiddleOf = (shape: Shape) =>
  `translate(50 ${shape === 'triangle' ? 62 : 52})`;

export const TokenPicture = memo(
  ({ token, size }: { token: Token; size: number }) => {
    if (typeof token === 'string') {
      return <Picture name={token} size={size} />;
    }
    const { shape, ink, emblem } = token;
    return (
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Inked outline={shapePaths[shape]} ink={ink} />
        {emblem && (
          <G transform={toMiddleOf(shape)}>
            <Circle r={20} fill={colors.card} />
            <Path
              d={shapePaths[emblem]}
              transform="scale(0.3) translate(-50 -52)"
              fill={colors.text}
            />
          </G>
        )}
      </Svg>
    );
  },
);

export function tokenName(t: TFunction, token: Token) {
  if (typeof token === 'string') {
    return t(`pictures.${token}`);
  }
  const figure = figureName(t, token);
  return token.emblem
    ? t('exercises.what_changed.withEmblem', {
        figure,
        emblem: t(`figures.shapes.${token.emblem}`),
      })
    : figure;
}
