import { useTranslation } from 'react-i18next';
import IconLabel from './IconLabel';

export default function PendingLabel() {
  const { t } = useTranslation('sync');
  return <IconLabel icon="cloud-upload-outline" variant="caption" label={t('waiting')} />;
}
