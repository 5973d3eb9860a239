import { sumWorkedMilliseconds } from '@truckside/domain/hours';
import { getCrewIds } from '@truckside/domain/workOrders';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import InitialsAvatar from '@components/atoms/InitialsAvatar';
import ListRow from '@components/molecules/ListRow';
import SectionCard from '@components/molecules/SectionCard';
import TimeEntryFlags from '@components/molecules/TimeEntryFlags';
import { useFormatter } from '@context/FormatterContext';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useRecordsById } from '@hooks/useRecords';
import { useWorkOrderTimeEntries } from '@hooks/useWorkOrderTimeEntries';
import { joinDetails } from '@utils/text';

export default function CrewCard({ workOrder }) {
  const { t } = useTranslation('workOrders');
  const { formatDuration } = useFormatter();
  const now = useCurrentTime();
  const membersById = useRecordsById('members');
  const { timeEntries } = useWorkOrderTimeEntries(workOrder);
  const crew = getCrewIds(workOrder)
    .map((memberId) => membersById.get(memberId))
    .filter(Boolean);

  return (
    <SectionCard title={t('crew')}>
      {crew.map(({ id, name, active }) => {
        const isLead = id === workOrder.leadId;
        const memberEntries = timeEntries.filter((timeEntry) => timeEntry.memberId === id);
        const durationText = memberEntries.length > 0 && formatDuration(sumWorkedMilliseconds(memberEntries, now));
        return (
          <ListRow
            key={id}
            leading={<InitialsAvatar name={name} isHighlighted={isLead} />}
            title={name}
            subtitle={joinDetails(isLead && t('lead'), !active && t('team:statuses.inactive'))}
            trailing={
              durationText && (
                <AppText variant="label" color="secondaryText">
                  {durationText}
                </AppText>
              )
            }
          >
            <TimeEntryFlags flags={memberEntries.flatMap((timeEntry) => timeEntry.flags)} />
          </ListRow>
        );
      })}
    </SectionCard>
  );
}
