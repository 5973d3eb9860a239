import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { buildDeleteConfirmation } from '@utils/confirmations';

/** Inside a FormScreen: asks about deleting the record called `name`, calls `onDelete`, and leaves the form. */
export default function FormDeleteButton({ name, onDelete }) {
  const { t } = useTranslation('financialDocs');
  const navigation = useNavigation();
  const { resetForm } = useFormikContext();
  const [runAction] = useConfirmedAction();

  async function deleteAndLeave() {
    // A changed form would ask about discarding edits of the deleted record.
    resetForm();
    await onDelete();
    navigation.goBack();
  }

  const confirmDeletion = () =>
    runAction({
      confirmation: buildDeleteConfirmation(t('delete.title', { name }), { message: null }),
      action: deleteAndLeave,
      successMessage: t('delete.done'),
    });

  return <AppButton variant="dangerText" icon="delete-outline" label={t('common:delete')} onPress={confirmDeletion} />;
}
