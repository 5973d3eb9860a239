import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import ListRow from '@components/molecules/ListRow';
import SegmentedControl from '@components/molecules/SegmentedControl';
import { spacing } from '@themes/metrics';
import ImportColumnsCard from './ImportColumnsCard';
import ImportRow from './ImportRow';
import ImportSheetCard from './ImportSheetCard';

const LIST_NAMES = ['added', 'existing', 'problems'];

export default function ImportPreview({ source, report, isBusy, onChooseFile, onSheetChange, onColumnFieldChange }) {
  const { t } = useTranslation('imports');
  const [listName, setListName] = useState(report.problems.count > 0 ? 'problems' : 'added');
  const { count, rows } = report[listName];
  const options = LIST_NAMES.map((value) => ({ value, label: t(`${value}.label`, { rowCount: report[value].count }) }));

  const header = (
    <View style={[styles.header, isBusy && styles.busy]}>
      <ListRow
        isCard
        icon="file-table-outline"
        title={source.file.name}
        trailing={<AppButton variant="text" label={t('changeFile')} onPress={onChooseFile} />}
      />
      {report.sheetNames.length > 1 && <ImportSheetCard report={report} onChange={onSheetChange} />}
      <ImportColumnsCard importType={source.importType} report={report} onFieldChange={onColumnFieldChange} />
      {report.columnErrors.length === 0 && (
        <>
          <SegmentedControl label={t('rows')} options={options} value={listName} onChange={setListName} />
          <AppText variant="label" color="secondaryText">
            {t(count > 0 ? `${listName}.hint` : 'noRows')}
          </AppText>
        </>
      )}
    </View>
  );

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => String(row.rowNumber)}
      renderItem={({ item }) => <ImportRow {...item} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={
        count > rows.length ? (
          <AppText isCentered color="secondaryText">
            {t('moreRows', { rowCount: count - rows.length })}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  header: { gap: spacing.md },
  busy: { opacity: 0.5, pointerEvents: 'none' },
});
