import { MAX_PRICE_DESCRIPTION_LENGTH } from '@truckside/domain/financialDocs';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import SwitchField from '@components/molecules/SwitchField';
import TextField from '@components/molecules/TextField';
import FormDeleteButton from '@components/organisms/FormDeleteButton';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { createPriceListItem, deletePriceListItem, updatePriceListItem } from '@repositories/priceListItems';
import { createRequiredTextSchema, createTextSchema } from '@utils/fieldSchemas';
import { requiredMoneySchema } from '@utils/financialFields';
import { showSuccessToast } from '@utils/toasts';

const schema = object({
  name: createRequiredTextSchema(),
  description: createTextSchema(MAX_PRICE_DESCRIPTION_LENGTH),
  unitPrice: requiredMoneySchema,
});

export default function PriceListItemFormScreen({ navigation, route }) {
  const { t } = useTranslation('financialDocs');
  const workspace = useWorkspace();
  const item = useInitialRecord('priceListItems', route.params?.itemId);
  const { name = '', description = '', unitPrice = '', taxable = true } = item ?? {};

  async function saveItem(fields, changedFields) {
    await (item ? updatePriceListItem(workspace, item, changedFields) : createPriceListItem(workspace, fields));
    showSuccessToast(t('common:saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(item ? 'priceListItems:edit' : 'priceListItems:new')}
      initialValues={{ name, description, unitPrice, taxable }}
      schema={schema}
      onSubmit={saveItem}
    >
      <SectionCard>
        <TextField name="name" label={t('common:fields.name')} autoFocus={!item} />
        <TextField name="unitPrice" kind="decimal" label={t('fields.unitPrice')} />
        <TextField multiline name="description" label={t('fields.description')} />
        <SwitchField name="taxable" label={t('fields.taxable')} />
      </SectionCard>
      {item && <FormDeleteButton name={name} onDelete={() => deletePriceListItem(workspace, item)} />}
    </FormScreen>
  );
}
