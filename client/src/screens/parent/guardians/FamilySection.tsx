import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useParentNavigation } from '../../../navigation/routes';
import { accountData } from '../../../store/accountData';

export function FamilySection() {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const { data } = accountData.useGuardiansQuery();

  return (
    <ListSection title={t('guardians.family')}>
      <ListRow
        icon="account-group-outline"
        title={t('guardians.title')}
        detail={data?.guardians
          .map(({ displayName }) => displayName)
          .join(', ')}
        onPress={() => navigation.navigate('Guardians')}
      />
      <ListRow
        icon="account-plus-outline"
        title={t('guardians.invite.title')}
        onPress={() => navigation.navigate('Invite')}
      />
      <ListRow
        icon="devices"
        title={t('guardians.devices.title')}
        onPress={() => navigation.navigate('Devices')}
      />
    </ListSection>
  );
}
