import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useWorkspace } from '@context/SessionContext';
import { renameFolder } from '@repositories/documents';
import { createRequiredTextSchema } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';

const schema = object({ folder: createRequiredTextSchema() });

/** Renames the parameter `folder`, or names a new folder when that is empty. */
export default function DocumentFolderFormScreen({ navigation, route }) {
  const { t } = useTranslation('documents');
  const workspace = useWorkspace();
  const previousFolder = route.params.folder;

  async function saveFolder({ folder }) {
    if (previousFolder && folder !== previousFolder) {
      await renameFolder(workspace, previousFolder, folder);
      showSuccessToast(t('common:saved'));
    }
    // For a new folder the route is not in the stack, so popTo replaces this form with it.
    navigation.popTo('DocumentFolder', { folder });
  }

  return (
    <FormScreen
      title={previousFolder ? t('renameFolder') : t('newFolder')}
      initialValues={{ folder: previousFolder }}
      schema={schema}
      onSubmit={saveFolder}
    >
      <SectionCard>
        <TextField autoFocus name="folder" label={t('common:fields.name')} />
      </SectionCard>
    </FormScreen>
  );
}
