import { useTranslation } from 'react-i18next';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useUnscheduledEstimates } from '@hooks/useUnscheduledEstimates';
import { sortDocsNewestFirst } from '@repositories/financialDocs';
import FinancialDocCard from '@screens/App/FinancialDocs/FinancialDocCard';

export default function UnscheduledEstimatesScreen() {
  const { t } = useTranslation('dashboard', { keyPrefix: 'views.unscheduledEstimates' });
  const estimates = sortDocsNewestFirst(useUnscheduledEstimates());
  return (
    <WorkspaceScreen title={t('title')}>
      <RecordList
        data={estimates}
        emptyState={{ icon: 'clipboard-check-outline', title: t('emptyTitle'), message: t('emptyMessage') }}
        renderItem={({ item }) => <FinancialDocCard financialDoc={item} />}
      />
    </WorkspaceScreen>
  );
}
