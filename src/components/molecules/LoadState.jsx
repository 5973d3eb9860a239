import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppearance } from '@context/AppearanceContext';
import { useReconnectEffect } from '@hooks/useReconnectEffect';
import { translateError } from '@i18n/translations';
import { spacing } from '@themes/metrics';
import { isRefusal } from '@utils/errors';
import EmptyState from './EmptyState';

/** The placeholder of content that is not loaded: a spinner, or `error`, which a button or a reconnect retries. */
export default function LoadState({ error, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const canRetry = error && !isRefusal(error);
  useReconnectEffect(() => canRetry && onRetry());

  if (!error)
    return <ActivityIndicator aria-label={t('loading')} size="large" color={colors.primary} style={styles.spinner} />;
  return (
    <EmptyState
      icon={error.code === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('loadFailed')}
      message={translateError(error)}
      action={canRetry && { label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: spacing.xxxl } });
