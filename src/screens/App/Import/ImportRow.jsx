import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import ListRow from '@components/molecules/ListRow';
import { useFormatter } from '@context/FormatterContext';
import { joinDetails } from '@utils/text';

/** A row of an import report: a record's `fields`, or a problem's `cause` and `value`. */
export default function ImportRow({ rowNumber, fields, cause, value }) {
  const { t } = useTranslation('imports');
  const { formatMoney, formatPhone } = useFormatter();
  const rowLabel = t('row', { rowNumber });

  if (cause) {
    return (
      <ListRow isCard icon="alert-circle-outline" title={rowLabel}>
        <AppText variant="label">{t(`causes.${cause}`, { value })}</AppText>
      </ListRow>
    );
  }

  const { name, unitPrice, taxable, description, phone, email, address, additionalAddresses } = fields;
  const lines = unitPrice
    ? [joinDetails(formatMoney(unitPrice), !taxable && t('financialDocs:lines.untaxed')), description]
    : [joinDetails(formatPhone(phone), email), address, ...additionalAddresses];
  return (
    <ListRow isCard title={name}>
      <AppText variant="label" color="secondaryText">
        {[...lines, rowLabel].filter(Boolean).join('\n')}
      </AppText>
    </ListRow>
  );
}
