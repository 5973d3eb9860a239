import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import ListRow from '@components/molecules/ListRow';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useFileViewer } from '@hooks/useFileViewer';
import { downloadJobReport } from '@repositories/jobReports';

export default function JobReportRow({ workOrder }) {
  const { t } = useTranslation('checklists');
  const workspace = useWorkspace();
  const { openFile, fileViewer } = useFileViewer();
  const [openReport, isLoading] = useAsyncAction(async () =>
    openFile(await downloadJobReport(workspace, workOrder.id)),
  );

  return (
    <>
      <ListRow
        isCard
        icon="file-pdf-box"
        title={t('report.title')}
        subtitle={t('report.hint')}
        trailing={isLoading && <ActivityIndicator />}
        onPress={openReport}
      />
      {fileViewer}
    </>
  );
}
