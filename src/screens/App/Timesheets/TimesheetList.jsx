import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Fill from '@components/atoms/Fill';
import FloatingAddButton from '@components/atoms/FloatingAddButton';
import RecordList from '@components/organisms/RecordList';
import { useIsAdmin } from '@hooks/useMembership';
import { spacing } from '@themes/metrics';
import WeekSelector from './WeekSelector';

/** One week's rows under the week selector and `notices`. Admins can add an entry, for `memberId` if given. */
export default function TimesheetList({ week, memberId, notices, emptyMessage, ...listProps }) {
  const { t } = useTranslation('timesheets');
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const openForm = () => navigation.navigate('TimeEntryForm', { memberId, date: week.newEntryDate });
  return (
    <Fill>
      <RecordList
        requiresOlderRecords
        ListHeaderComponent={
          <View style={styles.header}>
            <WeekSelector week={week} />
            {notices}
          </View>
        }
        olderRecords={week.olderRecords}
        emptyState={{ icon: 'timer-outline', title: t('emptyWeek'), message: emptyMessage }}
        {...listProps}
      />
      {isAdmin && <FloatingAddButton label={t('form.addTitle')} onPress={openForm} />}
    </Fill>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm } });
