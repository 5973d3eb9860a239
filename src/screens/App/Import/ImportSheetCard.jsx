import { useTranslation } from 'react-i18next';
import SectionCard from '@components/molecules/SectionCard';
import SelectInput from '@components/organisms/SelectInput';

export default function ImportSheetCard({ report: { sheetName, sheetNames }, onChange }) {
  const { t } = useTranslation('imports');

  return (
    <SectionCard>
      <SelectInput
        label={t('sheet.label')}
        hint={t('sheet.hint', { sheetCount: sheetNames.length })}
        options={sheetNames.map((name) => ({ value: name, label: name }))}
        value={sheetName}
        onChange={onChange}
      />
    </SectionCard>
  );
}
