import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { QueryState } from '../../../components/QueryState';
import { RoundButton } from '../../../components/RoundButton';
import { TwoColumns } from '../../../components/TwoColumns';
import type { ParentProps } from '../../../navigation/routes';
import { aboutChild } from '../aboutChild';
import { PlacementPrompt } from '../PlacementPrompt';
import { ReportList } from '../reports/ReportList';
import { useChildren } from '../useChildren';
import { ManageChild } from './ManageChild';
import { PracticeCalendar } from './PracticeCalendar';
import { SkillProgress } from './SkillProgress';
import { TodaysPlan } from './TodaysPlan';

export const ChildDetailScreen = aboutChild<ParentProps<'ChildDetail'>>(
  function ChildDetail({ child, navigation, route }) {
    const { t } = useTranslation();
    const family = useChildren();

    return (
      <Page
        owner="parent"
        layout="wide"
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
            <SkillProgress
              child={child}
              skills={child.skills}
              initialSkill={route.params.skill}
            />
            <TwoColumns
              first={<TodaysPlan childId={child.id} />}
              second={
                <PracticeCalendar childId={child.id} today={child.today.date} />
              }
            />
          </>
        ) : (
          <Card>
            <PlacementPrompt child={child} />
          </Card>
        )}
        <TwoColumns
          first={<ReportList childId={child.id} />}
          second={<ManageChild child={child} />}
        />
        <Notice />
      </Page>
    );
  },
);
