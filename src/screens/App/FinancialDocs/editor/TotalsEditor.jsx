import { findAmountViolation } from '@truckside/domain/financialDocs';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import FieldMessage from '@components/molecules/FieldMessage';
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
      <Row style={styles.fields}>
        <Fill>
          <TextField name="taxPercent" kind="decimal" label={t('fields.taxPercent')} />
        </Fill>
        <Fill>
          <TextField name="discount.value" kind="decimal" label={t(`discount.labels.${values.discount.type}`)} />
        </Fill>
      </Row>
      <SegmentedField name="discount.type" label={t('discount.type')} options={discountOptions} />
      {violationCode ? <FieldMessage error={t(`errors.${violationCode}`)} /> : <TotalRows financialDoc={amounts} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start', marginBottom: spacing.xs } });
