import type { Child } from '@unaga/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useParentNavigation } from '../../../navigation/routes';
import { settingsInBrief } from '../settings/settingsInBrief';
import { useChildActions } from '../useChildren';

export function ManageChild({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const { id: childId, nickname } = child;
  const { regenerateCode, remove } = useChildActions(childId);
  const [asking, setAsking] = useState<'newCode' | 'remove' | null>(null);

  const showCode = ({ code }: { code: string }) =>
    navigation.navigate('ShareCode', { child: { ...child, code } });
  const actions = { newCode: () => regenerateCode().then(showCode), remove };

  return (
    <>
      <ListSection title={t('progress.manage.signingIn')}>
        <ListRow
          icon="qrcode"
          title={t('progress.manage.code')}
          detail={child.code}
          onPress={() => showCode(child)}
        />
        <ListRow
          icon="dialpad"
          title={t('progress.manage.resetPin')}
          onPress={() => navigation.navigate('ResetPin', { childId })}
        />
        <ListRow
          icon="autorenew"
          title={t('progress.manage.newCode.action')}
          onPress={() => setAsking('newCode')}
        />
      </ListSection>
      <ListSection>
        <ListRow
          icon="bell-outline"
          title={t('progress.settings.title')}
          detail={settingsInBrief(t, child)}
          onPress={() => navigation.navigate('ChildSettings', { childId })}
        />
        <ListRow
          icon="stairs"
          title={t('progress.levels.title')}
          onPress={() => navigation.navigate('AboutLevels')}
        />
        <ListRow
          danger
          icon="delete-outline"
          title={t('progress.manage.remove.action')}
          onPress={() => setAsking('remove')}
        />
      </ListSection>
      {asking && (
        <ConfirmDialog
          isDestructive={asking === 'remove'}
          title={t(`progress.manage.${asking}.question`)}
          text={t(`progress.manage.${asking}.warning`, { name: nickname })}
          confirmLabel={t(`progress.manage.${asking}.confirm`)}
          onConfirm={actions[asking]}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
