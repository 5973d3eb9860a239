import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import InitialsAvatar from '@components/atoms/InitialsAvatar';
import ListRow from '@components/molecules/ListRow';
import PendingLabel from '@components/molecules/PendingLabel';
import { useFormatter } from '@context/FormatterContext';
import { getClientAddresses } from '@repositories/clients';

function ClientRow({ client }) {
  const navigation = useNavigation();
  const { formatPhone } = useFormatter();
  return (
    <ListRow
      isCard
      leading={<InitialsAvatar isLarge isHighlighted name={client.name} />}
      title={client.name}
      subtitle={getClientAddresses(client)[0] ?? formatPhone(client.phone)}
      onPress={() => navigation.navigate('Client', { clientId: client.id })}
    >
      {client.isPending && <PendingLabel />}
    </ListRow>
  );
}

export default memo(ClientRow);
