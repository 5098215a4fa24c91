import { skillKeys, type BySkill, type SkillKey } from '@unaga/core';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Chip } from '../../../components/Chip';
import { useColumnMargin } from '../../../components/Column';
import { useIsTablet } from '../../../hooks/useIsTablet';
import { skillPictures, space } from '../../../theme';

interface Props {
  selected: SkillKey;
  onSelect(skill: SkillKey): void;
}

/** On a phone it scrolls from edge to edge and centres `selected`. On a tablet it wraps. */
export function SkillPicker({ selected, onSelect }: Props) {
  const { t } = useTranslation();
  const margin = useColumnMargin();
  const isTablet = useIsTablet();
  const { width } = useSafeAreaFrame();
  const scrollRef = useRef<ScrollView>(null);
  const hasBeenPressed = useRef(false);
  const [chipCenters, setChipCenters] = useState<Partial<BySkill<number>>>({});
  const selectedCenter = chipCenters[selected] ?? 0;
  const scrollOffset = Math.max(margin + selectedCenter - width / 2, 0);

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: scrollOffset,
      animated: hasBeenPressed.current,
    });
  }, [scrollOffset]);

  function handlePress(skill: SkillKey) {
    hasBeenPressed.current = true;
    onSelect(skill);
  }

  const chips = (
    <View
      role="radiogroup"
      aria-label={t('progress.chart.skill')}
      style={[styles.chips, isTablet && styles.wrapped]}
    >
      {skillKeys.map(key => (
        <View
          key={key}
          onLayout={({ nativeEvent: { layout } }) =>
            setChipCenters(centers => ({
              ...centers,
              [key]: layout.x + layout.width / 2,
            }))
          }
        >
          <Chip
            picture={skillPictures[key]}
            text={t(`skills.${key}`)}
            chosen={key === selected}
            onPress={() => handlePress(key)}
          />
        </View>
      ))}
    </View>
  );

  return isTablet ? (
    chips
  ) : (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.scrollView, { marginHorizontal: -margin }]}
      contentContainerStyle={{ paddingHorizontal: margin }}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: space.small },
  wrapped: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0 },
});
