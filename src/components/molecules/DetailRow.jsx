import { StyleSheet, View } from 'react-native';
import AppIcon from '@components/atoms/AppIcon';
import AppIconButton from '@components/atoms/AppIconButton';
import AppText from '@components/atoms/AppText';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import Touchable from '@components/atoms/Touchable';
import { spacing, targetSizes } from '@themes/metrics';

/** A labelled value in a card; nothing when `value` is empty. `action` is `{ icon, label, onPress }`. */
export default function DetailRow({ icon, label, value, description, action, onPress }) {
  if (!value) return null;
  const Content = onPress ? Touchable : View;
  return (
    <Row gap="xs" style={action && styles.rowWithAction}>
      <Content style={styles.content} onPress={onPress}>
        <AppIcon name={icon} />
        <Fill>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText selectable={!onPress}>{value}</AppText>
          {Boolean(description) && (
            <AppText variant="label" color="secondaryText">
              {description}
            </AppText>
          )}
        </Fill>
        {onPress && !action && <AppIcon name="chevron-right" color="primary" />}
      </Content>
      {action && <AppIconButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  rowWithAction: { marginRight: -spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: targetSizes.standard,
    paddingVertical: spacing.xs,
  },
});
