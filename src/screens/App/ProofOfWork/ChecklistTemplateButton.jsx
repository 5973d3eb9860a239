import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import OptionPicker from '@components/organisms/OptionPicker';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useRecords } from '@hooks/useRecords';
import { addChecklistItems, sortChecklistTemplates } from '@repositories/checklists';
import { joinDetails } from '@utils/text';
import { showSuccessToast } from '@utils/toasts';

/** Adds the items of a chosen template that are not among `items` yet. */
export default function ChecklistTemplateButton({ workOrder, items }) {
  const { t } = useTranslation('checklists');
  const workspace = useWorkspace();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const options = sortChecklistTemplates(useRecords('checklistTemplates')).map(({ id, name, itemTexts }) => ({
    value: id,
    label: name,
    description: joinDetails(...itemTexts),
  }));

  const [applyTemplate] = useAsyncAction(async (templateId) => {
    const { itemTexts } = workspace.view.getRecord('checklistTemplates', templateId);
    const newTexts = itemTexts.filter((text) => !items.some((item) => item.text === text));
    if (newTexts.length > 0) await addChecklistItems(workspace, workOrder, newTexts);
    showSuccessToast(t('added', { count: newTexts.length }));
  });

  if (options.length === 0) return null;
  return (
    <>
      <AppButton
        variant="text"
        icon="format-list-checks"
        label={t('templates.use')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title={t('templates.title')}
          options={options}
          selectedValues={[]}
          onSelect={applyTemplate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
