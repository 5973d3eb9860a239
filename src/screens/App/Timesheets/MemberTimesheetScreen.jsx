import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useRecord } from '@hooks/useRecords';
import MemberTimesheet from './MemberTimesheet';

export default function MemberTimesheetScreen({ route }) {
  const { memberId, date } = route.params;
  const member = useRecord('members', memberId);
  return (
    <WorkspaceScreen title={member?.name}>
      <MemberTimesheet memberId={memberId} initialDate={date} />
    </WorkspaceScreen>
  );
}
