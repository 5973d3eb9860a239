import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormDeleteButton from '@components/organisms/FormDeleteButton';
import FormScreen from '@components/organisms/FormScreen';
import SelectField from '@components/organisms/SelectField';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useRecords } from '@hooks/useRecords';
import { createMaterial, deleteMaterial, updateMaterial } from '@repositories/materials';
import { sortPriceListItems } from '@repositories/priceListItems';
import { createChoiceSchema, createQuantitySchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';

const schema = object({ priceListItemId: createChoiceSchema(), qty: createQuantitySchema() });

export default function MaterialFormScreen({ navigation, route }) {
  const { t } = useTranslation('materials');
  const workspace = useWorkspace();
  const { workOrderId, materialId } = route.params;
  const material = useInitialRecord('materials', materialId);
  const { priceListItemId = '', qty = '1' } = material ?? {};
  const items = useRecords('materialOptions');
  const options = useMemo(() => sortPriceListItems(items).map(({ id, name }) => ({ value: id, label: name })), [items]);

  async function saveMaterial(fields, changedFields) {
    const name = items.find(({ id }) => id === fields.priceListItemId)?.name ?? t('material');
    if (material) await updateMaterial(workspace, material, changedFields);
    else await createMaterial(workspace, { ...fields, workOrderId, name });
    showSuccessToast(t('common:saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(material ? 'edit' : 'add')}
      initialValues={{ priceListItemId, qty }}
      schema={schema}
      onSubmit={saveMaterial}
    >
      <SectionCard title={material?.name}>
        {!material && <SelectField name="priceListItemId" label={t('material')} options={options} />}
        <TextField selectTextOnFocus name="qty" kind="decimal" label={t('quantity')} />
      </SectionCard>
      {material && <FormDeleteButton name={material.name} onDelete={() => deleteMaterial(workspace, material)} />}
    </FormScreen>
  );
}
