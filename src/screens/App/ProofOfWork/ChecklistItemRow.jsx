import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppIconButton from '@components/atoms/AppIconButton';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import Touchable from '@components/atoms/Touchable';
import PendingLabel from '@components/molecules/PendingLabel';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { useRecord } from '@hooks/useRecords';
import { deleteChecklistItem, toggleChecklistItem } from '@repositories/checklists';
import { spacing, targetSizes } from '@themes/metrics';
import { buildDeleteConfirmation } from '@utils/confirmations';
import { joinDetails } from '@utils/text';

export default function ChecklistItemRow({ item, isEditing }) {
  const { t } = useTranslation('checklists');
  const workspace = useWorkspace();
  const { formatRecentTime } = useFormatter();
  const [runAction] = useConfirmedAction();
  const checkingMember = useRecord('members', item.checkedBy);
  const isChecked = item.checkedAt !== null;

  const toggleItem = () => runAction({ action: () => toggleChecklistItem(workspace, item) });
  const confirmDeletion = () =>
    runAction({
      confirmation: buildDeleteConfirmation(t('deleteItem.title'), { message: item.text }),
      action: () => deleteChecklistItem(workspace, item),
    });

  return (
    <Row>
      <Touchable role="checkbox" aria-checked={isChecked} style={styles.checkbox} onPress={toggleItem}>
        <AppIcon
          size={28}
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={isChecked ? 'success' : 'secondaryText'}
        />
        <Fill>
          <AppText>{item.text}</AppText>
          {isChecked && !item.isPending && (
            <AppText variant="caption" color="secondaryText">
              {joinDetails(checkingMember?.name, formatRecentTime(item.checkedAt))}
            </AppText>
          )}
          {item.isPending && <PendingLabel />}
        </Fill>
      </Touchable>
      {isEditing && (
        <AppIconButton
          icon="delete-outline"
          color="danger"
          label={t('deleteItem.label', { text: item.text })}
          onPress={confirmDeletion}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: targetSizes.standard },
});
