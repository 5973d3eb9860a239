import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useCompany, useCurrentMember } from '@hooks/useMembership';
import { useRecord } from '@hooks/useRecords';
import { useTextComposer } from '@hooks/useTextComposer';
import { spacing } from '@themes/metrics';

/** "On my way": opens a prefilled text to the work order's client. Renders nothing if the client has no phone. */
export default function ArrivalTextButton({ workOrder }) {
  const { t } = useTranslation('dispatch');
  const company = useCompany();
  const member = useCurrentMember();
  const client = useRecord('clients', workOrder.clientId);
  const composeText = useTextComposer();
  const [openComposer] = useAsyncAction(() =>
    composeText(client.phone, t('arrival.message', { name: member.name, company: company.name })),
  );

  if (!client?.phone) return null;
  return (
    <AppButton
      variant="text"
      icon="truck-fast-outline"
      label={t('arrival.label')}
      accessibilityHint={client.name}
      style={styles.button}
      onPress={openComposer}
    />
  );
}

const styles = StyleSheet.create({ button: { marginBottom: spacing.sm } });
