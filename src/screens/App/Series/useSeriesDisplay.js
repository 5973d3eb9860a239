import { getDateInZone } from '@truckside/domain/dates';
import { getSeriesStatus, listUnfinishedPauses } from '@truckside/domain/workOrderSeries';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@context/FormatterContext';
import { useCompany } from '@hooks/useMembership';
import { useToday } from '@hooks/useToday';
import { joinDetails } from '@utils/text';

const STATUS_TONES = { active: 'success', paused: 'warning', ended: 'neutral' };

/** Returns the texts that describe `series`. `limitsText` names its pauses and its last date. */
export function useSeriesDisplay(series) {
  const { t } = useTranslation('series');
  const { timeZone } = useCompany();
  const { formatDate, formatDateAs, formatTime } = useFormatter();
  const today = useToday();
  const status = getSeriesStatus(series, today);
  const { start, repeat, repeatUntil } = series;
  const startDate = getDateInZone(start, timeZone);
  const dayText =
    repeat === 'monthly' ? t('dayOfMonth', { day: formatDateAs(startDate, 'd') }) : formatDateAs(startDate, 'EEEE');

  return {
    status,
    badge: { label: t(`statuses.${status}`), tone: STATUS_TONES[status] },
    ruleText: joinDetails(t(`calendar:repeats.${repeat}`), dayText, formatTime(start)),
    limitsText: joinDetails(
      ...listUnfinishedPauses(series, today).flatMap(({ pausedFrom, resumesOn }) => [
        t('pausedFrom', { date: formatDate(pausedFrom) }),
        resumesOn && t('resumesOn', { date: formatDate(resumesOn) }),
      ]),
      repeatUntil && t('calendar:until', { date: formatDate(repeatUntil) }),
    ),
  };
}
