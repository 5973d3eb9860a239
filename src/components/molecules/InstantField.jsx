import { getDateInZone, getInstantInZone, getTimeInZone } from '@truckside/domain/dates';
import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import Row from '@components/atoms/Row';
import { useCompany } from '@hooks/useMembership';
import { useScaledFlexStyle } from '@hooks/useScaledFlexStyle';
import { maxFontScales, minWidths } from '@themes/metrics';
import DateOrTimePicker from './DateOrTimePicker';
import FieldMessage from './FieldMessage';

/** Edits the instant in the Formik field `name`, in the company's time zone. `onChange` replaces setting the field. */
export default function InstantField({ name, dateLabel, timeLabel, onChange }) {
  const { timeZone } = useCompany();
  const [{ value }, { error }, { setValue }] = useField(name);
  const dateStyle = useScaledFlexStyle(minWidths.dateField, maxFontScales.control);
  const timeStyle = useScaledFlexStyle(minWidths.field, maxFontScales.control);
  const date = getDateInZone(value, timeZone);
  const time = getTimeInZone(value, timeZone);
  const setInstant = (nextDate, nextTime) => (onChange ?? setValue)(getInstantInZone(nextDate, nextTime, timeZone));

  return (
    <View>
      <Row wraps style={styles.row}>
        <View style={dateStyle}>
          <DateOrTimePicker
            mode="date"
            icon={null}
            label={dateLabel}
            value={date}
            onChange={(nextDate) => setInstant(nextDate, time)}
          />
        </View>
        <View style={timeStyle}>
          <DateOrTimePicker
            mode="time"
            icon={null}
            label={timeLabel}
            value={time}
            onChange={(nextTime) => setInstant(date, nextTime)}
          />
        </View>
      </Row>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-end' } });
