import { skillKeys, type SkillKey } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Chip } from '../../../components/Chip';
import { useColumnMargin } from '../../../components/Column';
import { MAX_CONTENT_WIDTH, skillPictures, space } from '../../../theme';

interface Props {
  selected: SkillKey;
  onSelect(skill: SkillKey): void;
}

/** Scrolls from edge to edge on a phone. On a tablet it wraps, because the column's edges would clip it in mid-screen. */
export function SkillPicker({ selected, onSelect }: Props) {
  const { t } = useTranslation();
  const margin = useColumnMargin();
  const isWide = useSafeAreaFrame().width > MAX_CONTENT_WIDTH;

  const chips = (
    <View
      role="radiogroup"
      aria-label={t('progress.chart.skill')}
      style={[styles.chips, isWide && styles.wrapped]}
    >
      {skillKeys.map(key => (
        <Chip
          key={key}
          picture={skillPictures[key]}
          text={t(`skills.${key}`)}
          chosen={key === selected}
          onPress={() => onSelect(key)}
        />
      ))}
    </View>
  );

  return isWide ? (
    chips
  ) : (
    <ScrollView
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
