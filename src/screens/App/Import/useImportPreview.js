import { useState } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { previewImport } from '@repositories/imports';

/** Holds the chosen file and the server's report on it, as `preview`, which is `{ source, report }` or null. */
export function useImportPreview(importType) {
  const workspace = useWorkspace();
  const [preview, setPreview] = useState(null);
  const [fileError, setFileError] = useState(null);
  const loadPreview = async (source) => setPreview({ source, report: await previewImport(workspace, source) });

  const [chooseFile, isReadingFile] = useAsyncAction(async () => {
    // Providers give CSV files many different types, so a filter would hide valid ones.
    const [file] = await workspace.services.pickDocuments({ mimeTypes: ['*/*'], isMultiple: false });
    if (!file) return;
    setPreview(null);
    setFileError(null);
    await loadPreview({ importType, file });
  }, setFileError);

  const [updateSource, isUpdating] = useAsyncAction((changes) => loadPreview({ ...preview.source, ...changes }));
  const selectSheet = (sheetName) => updateSource({ sheetName, columnFields: undefined });

  function setColumnField(columnIndex, field) {
    const columnFields = preview.report.columns.map((column, index) => (index === columnIndex ? field : column.field));
    return updateSource({ columnFields });
  }

  return { preview, fileError, isLoading: isReadingFile || isUpdating, chooseFile, selectSheet, setColumnField };
}
