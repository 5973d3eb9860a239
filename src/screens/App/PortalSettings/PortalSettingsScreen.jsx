import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ListHeading from '@components/molecules/ListHeading';
import RecordList from '@components/organisms/RecordList';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useCompany } from '@hooks/useMembership';
import { useOlderRecords } from '@hooks/useOlderRecords';
import { useRecords } from '@hooks/useRecords';
import { spacing } from '@themes/metrics';
import { sortByKey } from '@utils/collections';
import ModeratedReviewCard from './ModeratedReviewCard';
import PortalSwitchCard from './PortalSwitchCard';
import QrCodeCard from './QrCodeCard';

export default function PortalSettingsScreen() {
  const { t } = useTranslation('portalSettings');
  const company = useCompany();
  const reviews = sortByKey(useRecords('reviews'), (review) => review.createdAt, { isDescending: true });
  const olderRecords = useOlderRecords({ entityName: 'reviews', path: '/reviews', loadsAutomatically: true });

  const header = (
    <View style={styles.header}>
      <PortalSwitchCard isEnabled={company.portalEnabled} />
      {company.portalEnabled && <QrCodeCard company={company} />}
      <ListHeading>{t('portal:reviews.title')}</ListHeading>
    </View>
  );

  return (
    <WorkspaceScreen title={t('title')}>
      <RecordList
        data={reviews}
        olderRecords={olderRecords}
        ListHeaderComponent={header}
        emptyState={{
          icon: 'star-outline',
          title: t('portal:reviews.count', { count: 0 }),
          message: t('reviews.empty'),
        }}
        renderItem={({ item }) => <ModeratedReviewCard review={item} />}
      />
    </WorkspaceScreen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
