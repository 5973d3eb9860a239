import { MAX_LINE_DESCRIPTION_LENGTH } from '@truckside/domain/financialDocs';
import { calculateLineAmount } from '@truckside/domain/money';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import Row from '@components/atoms/Row';
import FieldRow from '@components/molecules/FieldRow';
import SwitchField from '@components/molecules/SwitchField';
import TextField from '@components/molecules/TextField';
import ValueRow from '@components/molecules/ValueRow';
import { useFormatter } from '@context/FormatterContext';
import { targetSizes } from '@themes/metrics';
import { isLineComplete, parseLineAmounts } from './financialDocForm';

/** The inputs of the line at `index`. `onDone` is called only when the line is complete. */
export default function LineFields({ index, onFocus, onDone, onRemove }) {
  const { t } = useTranslation('financialDocs');
  const { formatMoney } = useFormatter();
  const { values, setFieldTouched, setFieldValue } = useFormikContext();
  const line = values.lines[index];
  const parsedLine = parseLineAmounts(line);
  const name = `lines.${index}`;

  function finishLine() {
    Keyboard.dismiss();
    if (line.needsReview) setFieldValue(`${name}.needsReview`, undefined);
    if (isLineComplete(line)) onDone();
    else for (const field of ['desc', 'qty', 'unitPrice']) setFieldTouched(`${name}.${field}`);
  }

  return (
    <>
      <TextField
        multiline
        name={`${name}.desc`}
        label={t('fields.description')}
        maxLength={MAX_LINE_DESCRIPTION_LENGTH}
        autoFocus={line.desc === ''}
        contentStyle={styles.description}
        onFocus={onFocus}
      />
      <FieldRow>
        <TextField
          selectTextOnFocus
          name={`${name}.qty`}
          kind="decimal"
          label={t('fields.quantity')}
          onFocus={onFocus}
        />
        <TextField
          selectTextOnFocus
          name={`${name}.unitPrice`}
          kind="decimal"
          label={t('fields.unitPrice')}
          onFocus={onFocus}
        />
      </FieldRow>
      <SwitchField name={`${name}.taxable`} label={t('fields.taxable')} />
      {parsedLine && (
        <ValueRow
          isBold
          color="text"
          variant="body"
          label={t('lines.amount')}
          value={formatMoney(calculateLineAmount(parsedLine))}
        />
      )}
      <Row wraps style={styles.buttons}>
        <AppButton variant="dangerText" icon="delete-outline" label={t('lines.remove')} onPress={onRemove} />
        <AppButton variant="outlined" label={t('common:done')} onPress={finishLine} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  description: { minHeight: targetSizes.standard },
  buttons: { justifyContent: 'space-between' },
});
