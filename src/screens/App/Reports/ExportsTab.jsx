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
import { fetchExportFiles, readXeroOptions, shareExportFile } from '@repositories/exports';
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

function QuickBooksFiles({ files }) {
  const { t } = useTranslation('reports');
  const workspace = useWorkspace();
  const [shareFile] = useAsyncAction((file) => shareExportFile(workspace, file));
  const fileCount = files.length;
  return (
    <>
      <NoticeBanner
        isInset
        icon="file-multiple-outline"
        message={t('exports.split', { limit: MAX_QUICKBOOKS_INVOICES_PER_FILE, fileCount })}
      />
      {files.map((file, index) => (
        <AppButton
          key={file.name}
          variant="outlined"
          icon="share-variant-outline"
          label={t('exports.shareFile', { number: index + 1, fileCount })}
          onPress={() => shareFile(file)}
        />
      ))}
    </>
  );
}

function ExportRow({ exportType, icon, period }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [files, setFiles] = useState([]);

  const [startExport, isExporting] = useAsyncAction(async () => {
    if (exportType === 'xero') {
      navigation.navigate('XeroExport', { period, initialValues: await readXeroOptions(workspace) });
      return;
    }
    const exportedFiles = await fetchExportFiles(workspace, exportType, period);
    setFiles(exportedFiles);
    if (exportedFiles.length === 1) await shareExportFile(workspace, exportedFiles[0]);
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
      {files.length > 1 && <QuickBooksFiles files={files} />}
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
