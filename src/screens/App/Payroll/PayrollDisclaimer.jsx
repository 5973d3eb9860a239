import { useTranslation } from 'react-i18next';
import NoticeBanner from '@components/molecules/NoticeBanner';

export default function PayrollDisclaimer() {
  const { t } = useTranslation('payroll');
  return <NoticeBanner isInset tone="neutral" icon="information-outline" message={t('disclaimer')} />;
}
