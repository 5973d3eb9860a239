import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Touchable from '@components/atoms/Touchable';
import { useAppearance } from '@context/AppearanceContext';
import { useFormatter } from '@context/FormatterContext';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, spacing } from '@themes/metrics';
import { getInitials } from '@utils/text';
import { buildStyles } from './TimeGrid.styles';
import { getItemTone, useCalendarItemDisplay } from './useCalendarItemDisplay';

const HIT_SLOP = { top: spacing.sm, bottom: spacing.sm };
const DETAIL_LINE_COUNT = 2;

/** Shows as much of `item` as fits in `lineCount` lines of text. `style` positions it. */
export default function TimeGridBlock({ item, lineCount, isNarrow, showsDate, style }) {
  const { t } = useTranslation('workOrders');
  const styles = useStyles(buildStyles);
  const { formatSchedule, formatTimeRange } = useFormatter();
  const { getItemTitle, listMemberNames, openItem } = useCalendarItemDisplay();
  const { strong, background, text } = useAppearance().colors.tones[getItemTone(item)];
  const showsDetails = lineCount > DETAIL_LINE_COUNT;
  const textProps = { variant: 'caption', color: text, maxFontSizeMultiplier: maxFontScales.compact };

  function listDetails() {
    if (isNarrow) return [listMemberNames(item).map(getInitials).join(' ')];
    const status = item.type === 'workOrder' && t(`statuses.${item.record.status}`);
    const formatInterval = showsDate ? formatSchedule : formatTimeRange;
    return [formatInterval(item.start, item.end), listMemberNames(item).join(', '), status].filter(Boolean);
  }

  return (
    <View style={style}>
      <Touchable
        hitSlop={showsDetails ? undefined : HIT_SLOP}
        style={[styles.block, { borderColor: strong, backgroundColor: background }]}
        onPress={() => openItem(item)}
      >
        <AppText numberOfLines={lineCount} {...textProps}>
          <AppText isBold {...textProps}>
            {getItemTitle(item)}
          </AppText>
          {showsDetails && `\n${listDetails().join('\n')}`}
        </AppText>
      </Touchable>
    </View>
  );
}
