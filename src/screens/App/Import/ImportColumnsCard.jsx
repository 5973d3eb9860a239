import { IMPORT_FIELDS } from '@truckside/domain/imports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import NoticeBanner from '@components/molecules/NoticeBanner';
import PickerButton from '@components/molecules/PickerButton';
import SectionCard from '@components/molecules/SectionCard';
import OptionPicker from '@components/organisms/OptionPicker';

export default function ImportColumnsCard({ importType, report: { columns, columnErrors }, onFieldChange }) {
  const { t } = useTranslation('imports');
  const [isExpanded, setIsExpanded] = useState(columnErrors.length > 0);
  const [editedColumn, setEditedColumn] = useState(null);
  const getFieldLabel = (field) => t(field ? `fields.${field}` : 'columns.ignore');
  const visibleColumns = columns
    .map((column, index) => ({ ...column, index, label: column.header || t('columns.unnamed', { number: index + 1 }) }))
    .filter(({ field, example }) => example || columnErrors.some((error) => error.field === field));
  const ignoredLabels = visibleColumns.filter(({ field }) => !field).map(({ label }) => label);

  return (
    <SectionCard
      title={t('columns.title')}
      accessory={
        <AppButton
          variant="text"
          label={t(isExpanded ? 'common:done' : 'columns.correct')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      }
    >
      {columnErrors.map(({ field, cause }) => (
        <NoticeBanner
          key={field}
          isInset
          icon="alert-outline"
          message={t(`columns.${cause}`, { field: getFieldLabel(field) })}
        />
      ))}
      {isExpanded ? (
        visibleColumns.map((column) => (
          <PickerButton
            key={column.index}
            label={column.label}
            text={getFieldLabel(column.field)}
            hint={column.example}
            onPress={() => setEditedColumn(column)}
          />
        ))
      ) : (
        <AppText variant="label" color="secondaryText">
          {ignoredLabels.length > 0
            ? t('columns.ignored', { names: ignoredLabels.join(', ') })
            : t('columns.allMatched')}
        </AppText>
      )}
      {editedColumn && (
        <OptionPicker
          title={editedColumn.label}
          options={[null, ...IMPORT_FIELDS[importType]].map((field) => ({ value: field, label: getFieldLabel(field) }))}
          selectedValues={[editedColumn.field]}
          onSelect={(field) => onFieldChange(editedColumn.index, field)}
          onDismiss={() => setEditedColumn(null)}
        />
      )}
    </SectionCard>
  );
}
