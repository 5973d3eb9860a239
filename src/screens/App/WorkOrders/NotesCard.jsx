import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import OlderRecordsFooter from '@components/organisms/OlderRecordsFooter';
import { useFormatter } from '@context/FormatterContext';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecordsById } from '@hooks/useRecords';
import { useWorkOrderRecords } from '@hooks/useWorkOrderRecords';
import { isOutsideWorkingSet } from '@repositories/workOrders';
import { sortByKey } from '@utils/collections';
import { joinDetails } from '@utils/text';

export default function NotesCard({ workOrder }) {
  const { t } = useTranslation('workOrders');
  const navigation = useNavigation();
  const { formatRecentTime } = useFormatter();
  const membersById = useRecordsById('members');
  const notes = sortByKey(useWorkOrderRecords('workOrderNotes', workOrder.id), (note) => note.writtenAt);
  const isOld = isOutsideWorkingSet(workOrder);
  const olderRecords = useOlderRecords({
    entityName: 'workOrderNotes',
    path: `/work-orders/${workOrder.id}/notes`,
    loadsAutomatically: isOld,
    loadsAllPages: true,
  });

  return (
    <SectionCard title={t('common:fields.notes')}>
      {workOrder.notes !== '' && <AppText selectable>{workOrder.notes}</AppText>}
      {notes.map((note, index) => (
        <Fragment key={note.id}>
          {(index > 0 || workOrder.notes !== '') && <Divider />}
          <View>
            <AppText variant="caption" color="secondaryText">
              {joinDetails(membersById.get(note.authorId)?.name, formatRecentTime(note.writtenAt))}
            </AppText>
            <AppText selectable>{note.text}</AppText>
            {note.isPending && <PendingLabel />}
          </View>
        </Fragment>
      ))}
      {isOld && <OlderRecordsFooter {...olderRecords} />}
      <AppButton
        variant="text"
        icon="plus"
        label={t('note.add')}
        onPress={() => navigation.navigate('WorkOrderNoteForm', { workOrderId: workOrder.id })}
      />
    </SectionCard>
  );
}
