import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import ActionBar from '@components/molecules/ActionBar';
import OutlinedInput from '@components/molecules/OutlinedInput';
import SectionCard from '@components/molecules/SectionCard';
import RecordScreen from '@components/organisms/RecordScreen';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useServices } from '@context/ServicesContext';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useAutosavedText } from '@hooks/useAutosavedText';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useIsAdmin } from '@hooks/useMembership';
import { useUpgradePrompt } from '@hooks/useUpgradePrompt';
import { deleteAiDraft, saveAiDraftAsDocument, updateAiDraft } from '@repositories/aiDrafts';
import { buildDeleteConfirmation } from '@utils/confirmations';
import { showErrorToast, showSuccessToast } from '@utils/toasts';
import AiDraftBanner from './AiDraftBanner';

function TextDraftEditor({ aiDraft, onDeleted }) {
  const { t } = useTranslation('assistant');
  const workspace = useWorkspace();
  const { shareText } = useServices();
  const isAdmin = useIsAdmin();
  const showUpgradePrompt = useUpgradePrompt();
  const [runAction] = useConfirmedAction();
  const docTypeName = t(`docTypes.${aiDraft.docType}`);

  const saveChanges = (changes) => updateAiDraft(workspace, aiDraft, changes);
  const titleInput = useAutosavedText(aiDraft.title, (title) => saveChanges({ title: title || docTypeName }));
  const outputInput = useAutosavedText(aiDraft.output, (output) => saveChanges({ output }));
  const saveTypedText = () => Promise.all([titleInput.onBlur(), outputInput.onBlur()]);

  function handlePdfError(error) {
    if (error.code !== 'storage_quota_exceeded') showErrorToast(error);
    else showUpgradePrompt({ title: t('plan:storageFull.title'), message: t('plan:storageFull.message') });
  }

  const [savePdf, isSavingPdf] = useAsyncAction(async () => {
    await saveTypedText();
    await saveAiDraftAsDocument(workspace, aiDraft.id);
    showSuccessToast(t('pdf.done'));
  }, handlePdfError);

  const confirmDeletion = () =>
    runAction({
      confirmation: buildDeleteConfirmation(t('delete.title')),
      async action() {
        // An edit that was queued on unmount would follow the deletion, and be refused.
        await saveTypedText();
        await deleteAiDraft(workspace, aiDraft);
        onDeleted();
      },
      successMessage: t('delete.done'),
    });

  const deleteItem = {
    icon: 'delete-outline',
    label: t('delete.label'),
    isDestructive: true,
    onPress: confirmDeletion,
  };
  const footer = (
    <ActionBar>
      {isAdmin && <AppButton variant="outlined" label={t('pdf.save')} isLoading={isSavingPdf} onPress={savePdf} />}
      <AppButton
        icon="share-variant-outline"
        label={t('share')}
        onPress={() => runAction({ action: () => shareText(outputInput.value) })}
      />
    </ActionBar>
  );

  return (
    <WorkspaceScreen title={docTypeName} menuItems={[deleteItem]}>
      <AiDraftBanner />
      <ScrollContent footer={footer}>
        <SectionCard>
          <OutlinedInput label={t('common:fields.title')} maxLength={MAX_NAME_LENGTH} {...titleInput} />
          <OutlinedInput
            multiline
            label={t('fields.output')}
            hint={t('autosaved')}
            maxLength={MAX_TEXT_LENGTH}
            scrollEnabled={false}
            contentStyle={styles.output}
            {...outputInput}
          />
        </SectionCard>
        {aiDraft.prompt !== '' && (
          <SectionCard title={t('yourPrompt')}>
            <AppText selectable color="secondaryText">
              {aiDraft.prompt}
            </AppText>
          </SectionCard>
        )}
      </ScrollContent>
    </WorkspaceScreen>
  );
}

export default function AiDraftScreen({ navigation, route }) {
  const { t } = useTranslation('assistant');
  return (
    <RecordScreen entityName="aiDrafts" path="/ai/drafts" id={route.params.aiDraftId} title={t('title')}>
      {(aiDraft) => <TextDraftEditor aiDraft={aiDraft} onDeleted={() => navigation.goBack()} />}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({ output: { minHeight: 280 } });
