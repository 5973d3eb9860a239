import { findAmountViolation } from '@truckside/domain/financialDocs';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import FieldMessage from '@components/molecules/FieldMessage';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import TotalRows from '@components/molecules/TotalRows';
import { spacing } from '@themes/metrics';
import { calculateTypedAmounts } from './financialDocForm';

export default function TotalsEditor() {
  const { t } = useTranslation('financialDocs');
  const amounts = calculateTypedAmounts(useFormikContext().values);
  const violationCode = findAmountViolation(amounts);

  return (
    <SectionCard>
      <Row style={styles.fields}>
        <Fill>
          <TextField name="taxPercent" kind="decimal" label={t('fields.taxPercent')} />
        </Fill>
        <Fill>
          <TextField name="discount" kind="decimal" label={t('totals.discount')} placeholder="0.00" />
        </Fill>
      </Row>
      {violationCode ? <FieldMessage error={t(`errors.${violationCode}`)} /> : <TotalRows financialDoc={amounts} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start', marginBottom: spacing.xs } });
