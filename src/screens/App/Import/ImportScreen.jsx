import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import EmptyState from '@components/molecules/EmptyState';
import NoticeBanner from '@components/molecules/NoticeBanner';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { translateError } from '@i18n/translations';
import { runImport } from '@repositories/imports';
import { showSuccessToast } from '@utils/toasts';
import ImportPreview from './ImportPreview';
import { useImportPreview } from './useImportPreview';

export default function ImportScreen({ navigation, route }) {
  const { t } = useTranslation('imports');
  const workspace = useWorkspace();
  const { importType } = route.params;
  const { preview, fileError, isLoading, chooseFile, selectSheet, setColumnField } = useImportPreview(importType);
  const addedCount = preview?.report.added.count;

  const [confirmImport, isImporting] = useAsyncAction(async () => {
    const { added } = await runImport(workspace, preview.source);
    showSuccessToast(t(`${importType}.done`, { count: added.count }));
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <WorkspaceScreen needsConnection title={t(`${importType}.title`)}>
      {fileError && <NoticeBanner tone="danger" icon="alert-circle-outline" message={translateError(fileError)} />}
      {preview ? (
        <ImportPreview
          key={preview.report.sheetName}
          {...preview}
          isBusy={isLoading || isImporting}
          onChooseFile={chooseFile}
          onSheetChange={selectSheet}
          onColumnFieldChange={setColumnField}
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="file-import-outline"
            title={t(`${importType}.heading`)}
            message={t(`${importType}.message`)}
          />
        </ScrollContent>
      )}
      <ActionBar>
        {preview ? (
          <AppButton
            label={addedCount > 0 ? t(`${importType}.confirm`, { count: addedCount }) : t('nothingToAdd')}
            disabled={addedCount === 0}
            isLoading={isLoading || isImporting}
            onPress={confirmImport}
          />
        ) : (
          <AppButton icon="file-upload-outline" label={t('chooseFile')} isLoading={isLoading} onPress={chooseFile} />
        )}
      </ActionBar>
    </WorkspaceScreen>
  );
}
