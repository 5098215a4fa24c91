import { range } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Pop } from '../../components/Pop';
import { colors } from '../../theme';

const SLOT_COUNT = 10;
const FLOWER_ASPECT_RATIO = 24 / 34;
const petalColors = ['#FF6B9A', '#8E63D9', '#FF8A3D', '#3F8FE0'];

const Flower = memo(({ color, height }: { color: string; height: number }) => (
  <Svg width={height * FLOWER_ASPECT_RATIO} height={height} viewBox="0 0 24 34">
    <Path
      d="M11 14h2v14q2-6 8-5-1 7-8 8v3h-2v-2q-7 0-8-6 6-1 8 4z"
      fill="#3E9B55"
    />
    {/* Each round cap is a petal. */}
    <Path
      d="M12 5h.01M18.2 9.5h.01M15.8 16.8h.01M8.2 16.8h.01M5.8 9.5h.01"
      stroke={color}
      strokeWidth={9}
      strokeLinecap="round"
    />
    <Circle cx={12} cy={11.5} r={3.8} fill={colors.tileYellow} />
  </Svg>
));

interface Props {
  count: number;
  flowerHeight: number;
}

/** Shows `count` without digits. Once the row is full, each increment recolours the next flower. */
export const FlowerRow = memo(({ count, flowerHeight }: Props) => (
  <View aria-hidden style={styles.row}>
    {range(SLOT_COUNT).map(slot => {
      const pass = Math.floor((count - 1 - slot) / SLOT_COUNT);
      return (
        <View
          key={slot}
          style={[
            styles.slot,
            { paddingBottom: flowerHeight * (slot % 2 === 0 ? 0.1 : 0.4) },
          ]}
        >
          {pass >= 0 && (
            <Pop key={pass}>
              <Flower
                color={petalColors[pass % petalColors.length]}
                height={flowerHeight}
              />
            </Pop>
          )}
        </View>
      );
    })}
  </View>
));

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'flex-end',
  },
  slot: { flex: 1, alignItems: 'center' },
});
