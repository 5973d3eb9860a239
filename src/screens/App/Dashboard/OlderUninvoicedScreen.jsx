import { useTranslation } from 'react-i18next';
import ServerList from '@components/organisms/ServerList';
import WorkOrderCard from '@components/organisms/WorkOrderCard';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import InvoiceBatchActionBar from './InvoiceBatchActionBar';
import { useUninvoicedCutoff } from './useUninvoicedCutoff';

export default function OlderUninvoicedScreen() {
  const { t } = useTranslation('dashboard', { keyPrefix: 'views.olderUninvoiced' });
  const { olderListUrl } = useUninvoicedCutoff();
  return (
    <WorkspaceScreen needsConnection title={t('title')}>
      <ServerList
        url={olderListUrl}
        emptyState={{ icon: 'clipboard-check-outline', title: t('emptyTitle'), message: t('emptyMessage') }}
        renderItem={(workOrder) => <WorkOrderCard showsDate workOrder={workOrder} />}
        actionBar={<InvoiceBatchActionBar />}
      />
    </WorkspaceScreen>
  );
}
