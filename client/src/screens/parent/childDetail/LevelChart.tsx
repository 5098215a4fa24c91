import { addDays, type Day } from '@unaga/core';
import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Stop,
  Text as SvgText,
} from 'react-native-svg';
import { Text } from '../../../components/Text';
import { formatDay } from '../../../i18n/dates';
import { colors, fonts, radius, space } from '../../../theme';
import { chartLayout } from './chartLayout';

export const CHART_HEIGHT = 196;

const axisText = {
  fontFamily: fonts.regular,
  fontSize: 12,
  fill: colors.quiet,
};

export interface DailyLevels {
  from: Day;
  levels: number[];
}

export function LevelChart({ from, levels }: DailyLevels) {
  const { t, i18n } = useTranslation();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState(Infinity);
  const frame = {
    left: 24,
    right: width - 10,
    top: 36,
    bottom: CHART_HEIGHT - 24,
  };
  const { x, y, line, area, ticks, dayAt } = chartLayout(levels, frame);
  const last = levels.length - 1;
  const marked = Math.min(touched, last);
  const dateOf = (day: number) =>
    formatDay(i18n, addDays(from, day), last > 300 ? 'dayWithYear' : 'day');

  const mark = (touch: { x: number }) => setTouched(dayAt(touch.x));
  const sliding = usePanGesture({
    disableReanimated: true,
    // An upright swipe is left to the page.
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onBegin: mark,
    onUpdate: mark,
  });

  return (
    <GestureDetector gesture={sliding} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('progress.chart.summary', {
          from: dateOf(0),
          first: levels[0],
          to: dateOf(last),
          last: levels[last],
          highest: Math.max(...levels),
        })}
        testID="level-chart"
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {width > 0 && (
          <Svg width={width} height={CHART_HEIGHT}>
            <Defs>
              <LinearGradient id="underLevels" x1="0" y1="0" x2="0" y2="1">
                <Stop
                  offset={0}
                  stopColor={colors.parentAccent}
                  stopOpacity={0.35}
                />
                <Stop
                  offset={1}
                  stopColor={colors.parentAccent}
                  stopOpacity={0.03}
                />
              </LinearGradient>
            </Defs>
            {ticks.map(level => (
              <G key={level}>
                <Line
                  x1={frame.left}
                  x2={frame.right}
                  y1={y(level)}
                  y2={y(level)}
                  stroke={colors.line}
                />
                <SvgText
                  {...axisText}
                  x={frame.left - 8}
                  y={y(level) + 4}
                  textAnchor="end"
                >
                  {level}
                </SvgText>
              </G>
            ))}
            {uniq([last, 0]).map(day => (
              <SvgText
                key={day}
                {...axisText}
                x={x(day)}
                y={CHART_HEIGHT - 4}
                textAnchor={day === last ? 'end' : 'start'}
              >
                {dateOf(day)}
              </SvgText>
            ))}
            <Path d={area} fill="url(#underLevels)" />
            <Line
              x1={x(marked)}
              x2={x(marked)}
              y1={space.side}
              y2={frame.bottom}
              stroke={colors.fieldEdge}
              strokeDasharray="3 4"
            />
            <Path
              d={line}
              fill="none"
              stroke={colors.parent}
              strokeWidth={last > 100 ? 2 : 3}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle
              cx={x(marked)}
              cy={y(levels[marked])}
              r={6.5}
              fill={colors.parent}
              stroke={colors.card}
              strokeWidth={2.5}
            />
          </Svg>
        )}
        <View style={styles.rail}>
          <View style={{ flexGrow: Math.max(x(marked) - frame.left, 0) }} />
          <View style={styles.bubble}>
            <Text variant="caption" color="onDark" maxFontSizeMultiplier={1.3}>
              {`${dateOf(marked)} · ${t('progress.level', { level: levels[marked] })}`}
            </Text>
          </View>
          <View style={{ flexGrow: Math.max(frame.right - x(marked), 0) }} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
  rail: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  bubble: {
    paddingVertical: space.tiny,
    paddingHorizontal: space.gap,
    borderRadius: radius.small,
    backgroundColor: colors.text,
  },
});
