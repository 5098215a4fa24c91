import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../theme';
import { Card } from './Card';
import { RoundButton } from './RoundButton';
import { Fill, Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Dialog({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.veil}
        contentContainerStyle={[
          styles.centre,
          { paddingTop: top + space.side, paddingBottom: bottom + space.side },
        ]}
      >
        <Card style={styles.card}>
          <Row>
            <Fill>
              <Text
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </Text>
            </Fill>
            <RoundButton
              icon="close"
              label={t('common.close')}
              fill="page"
              onPress={onClose}
            />
          </Row>
          {children}
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  veil: { backgroundColor: colors.veil },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.side,
  },
  card: {
    width: '100%',
    maxWidth: 400,
    padding: space.side,
    borderRadius: radius.header,
  },
});
