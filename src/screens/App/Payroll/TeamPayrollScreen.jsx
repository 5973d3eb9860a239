import { useTranslation } from 'react-i18next';
import StatusTabs from '@components/organisms/StatusTabs';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useRecordSelector } from '@hooks/useRecords';
import { countOpenTimeEntryReviews } from '@repositories/timeEntryReviews';
import TeamTimesheet from '@screens/App/Timesheets/TeamTimesheet';
import TimeEntryReviewList from '@screens/App/Timesheets/TimeEntryReviewList';
import PaycheckList from './PaycheckList';
import PayProfileList from './PayProfileList';

const TAB_CONTENTS = {
  timesheets: <TeamTimesheet />,
  reviews: <TimeEntryReviewList />,
  paychecks: <PaycheckList />,
  payProfiles: <PayProfileList />,
};

export default function TeamPayrollScreen({ navigation }) {
  const { t } = useTranslation('payroll');
  const tabs = [
    { name: 'timesheets', label: t('tabs.timesheets'), icon: 'timer-outline' },
    {
      name: 'reviews',
      label: t('tabs.reviews'),
      icon: 'clock-alert-outline',
      badgeCount: useRecordSelector(countOpenTimeEntryReviews),
    },
    { name: 'paychecks', label: t('tabs.paychecks'), icon: 'cash-multiple' },
    { name: 'payProfiles', label: t('tabs.payProfiles'), icon: 'account-cash-outline' },
  ];
  const settingsAction = {
    icon: 'cog-outline',
    label: t('settings.title'),
    onPress: () => navigation.navigate('PayrollSettings'),
  };
  return (
    <WorkspaceScreen title={t('title')} actions={[settingsAction]}>
      <StatusTabs tabs={tabs}>{(tabName) => TAB_CONTENTS[tabName]}</StatusTabs>
    </WorkspaceScreen>
  );
}
