import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '@components/atoms/Row';
import StatusBadge from '@components/atoms/StatusBadge';
import { spacing } from '@themes/metrics';

export default function TimeEntryFlags({ flags }) {
  const { t } = useTranslation('clock');
  if (flags.length === 0) return null;
  return (
    <Row wraps gap="xs" style={styles.flags}>
      {[...new Set(flags)].map((flag) => (
        <StatusBadge key={flag} tone="warning" label={t(`flags.${flag}`)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ flags: { marginTop: spacing.xs } });
