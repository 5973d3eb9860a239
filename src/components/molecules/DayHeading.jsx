import { memo } from 'react';
import { useFormatter } from '@context/FormatterContext';
import { useToday } from '@hooks/useToday';
import ListHeading from './ListHeading';

function DayHeading({ date }) {
  return <ListHeading>{useFormatter().formatDayHeading(date, useToday())}</ListHeading>;
}

export default memo(DayHeading);
