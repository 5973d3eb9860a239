import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import OptionRow from '@components/molecules/OptionRow';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useRecords } from '@hooks/useRecords';
import { listFolders, updateDocument } from '@repositories/documents';
import { createRequiredTextSchema, createTextSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';

const schema = object({ name: createRequiredTextSchema(), folder: createTextSchema() });

function FolderOptions() {
  const { t } = useTranslation('documents');
  const [{ value }, , { setValue }] = useField('folder');
  return [{ folder: '' }, ...listFolders(useRecords('documents'))].map(({ folder }) => (
    <OptionRow
      key={folder}
      label={folder || t('noFolder')}
      isSelected={folder === value.trim()}
      onPress={() => setValue(folder)}
    />
  ));
}

export default function DocumentFormScreen({ navigation, route }) {
  const { t } = useTranslation('documents');
  const workspace = useWorkspace();
  const document = useInitialRecord('documents', route.params.documentId);

  async function saveChanges(fields, changedFields) {
    await updateDocument(workspace, document, changedFields);
    showSuccessToast(t('common:saved'));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('edit')}
      initialValues={{ name: document.name, folder: document.folder }}
      schema={schema}
      onSubmit={saveChanges}
    >
      <SectionCard>
        <TextField name="name" label={t('common:fields.name')} />
      </SectionCard>
      <SectionCard>
        <TextField name="folder" label={t('folder')} hint={t('folderHint')} />
        <FolderOptions />
      </SectionCard>
    </FormScreen>
  );
}
