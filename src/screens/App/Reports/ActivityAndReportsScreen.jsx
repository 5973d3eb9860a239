import { useTranslation } from 'react-i18next';
import StatusTabs from '@components/organisms/StatusTabs';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import ActivityTab from '@screens/App/Activity/ActivityTab';
import ExportsTab from './ExportsTab';
import JobCostsTab from './JobCostsTab';
import ReportsTab from './ReportsTab';

const TABS = {
  activity: { icon: 'history', content: <ActivityTab /> },
  reports: { icon: 'chart-bar', content: <ReportsTab /> },
  jobCosts: { icon: 'scale-balance', content: <JobCostsTab /> },
  exports: { icon: 'file-export-outline', content: <ExportsTab /> },
};

export default function ActivityAndReportsScreen() {
  const { t } = useTranslation('reports');
  const tabs = Object.entries(TABS).map(([name, { icon }]) => ({ name, icon, label: t(`tabs.${name}`) }));
  return (
    <WorkspaceScreen needsConnection title={t('title')}>
      <StatusTabs tabs={tabs}>{(tabName) => TABS[tabName].content}</StatusTabs>
    </WorkspaceScreen>
  );
}
