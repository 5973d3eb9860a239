import { MAX_ADDRESS_COUNT } from '@truckside/domain/limits';
import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppIconButton from '@components/atoms/AppIconButton';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';

export default function ClientAddressFields() {
  const { t } = useTranslation('clients');
  const [{ value: addresses }, , { setValue: setAddresses }] = useField('additionalAddresses');
  const removeAddress = (removedIndex) => setAddresses(addresses.filter((address, index) => index !== removedIndex));

  return (
    <SectionCard>
      <TextField name="address" kind="address" label={t('common:fields.address')} />
      {addresses.map((address, index) => (
        <Row key={index} gap="xs">
          <Fill>
            <TextField
              name={`additionalAddresses.${index}`}
              kind="address"
              label={t('addressNumber', { number: index + 2 })}
            />
          </Fill>
          <AppIconButton
            icon="close"
            color="secondaryText"
            label={t('removeAddress', { number: index + 2 })}
            onPress={() => removeAddress(index)}
          />
        </Row>
      ))}
      {addresses.length < MAX_ADDRESS_COUNT && (
        <AppButton
          variant="text"
          icon="plus"
          label={t('addAddress')}
          onPress={() => setAddresses([...addresses, ''])}
        />
      )}
    </SectionCard>
  );
}
