import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PickerButton from '@components/molecules/PickerButton';
import SectionCard from '@components/molecules/SectionCard';
import OptionPicker from '@components/organisms/OptionPicker';

export default function ImportSheetCard({ report: { sheetName, sheetNames }, onChange }) {
  const { t } = useTranslation('imports');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <SectionCard>
      <PickerButton
        label={t('sheet.label')}
        text={sheetName}
        hint={t('sheet.hint', { sheetCount: sheetNames.length })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title={t('sheet.label')}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          selectedValues={[sheetName]}
          onSelect={onChange}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </SectionCard>
  );
}
