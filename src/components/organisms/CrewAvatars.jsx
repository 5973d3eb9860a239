import { StyleSheet } from 'react-native';
import AppText from '@components/atoms/AppText';
import InitialsAvatar from '@components/atoms/InitialsAvatar';
import Row from '@components/atoms/Row';
import { useRecordsById } from '@hooks/useRecords';

const MAX_AVATAR_COUNT = 3;

/** Aligns to the end of its row. The first of `memberIds` is the lead. */
export default function CrewAvatars({ memberIds }) {
  const membersById = useRecordsById('members');
  const members = memberIds.map((memberId) => membersById.get(memberId)).filter(Boolean);
  const hiddenCount = members.length - MAX_AVATAR_COUNT;
  return (
    <Row gap="xs" role="img" aria-label={members.map((member) => member.name).join(', ')} style={styles.row}>
      {members.slice(0, MAX_AVATAR_COUNT).map((member, index) => (
        <InitialsAvatar key={member.id} name={member.name} isHighlighted={index === 0} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="label" color="secondaryText">
          +{hiddenCount}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginLeft: 'auto' } });
