import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radius, space } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const config: ToastConfig = {
  success: ({ text1 }) =>
    text1 ? (
      <View role="status" style={styles.toast}>
        <Icon name="check-circle" color="onDark" />
        <Text color="onDark" style={styles.words}>
          {text1}
        </Text>
      </View>
    ) : null,
};

export function showToast(text: string) {
  Toast.show({ text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function Toasts() {
  return (
    <Toast
      config={config}
      visibilityTime={2200}
      topOffset={useSafeAreaInsets().top + space.inset}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    marginHorizontal: space.side,
    paddingVertical: space.gap,
    paddingHorizontal: space.side,
    borderRadius: radius.header,
    backgroundColor: colors.text,
  },
  words: { flexShrink: 1 },
});
