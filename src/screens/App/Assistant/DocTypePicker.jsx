import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '@components/atoms/Row';
import Touchable from '@components/atoms/Touchable';
import IconLabel from '@components/molecules/IconLabel';
import { useStyles } from '@hooks/useStyles';
import { radii, spacing, targetSizes } from '@themes/metrics';
import { DOC_TYPE_ICONS } from './docTypeIcons';

export default function DocTypePicker({ docTypes, value, onChange }) {
  const { t } = useTranslation('assistant');
  const styles = useStyles(buildStyles);
  return (
    <Row wraps role="radiogroup" aria-label={t('fields.docType')}>
      {docTypes.map((docType) => (
        <Touchable
          key={docType}
          role="radio"
          aria-checked={docType === value}
          style={[styles.option, docType === value && styles.selectedOption]}
          onPress={() => onChange(docType)}
        >
          <IconLabel
            icon={DOC_TYPE_ICONS[docType]}
            label={t(`docTypes.${docType}`)}
            color={docType === value ? 'onPrimary' : 'text'}
          />
        </Touchable>
      ))}
    </Row>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    option: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: targetSizes.standard,
      paddingHorizontal: spacing.sm,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.control,
    },
    selectedOption: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
