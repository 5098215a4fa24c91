import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { RoundButton } from '../../../components/RoundButton';
import type { ParentProps } from '../../../navigation/routes';
import { aboutChild } from '../aboutChild';
import { ReportList } from '../reports/ReportList';
import { useChildren } from '../useChildren';
import { ManageChild } from './ManageChild';
import { PracticeCalendar } from './PracticeCalendar';
import { SkillProgress } from './SkillProgress';
import { TodaysPlan } from './TodaysPlan';

export const ChildDetailScreen = aboutChild<ParentProps<'ChildDetail'>>(
  function ChildDetail({ child, navigation }) {
    const { t } = useTranslation();
    const family = useChildren();

    return (
      <Page
        owner="parent"
        kicker={t('common.age', { count: child.age })}
        title={child.nickname}
        onBack={navigation.goBack}
        actions={
          <RoundButton
            icon="pencil"
            label={t('progress.manage.edit')}
            fill="parentDeep"
            color="onDark"
            onPress={() =>
              navigation.navigate('EditChild', { childId: child.id })
            }
          />
        }
      >
        <QueryState of={family} />
        {child.skills ? (
          <>
            <SkillProgress child={child} skills={child.skills} />
            <TodaysPlan childId={child.id} />
            <PracticeCalendar childId={child.id} today={child.today.date} />
          </>
        ) : (
          <Banner icon="flag-outline" text={t('parent.dashboard.untested')} />
        )}
        <ReportList childId={child.id} />
        <ManageChild child={child} />
        <Notice />
      </Page>
    );
  },
);
