import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import DateRangePicker from '@components/molecules/DateRangePicker';
import ListHeading from '@components/molecules/ListHeading';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import { useFormatter } from '@context/FormatterContext';
import { summarizeInvoiceBatch } from '@repositories/invoiceBatches';
import { spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';

/** `preview` is undefined until it is fetched. `invoices` are those of its invoices that are selected. */
export default function InvoiceBatchHeader({ period, preview, invoices, onChangePeriod }) {
  const { t } = useTranslation('invoiceBatch');
  const { formatDate, formatMoney } = useFormatter();
  const { workOrderIds, total } = summarizeInvoiceBatch(invoices);

  return (
    <View style={styles.header}>
      <SectionCard title={t('period')}>
        <DateRangePicker {...period} onChange={(firstDate, lastDate) => onChangePeriod({ firstDate, lastDate })} />
      </SectionCard>
      {preview?.earlierUnbilledDate && (
        <NoticeBanner
          isInset
          tone="primary"
          icon="history"
          message={t('earlierWork', { date: formatDate(preview.earlierUnbilledDate) })}
          onPress={() => onChangePeriod({ ...period, firstDate: preview.earlierUnbilledDate })}
        />
      )}
      {preview?.invoices.length > 0 && (
        <>
          <SectionCard>
            <AppText variant="headline">{formatMoney(total)}</AppText>
            <AppText variant="label" color="secondaryText">
              {joinDetails(t('visitCount', { count: workOrderIds.length }), t('taxIncluded'))}
            </AppText>
          </SectionCard>
          {preview.excludedWorkOrders.length > 0 && (
            <NoticeBanner
              isInset
              icon="alert-outline"
              message={t('excluded.notice', { count: preview.excludedWorkOrders.length })}
            />
          )}
          <ListHeading>{t('clients:title')}</ListHeading>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
