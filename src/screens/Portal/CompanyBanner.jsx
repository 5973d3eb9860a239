import { describeCompany } from '@truckside/domain/portal';
import { StyleSheet, View } from 'react-native';
import AppText from '@components/atoms/AppText';
import { useStyles } from '@hooks/useStyles';
import { spacing } from '@themes/metrics';
import CompanyRating from './CompanyRating';

/** Continues the toolbar. It is the first child of a ScrollContent, so it scrolls away to leave room for a keyboard. */
export default function CompanyBanner({ company }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.banner}>
      <AppText role="heading" variant="headline" color="onToolbar">
        {company.name}
      </AppText>
      <AppText color="onToolbar">{describeCompany(company)}</AppText>
      <CompanyRating company={company} starColor="accent" textColor="onToolbar" />
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    banner: {
      gap: spacing.xs,
      margin: -spacing.lg,
      marginBottom: spacing.xs,
      padding: spacing.lg,
      paddingTop: 0,
      backgroundColor: colors.toolbar,
    },
  });
