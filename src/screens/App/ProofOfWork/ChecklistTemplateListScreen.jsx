import { useTranslation } from 'react-i18next';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import ListRow from '@components/molecules/ListRow';
import PendingLabel from '@components/molecules/PendingLabel';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useRecords } from '@hooks/useRecords';
import { sortChecklistTemplates } from '@repositories/checklists';
import { joinDetails } from '@utils/text';

export default function ChecklistTemplateListScreen({ navigation }) {
  const { t } = useTranslation('checklists');
  const templates = sortChecklistTemplates(useRecords('checklistTemplates'));
  const addAction = { label: t('templates.new'), onPress: () => navigation.navigate('ChecklistTemplateForm') };

  const renderItem = ({ item }) => (
    <ListRow
      isCard
      icon="format-list-checks"
      title={item.name}
      subtitle={joinDetails(...item.itemTexts)}
      onPress={() => navigation.navigate('ChecklistTemplateForm', { templateId: item.id })}
    >
      {item.isPending && <PendingLabel />}
    </ListRow>
  );

  return (
    <WorkspaceScreen title={t('templates.title')}>
      <RecordList
        data={templates}
        renderItem={renderItem}
        emptyState={{
          icon: 'format-list-checks',
          title: t('templates.emptyTitle'),
          message: t('templates.emptyMessage'),
          action: { ...addAction, label: t('templates.emptyAction') },
        }}
      />
      <FloatingAddButton {...addAction} />
    </WorkspaceScreen>
  );
}
