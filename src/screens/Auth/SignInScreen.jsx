import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import BrandMark from '@components/atoms/BrandMark';
import Row from '@components/atoms/Row';
import NoticeBanner from '@components/molecules/NoticeBanner';
import { useSession } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useStyles } from '@hooks/useStyles';
import { translateError } from '@i18n/translations';
import { spacing } from '@themes/metrics';
import { buildStyles } from './SignInScreen.styles';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { signIn, signOutCode } = useSession();
  const [error, setError] = useState(signOutCode && { code: signOutCode });

  const [startSignIn, isSigningIn] = useAsyncAction(() => {
    setError(null);
    return signIn();
  }, setError);

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <View style={[styles.brand, { paddingTop: insets.top + spacing.xxl }]}>
        <BrandMark size={88} />
        <AppText adjustsFontSizeToFit numberOfLines={1} role="heading" variant="display" color="onToolbar">
          Truckside
        </AppText>
        <AppText isCentered color="onToolbar">
          {t('tagline')}
        </AppText>
      </View>
      <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.xxxl }]}>
        {error && <NoticeBanner isInset icon="alert-circle-outline" message={translateError(error)} />}
        <AppButton
          icon="google"
          label={error?.code === 'unreachable' ? t('common:retry') : t('continueWithGoogle')}
          isLoading={isSigningIn}
          onPress={startSignIn}
        />
        <AppText isCentered variant="label" color="secondaryText" style={styles.portalPrompt}>
          {t('portal:signInPrompt')}
        </AppText>
        <Row wraps>
          <AppButton
            variant="outlined"
            icon="magnify"
            label={t('portal:search.title')}
            style={styles.portalButton}
            onPress={() => navigation.navigate('CompanySearch')}
          />
          <AppButton
            variant="outlined"
            icon="qrcode-scan"
            label={t('portal:scan.title')}
            style={styles.portalButton}
            onPress={() => navigation.navigate('QrScanner')}
          />
        </Row>
      </View>
    </ScrollView>
  );
}
