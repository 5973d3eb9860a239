import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import RepeatFields from '@components/organisms/RepeatFields';
import SelectField from '@components/organisms/SelectField';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useCompany } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { createCalendarEvent, updateCalendarEvent } from '@repositories/calendarEvents';
import { getMemberOptions } from '@repositories/members';
import { showSuccessToast } from '@utils/toasts';
import { createCalendarEventSchema, getInitialValues } from './calendarEventForm';
import EventTimeFields from './EventTimeFields';

export default function CalendarEventFormScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const workspace = useWorkspace();
  const { timeZone } = useCompany();
  const { eventId, ...selection } = route.params;
  const event = useInitialRecord('calendarEvents', eventId);
  const memberOptions = getMemberOptions(useRecords('members'), event?.memberIds);

  async function saveEvent(fields, changedFields) {
    if (event) await updateCalendarEvent(workspace, event, selection, changedFields);
    else await createCalendarEvent(workspace, fields);
    // An edit also closes the details beneath the form, because their occurrence may have moved or left the series.
    navigation.pop(event ? 2 : 1);
    showSuccessToast(t('saved'));
  }

  return (
    <FormScreen
      title={event ? t('edit') : t('new')}
      initialValues={getInitialValues(event, selection, timeZone)}
      schema={createCalendarEventSchema(timeZone)}
      onSubmit={saveEvent}
    >
      {event && event.repeat !== 'none' && (
        <NoticeBanner isInset tone="primary" icon="repeat" message={t(`scopes.${selection.scope}.notice`)} />
      )}
      <SectionCard>
        <TextField name="title" label={t('common:fields.title')} />
      </SectionCard>
      <SectionCard title={t('workOrders:when')}>
        <EventTimeFields />
        {selection.scope !== 'single' && <RepeatFields />}
      </SectionCard>
      <SectionCard>
        <SelectField
          isMultiple
          name="memberIds"
          label={t('attendees')}
          hint={t('attendeesHint')}
          options={memberOptions}
        />
        <TextField multiline name="notes" label={t('common:fields.notes')} hint={t('notesHint')} />
      </SectionCard>
    </FormScreen>
  );
}
