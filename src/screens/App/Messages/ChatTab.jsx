import { useTranslation } from 'react-i18next';
import { getWorkOrderHeading, isOutsideWorkingSet } from '@repositories/workOrders';
import ThreadView from './ThreadView';

export default function ChatTab({ workOrder }) {
  const { t } = useTranslation('messages');
  return (
    <ThreadView
      key={workOrder.id}
      threadId={workOrder.id}
      title={getWorkOrderHeading(workOrder)}
      emptyMessage={t('empty.workOrder')}
      mayHaveOlderMessages={isOutsideWorkingSet(workOrder)}
    />
  );
}
