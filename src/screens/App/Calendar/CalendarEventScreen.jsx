import { findOccurrence } from '@truckside/domain/calendarEvents';
import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import EmptyState from '@components/molecules/EmptyState';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import RecordScreen from '@components/organisms/RecordScreen';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useCompany, useIsAdmin } from '@hooks/useMembership';
import { joinDetails } from '@utils/text';
import { findAllDayDates } from './allDayDates';
import CalendarEventActions from './CalendarEventActions';
import { useCalendarItemDisplay } from './useCalendarItemDisplay';

function CalendarEventDetails({ event, date }) {
  const { t } = useTranslation('calendar');
  const { timeZone } = useCompany();
  const { formatDate, formatDateRange, formatSchedule } = useFormatter();
  const { listMemberNames } = useCalendarItemDisplay();
  const isEditable = useIsAdmin() && !event.workOrderId;
  const occurrence = date ? findOccurrence(event, date, timeZone) : event;
  if (!occurrence) return <EmptyState icon="calendar-remove-outline" title={t('occurrenceGone')} />;

  const allDayDates = findAllDayDates(occurrence, timeZone);
  const scheduleText = allDayDates
    ? joinDetails(formatDateRange(allDayDates.firstDate, allDayDates.lastDate), t('allDay'))
    : formatSchedule(occurrence.start, occurrence.end);

  return (
    <ScrollContent footer={isEditable && <CalendarEventActions event={event} date={date} />}>
      <SectionCard title={event.title}>
        <DetailRow icon="clock-outline" label={t('workOrders:when')} value={scheduleText} />
        <DetailRow
          icon="repeat"
          label={t('repeat')}
          value={event.repeat !== 'none' && t(`repeats.${event.repeat}`)}
          description={event.repeatUntil && t('until', { date: formatDate(event.repeatUntil) })}
        />
        <DetailRow
          icon="account-group-outline"
          label={event.workOrderId ? t('workOrders:crew') : t('attendees')}
          value={listMemberNames(event).join(', ') || t('wholeTeam')}
        />
        <DetailRow icon="text" label={t('common:fields.notes')} value={event.notes} />
        {event.isPending && <PendingLabel />}
      </SectionCard>
    </ScrollContent>
  );
}

/** The route's `date` selects an occurrence when the event is a series. */
export default function CalendarEventScreen({ route }) {
  const { t } = useTranslation('calendar');
  const { eventId, date } = route.params;
  return (
    <RecordScreen entityName="calendarEvents" path="/calendar-events" id={eventId} title={t('event')}>
      {(event) => (
        <WorkspaceScreen title={event.workOrderId ? t('workOrders:workOrder') : t('event')}>
          <CalendarEventDetails event={event} date={date} />
        </WorkspaceScreen>
      )}
    </RecordScreen>
  );
}
