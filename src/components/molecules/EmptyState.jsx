import { StyleSheet, View } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import { useStyles } from '@hooks/useStyles';
import { radii, spacing } from '@themes/metrics';

/**
 * Render it in a list or a ScrollContent, because large text can make it taller than the screen. `action` holds the props
 * of the button for the next step, and `secondaryAction` those of an alternative.
 */
export default function EmptyState({ icon, title, message, action, secondaryAction }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <AppIcon name={icon} size={36} color="primary" />
      </View>
      <AppText isCentered role="heading" variant="heading">
        {title}
      </AppText>
      {message && (
        <AppText isCentered color="secondaryText">
          {message}
        </AppText>
      )}
      {action && <AppButton style={styles.action} {...action} />}
      {secondaryAction && <AppButton variant="text" {...secondaryAction} />}
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.xxl },
    iconCircle: {
      marginBottom: spacing.sm,
      padding: spacing.xl,
      borderRadius: radii.pill,
      backgroundColor: colors.selection,
    },
    action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
  });
