import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { colors, radius, space } from '../theme';
import { Card } from './Card';
import { useColumnMargin } from './Column';
import { RoundButton } from './RoundButton';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  title: string;
  /** Set to false when `children` include a cancel button, which leaves `title` the full width. */
  hasCloseButton?: boolean;
  onClose(): void;
  children: ReactNode;
}

export function Dialog({
  title,
  hasCloseButton = true,
  onClose,
  children,
}: Props) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const margin = useColumnMargin();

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
        style={styles.backdrop}
        contentContainerStyle={styles.scrollContent}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[
            styles.content,
            {
              paddingTop: top + margin,
              paddingBottom: bottom + margin,
              paddingHorizontal: margin,
            },
          ]}
        >
          {/* Keeps a press on the card from reaching the backdrop. */}
          <Pressable accessible={false} tabIndex={-1} style={styles.frame}>
            <Card style={[styles.card, isLargeText && styles.narrowPadding]}>
              <Row style={isLargeText && styles.stackedHeader}>
                <View style={isLargeText ? styles.stackedTitle : styles.title}>
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                </View>
                {hasCloseButton && (
                  <RoundButton
                    icon="close"
                    label={t('common.close')}
                    fill="page"
                    onPress={onClose}
                  />
                )}
              </Row>
              {children}
            </Card>
          </Pressable>
        </Pressable>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.veil },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { flex: 1 },
  stackedHeader: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    gap: 0,
  },
  stackedTitle: { alignSelf: 'stretch' },
  frame: { width: '100%', maxWidth: 400 },
  card: {
    padding: space.side,
    borderRadius: radius.header,
  },
  narrowPadding: { paddingHorizontal: space.gap },
});
