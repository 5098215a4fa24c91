import type {
  Expression,
  Person,
} from '@unaga/core/exercises/emotion-recognition/faces';
import { Ellipse, G, Path } from 'react-native-svg';
import { cast } from './cast';
import { browOutlines, eyeOutlines, mouthOutlines } from './outlines';

const INK = '#2E2020';
const WHITE = '#FFFFFF';
const LIP = '#7A2E2E';
const TONGUE = '#F0808A';

interface Props extends Expression {
  person: Person;
  /** A patch of skin to draw the parts on, in place of the whole head. */
  patch?: string;
}

/** The skin is a mask with holes, laid over the eyes and teeth, which spares every face a clip path. */
export function Head({ person, patch, ...expression }: Props) {
  const { skin, head, brow, browWeight, lashes } = cast[person];
  const brows = expression.brows && browOutlines(expression.brows);
  const eyes = expression.eyes && eyeOutlines(expression.eyes);
  const mouth = expression.mouth && mouthOutlines(expression.mouth);
  const crease = (d: string, depth: number) =>
    depth > 0 && (
      <Path d={d} stroke={skin.line} strokeWidth={1.4} strokeOpacity={depth} />
    );

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {eyes && (
        <>
          <Path d="M-29 50H29V73H-29z" fill={WHITE} />
          <Path d={eyes.irises} fill={INK} />
          <Path d={eyes.glints} fill={WHITE} />
        </>
      )}
      {mouth && (
        <>
          <Path d={mouth.opening} fill={LIP} />
          <Path d={mouth.tongue} fill={TONGUE} />
          {mouth.teeth !== null && <Path d={mouth.teeth} fill={WHITE} />}
        </>
      )}
      <Path
        d={[patch ?? head, eyes?.openings, mouth?.opening].join('')}
        fill={skin.fill}
        fillRule="evenodd"
      />
      {patch === undefined && (
        <>
          {[-27, 27].map(x => (
            <Ellipse
              key={x}
              cx={x}
              cy={77 - 3.5 * (eyes?.cheek ?? 0)}
              rx={7}
              ry={4.8}
              fill="#F0605D"
              fillOpacity={0.3}
            />
          ))}
          {(eyes || mouth) &&
            crease(
              `M-3.6 ${73.5 - 1.5 * (mouth?.sneer ?? 0)}q3.6 3.2 7.2 0`,
              1,
            )}
          {mouth &&
            crease('M-4 63.5q4-2.4 8 0M-4.5 67.5q4.5-2.4 9 0', mouth.sneer)}
        </>
      )}
      {eyes && (
        <>
          <Path d={eyes.openings} stroke={skin.line} strokeWidth={0.8} />
          <Path
            d={eyes.upperLids + (lashes ? eyes.lashes : '')}
            stroke={INK}
            strokeWidth={1.9}
          />
          {crease(eyes.creases, eyes.pinch)}
          {eyes.tear !== null && (
            <Path
              d={eyes.tear}
              fill="#E4F5FF"
              stroke="#5BA9D9"
              strokeWidth={1}
            />
          )}
        </>
      )}
      {mouth && (
        <>
          {crease(mouth.bite, mouth.clench)}
          {crease(mouth.chin, mouth.pout)}
          <Path
            d={mouth.opening}
            stroke={LIP}
            strokeWidth={1.9 + 0.7 * mouth.pout}
          />
          {mouth.tongueOut !== null && (
            <Path
              d={mouth.tongueOut}
              fill={TONGUE}
              stroke={LIP}
              strokeWidth={1.2}
            />
          )}
        </>
      )}
      {brows && (
        <>
          {crease(brows.furrows, brows.furrow)}
          <Path d={brows.brows} stroke={brow} strokeWidth={browWeight} />
        </>
      )}
    </G>
  );
}
