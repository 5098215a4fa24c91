import type { Guardian } from '@unaga/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { useParentNavigation } from '../../../navigation/routes';
import { useGuardianProfile } from '../../../store/hooks';
import { colors, radius, space } from '../../../theme';

export const getUnconfirmedEmail = ({
  email,
  emailConfirmed,
  pendingEmail,
}: Guardian) => pendingEmail ?? (emailConfirmed ? null : email);

/** Rendered until the e-mail address is confirmed. It displays the address so that the guardian can spot a typo. */
export function ConfirmEmailBanner() {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const email = getUnconfirmedEmail(useGuardianProfile().guardian);

  return email ? (
    <View style={styles.banner}>
      <ListRow
        dense
        icon="email-alert-outline"
        title={t('account.confirm.title')}
        detail={email}
        onPress={() => navigation.navigate('ConfirmEmail', { email })}
      />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: space.tiny,
    paddingHorizontal: space.small,
    borderRadius: radius.card,
    backgroundColor: colors.tileYellow,
  },
});
