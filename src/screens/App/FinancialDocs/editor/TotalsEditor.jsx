import { findAmountViolation } from '@truckside/domain/financialDocs';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FieldMessage from '@components/molecules/FieldMessage';
import FieldRow from '@components/molecules/FieldRow';
import SectionCard from '@components/molecules/SectionCard';
import SegmentedField from '@components/molecules/SegmentedField';
import TextField from '@components/molecules/TextField';
import TotalRows from '@components/molecules/TotalRows';
import { spacing } from '@themes/metrics';
import { calculateTypedAmounts } from './financialDocForm';

export default function TotalsEditor() {
  const { t } = useTranslation('financialDocs');
  const { values } = useFormikContext();
  const amounts = calculateTypedAmounts(values);
  const discountOptions = ['percent', 'amount'].map((value) => ({ value, label: t(`discount.types.${value}`) }));
  const violationCode = findAmountViolation(amounts);

  return (
    <SectionCard>
      <FieldRow style={styles.fields}>
        <TextField name="taxPercent" kind="decimal" label={t('fields.taxPercent')} />
        <TextField name="discount.value" kind="decimal" label={t(`discount.labels.${values.discount.type}`)} />
      </FieldRow>
      <SegmentedField name="discount.type" label={t('discount.type')} options={discountOptions} />
      {violationCode ? <FieldMessage error={t(`errors.${violationCode}`)} /> : <TotalRows financialDoc={amounts} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ fields: { marginBottom: spacing.xs } });
