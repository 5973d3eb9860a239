import { COMPANY_THREAD_ID } from '@truckside/domain/messages';
import { isWorkOrderOpen } from '@truckside/domain/workOrders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import SearchField from '@components/molecules/SearchField';
import OptionPicker from '@components/organisms/OptionPicker';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useRecordsById } from '@hooks/useRecords';
import { useWorkOrderOptionBuilder } from '@hooks/useWorkOrderOptionBuilder';
import { listThreadIds, searchThreads } from '@repositories/threads';
import { getWorkOrderHeading, sortWorkOrders } from '@repositories/workOrders';
import ThreadRow from './ThreadRow';

export default function ThreadListScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const buildOption = useWorkOrderOptionBuilder();
  const [query, setQuery] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const messagesById = useRecordsById('messages');
  const workOrdersById = useRecordsById('workOrders');

  function getThreadTitle(threadId) {
    if (threadId === COMPANY_THREAD_ID) return t('companyThread');
    // A work order outside the working set can get a new message.
    return workOrdersById.has(threadId) ? getWorkOrderHeading(workOrdersById.get(threadId)) : t('olderWorkOrder');
  }

  function listThreadOptions() {
    const workOrderOptions = sortWorkOrders([...workOrdersById.values()].filter(isWorkOrderOpen)).map(buildOption);
    return [{ value: COMPANY_THREAD_ID, label: t('companyThread') }, ...workOrderOptions];
  }

  function openThread(threadId) {
    if (threadId === COMPANY_THREAD_ID) navigation.navigate('CompanyThread');
    else navigation.navigate('WorkOrder', { workOrderId: threadId, screen: 'Chat' });
  }

  const threads = listThreadIds(messagesById).map((id) => ({ id, title: getThreadTitle(id) }));

  return (
    <WorkspaceScreen title={t('title')}>
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      <RecordList
        data={searchThreads(threads, query, messagesById)}
        query={query}
        renderItem={({ item }) => <ThreadRow thread={item} onPress={() => openThread(item.id)} />}
      />
      <FloatingAddButton icon="message-plus-outline" label={t('new')} onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && (
        <OptionPicker
          title={t('new')}
          options={listThreadOptions()}
          selectedValues={[]}
          onSelect={openThread}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </WorkspaceScreen>
  );
}
