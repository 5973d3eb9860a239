import { isValidReportPeriod } from '@truckside/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Fill from '@components/atoms/Fill';
import DateOrTimePicker from '@components/molecules/DateOrTimePicker';
import EmptyState from '@components/molecules/EmptyState';
import FieldRow from '@components/molecules/FieldRow';
import ScrollContent from '@components/organisms/ScrollContent';
import SelectInput from '@components/organisms/SelectInput';
import { useFormatter } from '@context/FormatterContext';
import { useCompany } from '@hooks/useMembership';
import { useToday } from '@hooks/useToday';
import { minWidths } from '@themes/metrics';
import FilterBar from './FilterBar';
import { getPresetPeriods } from './periods';

/**
 * Renders `children({ firstDate, lastDate })` under a picker of the period, and of `otherFilter` if given. With no
 * `initialPreset` the period is optional, and starts undefined.
 */
export default function PeriodFilter({ initialPreset, otherFilter, children }) {
  const { t } = useTranslation('reports');
  const { formatPeriod } = useFormatter();
  const presetPeriods = getPresetPeriods(useToday(), useCompany().weekStartsOn);
  const [presetName, setPresetName] = useState(initialPreset);
  const [customPeriod, setCustomPeriod] = useState(presetPeriods.thisMonth);
  const isCustom = presetName === 'custom';
  const period = isCustom ? customPeriod : presetPeriods[presetName];

  const options = [
    ...(initialPreset ? [] : [{ value: undefined, label: t('periods.any') }]),
    ...Object.entries(presetPeriods).map(([value, { firstDate, lastDate }]) => ({
      value,
      label: t(`periods.${value}`),
      description: formatPeriod(firstDate, lastDate),
    })),
    { value: 'custom', label: t('periods.custom') },
  ];

  const renderDatePicker = (field, label) => (
    <DateOrTimePicker
      mode="date"
      icon={null}
      label={label}
      value={customPeriod[field]}
      onChange={(date) => setCustomPeriod({ ...customPeriod, [field]: date })}
    />
  );

  return (
    <Fill>
      <FilterBar>
        <FieldRow minWidth={minWidths.dateField}>
          {otherFilter}
          <SelectInput label={t('period')} options={options} value={presetName} onChange={setPresetName} />
        </FieldRow>
        {isCustom && (
          <FieldRow minWidth={minWidths.dateField}>
            {renderDatePicker('firstDate', t('calendar:dateRange.first'))}
            {renderDatePicker('lastDate', t('calendar:dateRange.last'))}
          </FieldRow>
        )}
      </FilterBar>
      {isCustom && !isValidReportPeriod(period) ? (
        <ScrollContent>
          <EmptyState
            icon="calendar-alert-outline"
            title={t('invalidPeriod.title')}
            message={t('invalidPeriod.message')}
          />
        </ScrollContent>
      ) : (
        children(period)
      )}
    </Fill>
  );
}
