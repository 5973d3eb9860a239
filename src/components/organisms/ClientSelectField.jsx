import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWorkspace } from '@context/SessionContext';
import { useRecords } from '@hooks/useRecords';
import { sortClients } from '@repositories/clients';
import SelectField from './SelectField';

/**
 * Picks the Formik field `clientId`, or creates a client without leaving the form. `onSelect(client)` sets the field.
 * With `requestId`, a new client starts with that request's details.
 */
export default function ClientSelectField({ requestId, onSelect }) {
  const { t } = useTranslation('clients');
  const navigation = useNavigation();
  const route = useRoute();
  const { view } = useWorkspace();
  const clients = useRecords('clients');
  const options = useMemo(
    () => sortClients(clients).map((client) => ({ value: client.id, label: client.name, description: client.address })),
    [clients],
  );

  const selectClient = (clientId) => onSelect(view.getRecord('clients', clientId));
  const selectCreatedClient = useEffectEvent(selectClient);
  const createdClientId = route.params?.createdClientId;
  useEffect(() => {
    if (createdClientId) selectCreatedClient(createdClientId);
  }, [createdClientId]);

  const createAction = {
    label: t('new'),
    onPress: () => navigation.navigate('ClientForm', { callerRouteKey: route.key, requestId }),
  };
  return (
    <SelectField
      name="clientId"
      label={t('client')}
      options={options}
      createAction={createAction}
      onChange={selectClient}
    />
  );
}
