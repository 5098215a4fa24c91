import { LEVEL_MAX, skillKeys, type BySkill } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';
import { colors, skillPictures } from '../theme';
import { Picture } from './Picture';

export type SkillStandings = BySkill<{ level: number; startLevel: number }>;

const RINGS = [1, 0.8, 0.6, 0.4, 0.2];

export const radarStrokes = {
  level: { stroke: colors.childDeep, strokeWidth: 2.5 },
  startLevel: {
    stroke: colors.quiet,
    strokeWidth: 1.5,
    strokeDasharray: '4 4',
  },
};

/** A round level just above the highest one, so that low levels fill the chart but never look like the maximum. */
export function getOuterLevel(skills: SkillStandings) {
  const highestLevel = Math.max(
    ...skillKeys.flatMap(key => [skills[key].level, skills[key].startLevel]),
  );
  const step = highestLevel < 5 ? 1 : 5;
  return Math.min(step * Math.ceil((highestLevel + 1) / step), LEVEL_MAX);
}

export const hasMoved = (skills: SkillStandings) =>
  skillKeys.some(key => skills[key].level !== skills[key].startLevel);

export function Radar({
  skills,
  size,
}: {
  skills: SkillStandings;
  size: number;
}) {
  const { t } = useTranslation();
  const pictureSize = Math.round(size * 0.115);
  const middle = size / 2;
  const reach = middle - pictureSize - 6;
  const outer = getOuterLevel(skills);

  function at(axis: number, length: number) {
    const angle = (2 * Math.PI * axis) / skillKeys.length;
    return [
      middle + length * Math.sin(angle),
      middle - length * Math.cos(angle),
    ];
  }
  const ring = (share: number) =>
    skillKeys.map((_, axis) => at(axis, reach * share));
  const shape = (which: 'level' | 'startLevel') =>
    skillKeys.map((key, axis) =>
      at(axis, (reach * skills[key][which]) / outer),
    );
  const asText = skillKeys
    .map(key =>
      t('player.skillAtLevel', {
        skill: t(`skills.${key}`),
        level: skills[key].level,
      }),
    )
    .join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={asText}
      testID="radar"
      style={[styles.chart, { width: size, height: size }]}
    >
      <Svg width={size} height={size}>
        {RINGS.map(share => (
          <Polygon
            key={share}
            points={ring(share).join(' ')}
            fill={share === 1 ? colors.page : 'none'}
            stroke={colors.line}
          />
        ))}
        <Path
          d={ring(1)
            .map(end => `M${middle} ${middle}L${end}`)
            .join('')}
          stroke={colors.line}
        />
        <Polygon
          points={shape('level').join(' ')}
          fill={colors.child}
          fillOpacity={0.4}
          {...radarStrokes.level}
          strokeLinejoin="round"
        />
        {hasMoved(skills) && (
          <Polygon
            points={shape('startLevel').join(' ')}
            fill="none"
            {...radarStrokes.startLevel}
          />
        )}
        {shape('level').map(([x, y], axis) => (
          <Circle
            key={skillKeys[axis]}
            cx={x}
            cy={y}
            r={3.5}
            fill={colors.childDeep}
          />
        ))}
      </Svg>
      {skillKeys.map((key, axis) => {
        const [x, y] = at(axis, middle - pictureSize / 2);
        return (
          <View
            key={key}
            style={[
              styles.picture,
              { left: x - pictureSize / 2, top: y - pictureSize / 2 },
            ]}
          >
            <Picture name={skillPictures[key]} size={pictureSize} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  picture: { position: 'absolute' },
});
