import { useNavigation } from '@react-navigation/native';
import { MAX_QUICKBOOKS_INVOICES_PER_FILE } from '@truckside/domain/reports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import ListRow from '@components/molecules/ListRow';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import ScrollContent from '@components/organisms/ScrollContent';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { fetchExportFile, readXeroOptions, shareExportFile } from '@repositories/exports';
import PeriodFilter from './PeriodFilter';

const EXPORT_ICONS_BY_SECTION = {
  spreadsheets: {
    invoices: 'file-document-outline',
    payments: 'cash-check',
    timesheets: 'timer-outline',
    paychecks: 'cash-multiple',
  },
  software: { quickbooks: 'file-export-outline', xero: 'file-export-outline', gusto: 'file-clock-outline' },
};

function QuickBooksFiles({ period, fileCount }) {
  const { t } = useTranslation('reports');
  const workspace = useWorkspace();
  const [shareFile] = useAsyncAction(async (fileNumber) =>
    shareExportFile(workspace, await fetchExportFile(workspace, 'quickbooks', { ...period, fileNumber })),
  );
  const fileNumbers = Array.from({ length: fileCount }, (_, index) => index + 1);
  return (
    <>
      <NoticeBanner
        isInset
        icon="file-multiple-outline"
        message={t('exports.split', { limit: MAX_QUICKBOOKS_INVOICES_PER_FILE, fileCount })}
      />
      {fileNumbers.map((fileNumber) => (
        <AppButton
          key={fileNumber}
          variant="outlined"
          icon="share-variant-outline"
          label={t('exports.shareFile', { number: fileNumber, fileCount })}
          onPress={() => shareFile(fileNumber)}
        />
      ))}
    </>
  );
}

function ExportRow({ exportType, icon, period }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [fileCount, setFileCount] = useState(0);

  const [startExport, isExporting] = useAsyncAction(async () => {
    if (exportType === 'xero') {
      navigation.navigate('XeroExport', { period, initialValues: await readXeroOptions(workspace) });
      return;
    }
    const file = await fetchExportFile(workspace, exportType, period);
    setFileCount(file.fileCount);
    if (file.fileCount === 1) await shareExportFile(workspace, file);
  });

  return (
    <>
      <ListRow
        icon={icon}
        title={t(`exports.${exportType}.title`)}
        trailing={isExporting && <ActivityIndicator aria-label={t('common:loading')} />}
        onPress={startExport}
      >
        <AppText variant="label" color="secondaryText">
          {t(`exports.${exportType}.description`)}
        </AppText>
      </ListRow>
      {fileCount > 1 && <QuickBooksFiles period={period} fileCount={fileCount} />}
    </>
  );
}

export default function ExportsTab() {
  const { t } = useTranslation('reports');
  return (
    <PeriodFilter initialPreset="thisMonth">
      {(period) => (
        <ScrollContent key={period.firstDate + period.lastDate}>
          {Object.entries(EXPORT_ICONS_BY_SECTION).map(([section, iconsByType]) => (
            <SectionCard key={section} title={t(`exports.sections.${section}`)}>
              {Object.entries(iconsByType).map(([exportType, icon]) => (
                <ExportRow key={exportType} exportType={exportType} icon={icon} period={period} />
              ))}
            </SectionCard>
          ))}
        </ScrollContent>
      )}
    </PeriodFilter>
  );
}
