import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import ActionSheet from '@components/molecules/ActionSheet';
import { useWorkspace } from '@context/SessionContext';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { deleteCalendarEvent } from '@repositories/calendarEvents';
import { buildDeleteConfirmation } from '@utils/confirmations';

const SCOPE_ICONS = { single: 'calendar-outline', following: 'calendar-arrow-right', all: 'calendar-multiple' };

/** Edit and Delete. For the occurrence of a series on `date`, each first asks how much of the series it applies to. */
export default function CalendarEventActions({ event, date }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [runAction] = useConfirmedAction();
  const [pendingOperation, setPendingOperation] = useState(null);

  const operations = {
    edit: (scope) => navigation.navigate('CalendarEventForm', { eventId: event.id, date, scope }),
    delete: (scope) =>
      runAction({
        confirmation: buildDeleteConfirmation(t(`scopes.${date ? scope : 'single'}.confirmDelete`)),
        action: () => deleteCalendarEvent(workspace, event, { date, scope }).then(() => navigation.goBack()),
        successMessage: t('deleted'),
      }),
  };

  const startOperation = (operation) => (date ? setPendingOperation(operation) : operations[operation]('all'));

  const listScopeItems = () =>
    Object.entries(SCOPE_ICONS).map(([scope, icon]) => ({
      icon,
      label: t(`scopes.${scope}.${pendingOperation}`),
      isDestructive: pendingOperation === 'delete',
      onPress: () => operations[pendingOperation](scope),
    }));

  return (
    <>
      <ActionBar>
        <AppButton
          variant="dangerText"
          icon="delete-outline"
          label={t('common:delete')}
          onPress={() => startOperation('delete')}
        />
        <AppButton icon="pencil-outline" label={t('editButton')} onPress={() => startOperation('edit')} />
      </ActionBar>
      {pendingOperation && <ActionSheet items={listScopeItems()} onDismiss={() => setPendingOperation(null)} />}
    </>
  );
}
