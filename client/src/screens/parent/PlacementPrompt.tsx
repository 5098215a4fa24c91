import type { Child } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AdaptiveRow } from '../../components/AdaptiveRow';
import { Button } from '../../components/Button';
import { Foal } from '../../components/foal/Foal';
import { Text } from '../../components/Text';
import { useParentNavigation } from '../../navigation/routes';
import { colors, radius, space } from '../../theme';
import { HandOverButton } from '../profiles/HandOverButton';

/** Explains the placement test to the guardian of a child who has not completed it, and offers both ways to start it. */
export function PlacementPrompt({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useParentNavigation();

  return (
    <View style={styles.prompt}>
      <View style={[styles.part, styles.explanation]}>
        <AdaptiveRow leading={<Foal pose="pointing" size={56} />}>
          <Text variant="strong">{t('parent.placement.title')}</Text>
        </AdaptiveRow>
        <Text variant="caption">{t('parent.placement.text')}</Text>
      </View>
      <View style={styles.part}>
        <HandOverButton child={child} />
        <Button
          tone="soft"
          icon="key-variant"
          label={t('parent.dashboard.showCode')}
          onPress={() => navigation.navigate('ShareCode', { child })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inset },
  part: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    justifyContent: 'center',
    gap: space.small,
  },
  explanation: {
    padding: space.gap,
    borderRadius: radius.small,
    backgroundColor: colors.sky,
  },
});
