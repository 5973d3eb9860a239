import { useTranslation } from 'react-i18next';
import StatusTabs from '@components/organisms/StatusTabs';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useWorkspace } from '@context/SessionContext';
import MemberTimesheet from '@screens/App/Timesheets/MemberTimesheet';
import PaycheckList from './PaycheckList';

export default function OwnPayrollScreen() {
  const { t } = useTranslation('payroll');
  const { memberId } = useWorkspace();
  const tabs = [
    { name: 'timesheet', label: t('clock:hours'), icon: 'timer-outline' },
    { name: 'paychecks', label: t('tabs.paychecks'), icon: 'cash-multiple' },
  ];
  return (
    <WorkspaceScreen title={t('ownTitle')}>
      <StatusTabs tabs={tabs}>
        {(tabName) => (tabName === 'timesheet' ? <MemberTimesheet memberId={memberId} /> : <PaycheckList />)}
      </StatusTabs>
    </WorkspaceScreen>
  );
}
