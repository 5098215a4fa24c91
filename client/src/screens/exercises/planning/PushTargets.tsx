import {
  CART,
  type Piece,
  type Yard,
} from '@unaga/core/exercises/planning/yard';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useTrialControls } from '../../../player/trial/context';
import { Target } from '../../../player/views/Target';
import { colors, radius } from '../../../theme';
import {
  getPushAreas,
  type PushArea,
  type Rect,
  type YardLayout,
} from './pushAreas';

const leadingEdges = {
  left: 'left',
  right: 'right',
  up: 'top',
  down: 'bottom',
};

function getHeading({ upright }: Piece, direction: 1 | -1) {
  if (upright) {
    return direction > 0 ? 'down' : 'up';
  }
  return direction > 0 ? 'right' : 'left';
}

const getRectStyle = (rect: Rect, parent = { left: 0, top: 0 }) =>
  ({
    position: 'absolute',
    left: rect.left - parent.left,
    top: rect.top - parent.top,
    width: rect.right - rect.left,
    height: rect.bottom - rect.top,
  }) as const;

interface PushTargetProps {
  area: PushArea;
  piece: Piece;
  cellSize: number;
  showsArrow: boolean;
}

function PushTarget({ area, piece, cellSize, showsArrow }: PushTargetProps) {
  const { t } = useTranslation();
  const isCart = area.pieceIndex === CART;
  const heading = getHeading(piece, area.direction);
  const arrowSize = cellSize * (isCart ? 0.42 : 0.56);
  // The cart's arrow straddles its edge, clear of the yak's face.
  const arrowInset = isCart ? -arrowSize * 0.45 : (cellSize - arrowSize) / 2;

  return (
    <Target
      id={area.name}
      label={t(`exercises.free_the_cart.${isCart ? 'cart' : 'log'}`, {
        row: piece.y + 1,
        column: piece.x + 1,
        heading: t(`exercises.free_the_cart.${heading}`),
      })}
      ring={null}
      style={[getRectStyle(area.touchRect), showsArrow && styles.raised]}
    >
      {showsArrow && (
        <View
          style={[
            getRectStyle(area.pieceRect, area.touchRect),
            styles.centered,
          ]}
        >
          <View
            style={[
              styles.arrow,
              styles.centered,
              {
                width: arrowSize,
                height: arrowSize,
                [leadingEdges[heading]]: arrowInset,
              },
            ]}
          >
            <Icon
              name={`arrow-${heading}-bold`}
              size={arrowSize * 0.76}
              color="childDeep"
            />
          </View>
        </View>
      )}
    </Target>
  );
}

interface Props {
  yard: Yard;
  layout: YardLayout;
  showsArrows: boolean;
}

/** A target for each direction of each piece, with an arrow where the push is legal. */
export function PushTargets({ yard, layout, showsArrows }: Props) {
  const { level } = useTrialControls();

  return getPushAreas(yard, layout, level).map(area => (
    <PushTarget
      key={area.name}
      area={area}
      piece={yard.pieces[area.pieceIndex]}
      cellSize={layout.cellSize}
      showsArrow={showsArrows && area.isLegal}
    />
  ));
}

const styles = StyleSheet.create({
  raised: { zIndex: 2 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  arrow: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.childDeep,
    backgroundColor: colors.card,
  },
});
