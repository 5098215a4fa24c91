import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Pending } from '../../../components/Pending';
import { useParentNavigation } from '../../../navigation/routes';
import { useChildren } from '../useChildren';
import { ReminderStatus } from './ReminderStatus';
import { settingsInBrief } from './settingsInBrief';

export function ChildrenSection() {
  const { t } = useTranslation();
  const navigation = useParentNavigation();
  const query = useChildren();

  return (
    <ListSection title={t('progress.settings.children')}>
      {!query.data && <Pending query={query} height={60} />}
      {query.data?.children.map(child => (
        <Fragment key={child.id}>
          <ListRow
            picture={child.avatar}
            title={child.nickname}
            detail={settingsInBrief(t, child)}
            onPress={() =>
              navigation.navigate('ChildSettings', { childId: child.id })
            }
          />
          <ReminderStatus childId={child.id} />
        </Fragment>
      ))}
      <ListRow
        icon="plus"
        title={t('parent.addChild.title')}
        onPress={() => navigation.navigate('AddChild')}
      />
    </ListSection>
  );
}
