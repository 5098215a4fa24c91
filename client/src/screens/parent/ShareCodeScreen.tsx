import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Medallion } from '../../components/Medallion';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toasts';
import { useDevice } from '../../device/context';
import type { ParentProps } from '../../navigation/routes';
import { colors, radius, space } from '../../theme';
import { HandOverButton } from '../profiles/HandOverButton';

export function ShareCodeScreen({
  navigation,
  route: {
    params: { child },
  },
}: ParentProps<'ShareCode'>) {
  const { t } = useTranslation();
  const { clipboard } = useDevice();
  const [showsQr, setShowsQr] = useState(false);

  function copy() {
    clipboard.copy(child.code);
    showToast(t('parent.code.copied'));
  }

  return (
    <Page
      owner="parent"
      kicker={t('welcome.code')}
      title={child.nickname}
      onBack={navigation.goBack}
      actions={<Medallion picture={child.avatar} size={48} fill="card" />}
    >
      <Card>
        <Text>{t('parent.code.howTo')}</Text>
        <View style={styles.plate}>
          <Text
            selectable
            testID="child-code"
            variant="display"
            centered
            maxFontSizeMultiplier={1}
            style={styles.code}
          >
            {child.code}
          </Text>
        </View>
        {showsQr && (
          <>
            <View
              accessible
              role="img"
              aria-label={t('parent.code.qr')}
              style={styles.qr}
            >
              <QRCode value={child.code} size={180} color={colors.text} />
            </View>
            <Text variant="caption" color="quiet" centered>
              {t('parent.code.qrHint')}
            </Text>
          </>
        )}
        <Button
          tone="soft"
          icon="content-copy"
          label={t('parent.code.copy')}
          onPress={copy}
        />
        <Button
          tone="soft"
          icon="qrcode"
          label={t(showsQr ? 'parent.code.hideQr' : 'parent.code.showQr')}
          onPress={() => setShowsQr(!showsQr)}
        />
      </Card>
      <Card>
        <Text>{t('parent.code.noDevice')}</Text>
        <HandOverButton tone="soft" child={child} />
      </Card>
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </Page>
  );
}

const styles = StyleSheet.create({
  plate: {
    paddingVertical: space.inset,
    borderRadius: radius.card,
    backgroundColor: colors.childTint,
  },
  code: { letterSpacing: 5 },
  qr: { alignSelf: 'center', padding: space.inset },
});
