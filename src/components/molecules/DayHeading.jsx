import { useFormatter } from '@context/FormatterContext';
import { useToday } from '@hooks/useToday';
import ListHeading from './ListHeading';

export default function DayHeading({ date }) {
  return <ListHeading>{useFormatter().formatDayHeading(date, useToday())}</ListHeading>;
}
