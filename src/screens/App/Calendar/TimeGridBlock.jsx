import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '@components/atoms/AppText';
import Touchable from '@components/atoms/Touchable';
import { useAppearance } from '@context/AppearanceContext';
import { useFormatter } from '@context/FormatterContext';
import { useStyles } from '@hooks/useStyles';
import { spacing } from '@themes/metrics';
import { getInitials } from '@utils/text';
import { buildStyles } from './TimeGrid.styles';
import { getItemTone, useCalendarItemDisplay } from './useCalendarItemDisplay';

const HIT_SLOP = { top: spacing.sm, bottom: spacing.sm };
const DETAIL_LINE_COUNT = 2;

/** Shows as much of `item` as fits in `lineCount` lines of text. `style` positions it. */
export default function TimeGridBlock({ item, lineCount, isNarrow, style }) {
  const { t } = useTranslation('workOrders');
  const styles = useStyles(buildStyles);
  const { formatTimeRange } = useFormatter();
  const { getItemTitle, listMemberNames, openItem } = useCalendarItemDisplay();
  const { strong, background, text } = useAppearance().colors.tones[getItemTone(item)];
  const showsDetails = lineCount > DETAIL_LINE_COUNT;

  function listDetails() {
    if (isNarrow) return [listMemberNames(item).map(getInitials).join(' ')];
    const status = item.type === 'workOrder' && t(`statuses.${item.record.status}`);
    return [formatTimeRange(item.start, item.end), listMemberNames(item).join(', '), status].filter(Boolean);
  }

  return (
    <View style={style}>
      <Touchable
        hitSlop={showsDetails ? undefined : HIT_SLOP}
        style={[styles.block, { borderColor: strong, backgroundColor: background }]}
        onPress={() => openItem(item)}
      >
        <AppText isBold variant="caption" color={text} numberOfLines={lineCount}>
          {getItemTitle(item)}
        </AppText>
        {showsDetails && (
          <AppText variant="caption" color={text}>
            {listDetails().join('\n')}
          </AppText>
        )}
      </Touchable>
    </View>
  );
}
