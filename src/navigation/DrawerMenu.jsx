import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppIcon from '@components/atoms/AppIcon';
import AppText from '@components/atoms/AppText';
import BrandMark from '@components/atoms/BrandMark';
import CountBadge from '@components/atoms/CountBadge';
import Fill from '@components/atoms/Fill';
import Row from '@components/atoms/Row';
import Touchable from '@components/atoms/Touchable';
import { useCompany, useCurrentMember, useIsAdmin } from '@hooks/useMembership';
import { useRecordSelector } from '@hooks/useRecords';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';
import { buildStyles } from './DrawerMenu.styles';

const HEADER_TEXT_PROPS = { color: 'onToolbar', numberOfLines: 2, maxFontSizeMultiplier: maxFontScales.compact };

function DrawerMenuItem({ route, isActive, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const member = useCurrentMember();
  const isListed = useRecordSelector((view) => route.isListed?.(view, member) ?? true);
  const badgeCount = useRecordSelector((view) => route.getBadgeCount?.(view, member));
  if (!isListed) return null;

  return (
    <Touchable
      role="link"
      aria-selected={isActive}
      style={[styles.item, isActive && styles.activeItem]}
      onPress={onPress}
    >
      <AppIcon name={route.icon} color={isActive ? 'primary' : 'secondaryText'} />
      <Fill>
        <AppText isBold={isActive} color={isActive ? 'primary' : 'text'}>
          {t(route.labelKey)}
        </AppText>
      </Fill>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

export default function DrawerMenu({ routes, activeRouteName, navigation }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const member = useCurrentMember();
  const company = useCompany();
  const showsSections = useIsAdmin();

  function openRoute(routeName) {
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  return (
    <Fill testID="drawer-menu">
      <Row gap="md" style={[styles.header, { paddingTop: insets.top + spacing.lg }]}>
        <BrandMark size={48} />
        <Fill>
          <AppText variant="heading" {...HEADER_TEXT_PROPS}>
            {company.name}
          </AppText>
          <AppText variant="label" {...HEADER_TEXT_PROPS}>
            {joinDetails(member.name, t(`team:roles.${member.role}`))}
          </AppText>
        </Fill>
      </Row>
      <ScrollView contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.sm }]}>
        {routes.map((route, index) => (
          <Fragment key={route.name}>
            {showsSections && route.section !== routes[index - 1]?.section && (
              <AppText isBold role="heading" variant="caption" color="secondaryText" style={styles.section}>
                {t(`drawerSections.${route.section}`)}
              </AppText>
            )}
            <DrawerMenuItem
              route={route}
              isActive={route.name === activeRouteName}
              onPress={() => openRoute(route.name)}
            />
          </Fragment>
        ))}
      </ScrollView>
    </Fill>
  );
}
