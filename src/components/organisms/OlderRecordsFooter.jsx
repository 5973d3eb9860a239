import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { translateError } from '@i18n/translations';

/** Takes the result of `useOlderRecords`. */
export default function OlderRecordsFooter({ hasMore, isLoading, error, loadMore }) {
  const { t } = useTranslation('sync');
  const { isOffline } = useSyncStatus();
  if (!hasMore) return null;
  return (
    <View>
      {(isOffline || error) && (
        <AppText isCentered variant="label" color="secondaryText">
          {isOffline ? t('olderOffline') : translateError(error)}
        </AppText>
      )}
      {!isOffline && (
        <AppButton
          variant="text"
          icon={error ? 'refresh' : 'history'}
          label={error ? t('common:retry') : t('showOlder')}
          isLoading={isLoading}
          onPress={loadMore}
        />
      )}
    </View>
  );
}
