import { MAX_ADDRESS_COUNT } from '@truckside/domain/limits';
import { useTranslation } from 'react-i18next';
import ArrayField from '@components/molecules/ArrayField';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';

export default function ClientAddressFields() {
  const { t } = useTranslation('clients');

  return (
    <SectionCard>
      <TextField name="address" kind="address" label={t('common:fields.address')} />
      <ArrayField
        name="additionalAddresses"
        maxCount={MAX_ADDRESS_COUNT}
        addLabel={t('addAddress')}
        getRemoveLabel={(number) => t('removeAddress', { number: number + 1 })}
        createItem={() => ''}
      >
        {(itemName, index) => (
          <TextField name={itemName} kind="address" label={t('addressNumber', { number: index + 2 })} />
        )}
      </ArrayField>
    </SectionCard>
  );
}
