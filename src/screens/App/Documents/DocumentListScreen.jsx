import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AccessoryRow from '@components/atoms/AccessoryRow';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import IconLabel from '@components/molecules/IconLabel';
import ListRow from '@components/molecules/ListRow';
import SearchField from '@components/molecules/SearchField';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useFormatter } from '@context/FormatterContext';
import { useCompany, useIsAdmin } from '@hooks/useMembership';
import { useRecords } from '@hooks/useRecords';
import { getDocumentSearchText, listFolders, sortDocuments } from '@repositories/documents';
import PlanButton from '@screens/App/Plan/PlanButton';
import { minWidths } from '@themes/metrics';
import { filterByQuery } from '@utils/search';
import DocumentIcon from './DocumentIcon';
import DocumentRow from './DocumentRow';
import { useDocumentPicker } from './useDocumentPicker';

function listRows(documents, folder, query) {
  const folderDocuments = documents.filter((document) => document.folder === folder);
  if (folder) return filterByQuery(folderDocuments, query, getDocumentSearchText);
  if (query.trim()) return filterByQuery(documents, query, getDocumentSearchText);
  return [...listFolders(documents), ...folderDocuments];
}

function StorageUsage() {
  const { t } = useTranslation('documents');
  const { formatFileSize } = useFormatter();
  const { storageUsedBytes, storageQuotaBytes } = useCompany();
  const label = t('storageUsage', { used: formatFileSize(storageUsedBytes), quota: formatFileSize(storageQuotaBytes) });
  return (
    <AccessoryRow minWidth={minWidths.rowDetail} accessory={<PlanButton />}>
      <IconLabel icon="cloud-outline" label={label} />
    </AccessoryRow>
  );
}

/** The top level, whose search covers every folder, or the folder named by the parameter `folder`. */
export default function DocumentListScreen({ navigation, route }) {
  const { t } = useTranslation('documents');
  const { folder = '' } = route.params ?? {};
  const isAdmin = useIsAdmin();
  const [query, setQuery] = useState('');
  const documents = useRecords('documents');
  const sortedDocuments = useMemo(() => sortDocuments(documents), [documents]);
  const { openPicker, pickerSheet } = useDocumentPicker(folder);

  const folderAction = {
    icon: folder ? 'pencil-outline' : 'folder-plus-outline',
    label: folder ? t('renameFolder') : t('newFolder'),
    onPress: () => navigation.navigate('DocumentFolderForm', { folder }),
  };

  function renderRow({ item }) {
    if (item.id) return <DocumentRow document={item} showsFolder={item.folder !== folder} />;
    return (
      <ListRow
        isCard
        leading={<DocumentIcon icon="folder" />}
        title={item.folder}
        subtitle={t('fileCount', { count: item.documentCount })}
        onPress={() => navigation.navigate('DocumentFolder', { folder: item.folder })}
      />
    );
  }

  return (
    <WorkspaceScreen title={folder || t('title')} actions={[isAdmin && folderAction]}>
      <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} />
      <RecordList
        data={listRows(sortedDocuments, folder, query)}
        query={query}
        keyExtractor={(item) => item.id ?? `folder ${item.folder}`}
        renderItem={renderRow}
        ListHeaderComponent={isAdmin && !folder && !query ? <StorageUsage /> : null}
        emptyState={{
          icon: 'folder-outline',
          title: t('empty.title'),
          message: isAdmin ? t(folder ? 'empty.folder' : 'empty.office') : t('empty.crew'),
          action: isAdmin && { label: t('empty.action'), onPress: openPicker },
        }}
      />
      {isAdmin && <FloatingAddButton label={t('upload')} onPress={openPicker} />}
      {pickerSheet}
    </WorkspaceScreen>
  );
}
