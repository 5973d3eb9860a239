import { useNavigation } from '@react-navigation/native';
import { sortChecklistItems } from '@truckside/domain/proofOfWork';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import StatusBadge from '@components/atoms/StatusBadge';
import SectionCard from '@components/molecules/SectionCard';
import OlderRecordsFooter from '@components/organisms/OlderRecordsFooter';
import { useIsAdmin } from '@hooks/useMembership';
import { useWorkOrderChildren } from '@hooks/useWorkOrderChildren';
import { getChecklistProgress } from '@repositories/checklists';
import ChecklistItemRow from './ChecklistItemRow';
import ChecklistTemplateButton from './ChecklistTemplateButton';

export default function ChecklistCard({ workOrder, canManage }) {
  const { t } = useTranslation('checklists');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const [isEditing, setIsEditing] = useState(false);
  const { records: items, olderRecords } = useWorkOrderChildren('checklistItems', workOrder);
  const progress = getChecklistProgress(items);
  const hasItems = items.length > 0;
  const openForm = (routeName) => navigation.navigate(routeName, { workOrderId: workOrder.id });

  return (
    <SectionCard
      title={t('title')}
      accessory={
        hasItems && (
          <StatusBadge tone={progress.uncheckedCount === 0 ? 'success' : 'neutral'} label={t('progress', progress)} />
        )
      }
    >
      {!hasItems && !olderRecords?.hasMore && <AppText color="secondaryText">{t('empty')}</AppText>}
      {sortChecklistItems(items).map((item) => (
        <ChecklistItemRow key={item.id} item={item} isEditing={isEditing} />
      ))}
      {olderRecords && <OlderRecordsFooter {...olderRecords} />}
      {canManage && (isEditing || !hasItems) && (
        <>
          <ChecklistTemplateButton workOrder={workOrder} items={items} />
          <AppButton variant="text" icon="plus" label={t('addItems')} onPress={() => openForm('ChecklistItemsForm')} />
        </>
      )}
      {isAdmin && isEditing && hasItems && (
        <AppButton
          variant="text"
          icon="content-save-outline"
          label={t('templates.saveAs')}
          onPress={() => openForm('ChecklistTemplateForm')}
        />
      )}
      {canManage && hasItems && (
        <AppButton
          variant={isEditing ? 'outlined' : 'text'}
          icon={isEditing ? 'check' : 'pencil-outline'}
          label={t(isEditing ? 'common:done' : 'edit')}
          onPress={() => setIsEditing(!isEditing)}
        />
      )}
    </SectionCard>
  );
}
