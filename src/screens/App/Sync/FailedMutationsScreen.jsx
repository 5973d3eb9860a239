import { useTranslation } from 'react-i18next';
import RecordList from '@components/organisms/RecordList';
import ScreenFrame from '@components/organisms/ScreenFrame';
import { useMutations } from '@hooks/useSyncStatus';
import { groupMutations } from '@repositories/failedMutations';
import MutationGroupCard from './MutationGroupCard';

/** "Not sent": the refused mutations, then those that are waiting. */
export default function FailedMutationsScreen() {
  const { t } = useTranslation('sync');
  const groups = [...groupMutations(useMutations('failed')), ...groupMutations(useMutations('pending'))];
  return (
    <ScreenFrame title={t('title')}>
      <RecordList
        data={groups}
        keyExtractor={([mutation]) => mutation.id}
        renderItem={({ item }) => <MutationGroupCard mutations={item} />}
        emptyState={{ icon: 'cloud-check-outline', title: t('empty.title'), message: t('empty.message') }}
      />
    </ScreenFrame>
  );
}
