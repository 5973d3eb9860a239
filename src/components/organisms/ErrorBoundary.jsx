import { Component, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Fill from '@components/atoms/Fill';
import EmptyState from '@components/molecules/EmptyState';
import { useAppearance } from '@context/AppearanceContext';
import { useServices } from '@context/ServicesContext';
import { translateError } from '@i18n/translations';
import ScrollContent from './ScrollContent';

function CrashNotice({ error, onRetry }) {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const { hideSplashScreen } = useServices();
  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <Fill style={{ backgroundColor: colors.background }}>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          title={t('loadFailed')}
          message={translateError(error)}
          action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
        />
      </ScrollContent>
    </Fill>
  );
}

/** Replaces the app with a retry button after a render error. Retrying reloads the session from storage. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    return error ? <CrashNotice error={error} onRetry={() => this.setState({ error: null })} /> : this.props.children;
  }
}
