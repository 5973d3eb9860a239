import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppIconButton from '@components/atoms/AppIconButton';
import { useStyles } from '@hooks/useStyles';
import { radii, spacing } from '@themes/metrics';
import { getCardStyle } from '@themes/surfaces';
import UnreadBadge from './UnreadBadge';

export default function ScrollToLatestButton({ threadId, onPress }) {
  const { t } = useTranslation('messages');
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.container}>
      <AppIconButton icon="chevron-double-down" label={t('scrollToLatest')} onPress={onPress} />
      <View style={styles.badge}>
        <UnreadBadge threadId={threadId} />
      </View>
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    container: {
      ...getCardStyle(colors),
      position: 'absolute',
      right: spacing.lg,
      bottom: spacing.md,
      borderRadius: radii.pill,
    },
    badge: { position: 'absolute', top: -spacing.sm, right: -spacing.xs, pointerEvents: 'none' },
  });
