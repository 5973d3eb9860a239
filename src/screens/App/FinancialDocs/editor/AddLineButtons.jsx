import { useNavigation } from '@react-navigation/native';
import { convertItemToLine } from '@truckside/domain/financialDocs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import Row from '@components/atoms/Row';
import OptionPicker from '@components/organisms/OptionPicker';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useRecords } from '@hooks/useRecords';
import { buildHoursLine, EMPTY_LINE } from '@repositories/financialDocPrefill';
import { sortPriceListItems } from '@repositories/priceListItems';
import { spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';

function PriceListPicker({ onAdd, onDismiss }) {
  const { t } = useTranslation('priceListItems');
  const navigation = useNavigation();
  const { view } = useWorkspace();
  const { formatMoney } = useFormatter();
  const options = sortPriceListItems(useRecords('priceListItems')).map(({ id, name, description, unitPrice }) => ({
    value: id,
    label: name,
    description: joinDetails(formatMoney(unitPrice), description),
  }));

  return (
    <OptionPicker
      title={t('title')}
      options={options}
      selectedValues={[]}
      createAction={{ label: t('new'), onPress: () => navigation.navigate('PriceListItemForm') }}
      onSelect={(itemId) => onAdd(convertItemToLine(view.getRecord('priceListItems', itemId)))}
      onDismiss={onDismiss}
    />
  );
}

export default function AddLineButtons({ lines, workOrderIds, onAdd, onDraftWithAi }) {
  const { t } = useTranslation('financialDocs');
  const { view } = useWorkspace();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hoursLines] = useState(() =>
    workOrderIds.map((workOrderId) => buildHoursLine(view, workOrderId)).filter(Boolean),
  );
  const missingHoursLine = hoursLines.find(({ desc }) => !lines.some((line) => line.desc === desc));

  return (
    <Row wraps style={styles.buttons}>
      <AppButton variant="text" icon="plus" label={t('lines.add')} onPress={() => onAdd(EMPTY_LINE)} />
      {onDraftWithAi && (
        <AppButton variant="text" icon="creation-outline" label={t('assistant:draftWithAi')} onPress={onDraftWithAi} />
      )}
      <AppButton
        variant="text"
        icon="tag-outline"
        label={t('priceListItems:title')}
        onPress={() => setIsPickerOpen(true)}
      />
      {missingHoursLine && (
        <AppButton
          variant="text"
          icon="timer-outline"
          label={t('lines.addHours')}
          onPress={() => onAdd(missingHoursLine)}
        />
      )}
      {isPickerOpen && <PriceListPicker onAdd={onAdd} onDismiss={() => setIsPickerOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 0, justifyContent: 'space-between', marginHorizontal: -spacing.md, marginBottom: -spacing.sm },
});
