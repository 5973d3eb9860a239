import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import EmptyState from '@components/molecules/EmptyState';
import LoadState from '@components/molecules/LoadState';
import NoticeBanner from '@components/molecules/NoticeBanner';
import ScreenFrame from '@components/organisms/ScreenFrame';
import ScrollContent from '@components/organisms/ScrollContent';
import { useServices } from '@context/ServicesContext';
import { useForegroundEffect } from '@hooks/useForegroundEffect';
import { showErrorToast } from '@utils/toasts';
import { findLinkTarget } from './linkTargets';

export default function QrScannerScreen({ navigation }) {
  const { t } = useTranslation('portal');
  const { qrScanner, openSettings } = useServices();
  const [hasPermission, setHasPermission] = useState(null);
  const [isCodeUnknown, setIsCodeUnknown] = useState(false);
  const hasNavigatedRef = useRef(false);

  useEffect(() => {
    qrScanner.requestPermission().then(setHasPermission, showErrorToast);
  }, [qrScanner]);
  useForegroundEffect(() => qrScanner.hasPermission().then(setHasPermission, showErrorToast));

  function openScannedLink(text) {
    if (hasNavigatedRef.current) return;
    const target = findLinkTarget(text);
    setIsCodeUnknown(!target);
    if (!target) return;
    hasNavigatedRef.current = true;
    navigation.replace(target.name, target.params);
  }

  function renderContent() {
    if (hasPermission === null) return <LoadState />;
    if (!hasPermission) {
      const action = { label: t('scan.openSettings'), onPress: openSettings };
      return (
        <ScrollContent>
          <EmptyState
            icon="camera-off-outline"
            title={t('scan.deniedTitle')}
            message={t('scan.deniedMessage')}
            action={action}
          />
        </ScrollContent>
      );
    }
    return (
      <>
        <NoticeBanner
          icon="qrcode-scan"
          tone={isCodeUnknown ? 'warning' : 'primary'}
          message={isCodeUnknown ? t('scan.unknownCode') : t('scan.hint')}
        />
        <qrScanner.ScannerView style={styles.camera} onScan={openScannedLink} />
      </>
    );
  }

  return (
    <ScreenFrame title={t('scan.title')}>
      {renderContent()}
      <ActionBar>
        <AppButton
          variant="outlined"
          icon="magnify"
          label={t('search.title')}
          onPress={() => navigation.replace('CompanySearch')}
        />
      </ActionBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
