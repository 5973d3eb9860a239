import { useNavigation } from '@react-navigation/native';
import { MAX_PRICE_DESCRIPTION_LENGTH } from '@truckside/domain/financialDocs';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import AppButton from '@components/atoms/AppButton';
import SectionCard from '@components/molecules/SectionCard';
import SwitchField from '@components/molecules/SwitchField';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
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

function DeleteItemButton({ item }) {
  const { t } = useTranslation('financialDocs');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { resetForm } = useFormikContext();
  const [runAction] = useConfirmedAction();

  async function deleteAndLeave() {
    // A changed form would ask about discarding edits of the deleted item.
    resetForm();
    await deletePriceListItem(workspace, item);
    navigation.goBack();
  }

  const confirmDeletion = () =>
    runAction({
      confirmation: {
        title: t('delete.title', { name: item.name }),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      },
      action: deleteAndLeave,
      successMessage: t('delete.done'),
    });

  return <AppButton variant="dangerText" icon="delete-outline" label={t('common:delete')} onPress={confirmDeletion} />;
}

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
      {item && <DeleteItemButton item={item} />}
    </FormScreen>
  );
}
