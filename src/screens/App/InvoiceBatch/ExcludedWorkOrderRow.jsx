import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconLabel from '@components/molecules/IconLabel';
import ListHeading from '@components/molecules/ListHeading';
import ListRow from '@components/molecules/ListRow';
import { useFormatter } from '@context/FormatterContext';
import { useRecord } from '@hooks/useRecords';
import { spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';

export default function ExcludedWorkOrderRow({ workOrder, hasHeading }) {
  const { t } = useTranslation('invoiceBatch');
  const navigation = useNavigation();
  const { formatInstantDate } = useFormatter();
  const client = useRecord('clients', workOrder.clientId);

  return (
    <View style={hasHeading && styles.section}>
      {hasHeading && <ListHeading>{t('excluded.title')}</ListHeading>}
      <ListRow
        isCard
        title={workOrder.title}
        subtitle={joinDetails(client?.name, formatInstantDate(workOrder.start))}
        onPress={() => navigation.navigate('WorkOrder', { workOrderId: workOrder.id })}
      >
        <IconLabel icon="alert-outline" color="warning" label={t(`excluded.${workOrder.reason}`)} />
      </ListRow>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.sm } });
