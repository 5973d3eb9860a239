import { memo } from 'react';
import { View } from 'react-native';
import { useCurrentTime } from '@hooks/useCurrentTime';
import { useFontScale } from '@hooks/useFontScale';
import { useCompany } from '@hooks/useMembership';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, spacing } from '@themes/metrics';
import { buildStyles, getMinuteOffset } from './TimeGrid.styles';
import TimeGridBlock from './TimeGridBlock';
import { getMinuteOfDay } from './timeGridLayout';

const LINE_HEIGHT = 16;

function CurrentTimeLine({ day }) {
  const styles = useStyles(buildStyles);
  const { timeZone } = useCompany();
  const now = useCurrentTime().toISOString();
  if (now < day.start || now >= day.end) return null;
  return <View style={[styles.currentTimeLine, { top: getMinuteOffset(getMinuteOfDay(now, day, timeZone)) }]} />;
}

function TimeGridColumn({ day, isNarrow }) {
  const styles = useStyles(buildStyles);
  const lineHeight = LINE_HEIGHT * useFontScale(maxFontScales.compact);

  function renderBlock({ item, startMinute, endMinute, columnIndex, columnCount }) {
    const height = getMinuteOffset(endMinute - startMinute);
    const position = {
      top: getMinuteOffset(startMinute),
      height,
      left: `${(100 * columnIndex) / columnCount}%`,
      width: `${100 / columnCount}%`,
    };
    return (
      <TimeGridBlock
        key={item.id}
        item={item}
        lineCount={Math.floor((height - spacing.sm) / lineHeight)}
        isNarrow={isNarrow}
        showsDate={item.start < day.start}
        style={[styles.timedBlock, position]}
      />
    );
  }

  return (
    <View style={[styles.dayColumn, { width: day.width }]}>
      {day.blocks.map(renderBlock)}
      <CurrentTimeLine day={day} />
    </View>
  );
}

export default memo(TimeGridColumn);
