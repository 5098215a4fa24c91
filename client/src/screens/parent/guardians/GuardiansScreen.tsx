import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ListSection } from '../../../components/ListSection';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { Text } from '../../../components/Text';
import type { ParentProps } from '../../../navigation/routes';
import { accountData } from '../../../store/accountData';
import { GuardianRow } from './GuardianRow';
import { InvitationRow } from './InvitationRow';

const POLLING_INTERVAL_MS = 2000;

export function GuardiansScreen({ navigation }: ParentProps<'Guardians'>) {
  const { t } = useTranslation();
  const { data } = accountData.endpoints.guardians.useQueryState();
  const hasQueuedInvitation = data?.invitations.some(
    ({ state }) => state === 'sending',
  );
  const query = accountData.useGuardiansQuery(undefined, {
    refetchOnMountOrArgChange: true,
    pollingInterval: hasQueuedInvitation ? POLLING_INTERVAL_MS : 0,
  });

  return (
    <Page
      owner="parent"
      title={t('guardians.title')}
      onBack={navigation.goBack}
    >
      <QueryState of={query} />
      {data && (
        <>
          <Text color="quiet">{t('guardians.lead')}</Text>
          <ListSection>
            {data.guardians.map(guardian => (
              <GuardianRow key={guardian.id} guardian={guardian} />
            ))}
          </ListSection>
          {data.invitations.length > 0 && (
            <ListSection title={t('guardians.invitation.title')}>
              {data.invitations.map(invitation => (
                <InvitationRow key={invitation.email} invitation={invitation} />
              ))}
            </ListSection>
          )}
          <Button
            icon="plus"
            label={t('guardians.invite.title')}
            onPress={() => navigation.navigate('Invite')}
          />
        </>
      )}
    </Page>
  );
}
