import { useTranslation } from 'react-i18next';
import DetailRow from '@components/molecules/DetailRow';
import { useSeriesDisplay } from './useSeriesDisplay';

export default function SeriesRow({ series, onPress }) {
  const { t } = useTranslation('series');
  const { ruleText, limitsText } = useSeriesDisplay(series);
  return <DetailRow icon="repeat" label={t('repeats')} value={ruleText} description={limitsText} onPress={onPress} />;
}
