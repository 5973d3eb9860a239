import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import { spacing } from '@themes/metrics';
import { joinDetails } from '@utils/text';
import ScheduleChangeLabel from './ScheduleChangeLabel';

// More rows would push the first work order's Clock in button off the screen.
const COLLAPSED_COUNT = 2;

export default function ScheduleChangesCard({ changes, onAcknowledge }) {
  const { t } = useTranslation('dispatch');
  const [isExpanded, setIsExpanded] = useState(false);
  const listedChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_COUNT);

  return (
    <SectionCard
      title={t('changes.title', { count: changes.length })}
      accessory={<AppButton variant="outlined" label={t('changes.acknowledge')} onPress={onAcknowledge} />}
      style={styles.card}
    >
      {listedChanges.map((change) => (
        <View key={change.entry.id} accessible>
          <AppText numberOfLines={2}>{joinDetails(change.entry.title, change.entry.address)}</AppText>
          <ScheduleChangeLabel change={change} />
        </View>
      ))}
      {listedChanges.length < changes.length && (
        <AppButton variant="text" label={t('changes.showAll')} onPress={() => setIsExpanded(true)} />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.md } });
