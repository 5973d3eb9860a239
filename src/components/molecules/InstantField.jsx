import { getDateInZone, getInstantInZone, getTimeInZone } from '@truckside/domain/dates';
import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import Row from '@components/atoms/Row';
import { useCompany } from '@hooks/useMembership';
import DateOrTimePicker from './DateOrTimePicker';
import FieldMessage from './FieldMessage';

/** Edits the instant in the Formik field `name`, in the company's time zone. `onChange` replaces setting the field. */
export default function InstantField({ name, dateLabel, timeLabel, onChange }) {
  const { timeZone } = useCompany();
  const [{ value }, { error }, { setValue }] = useField(name);
  const date = getDateInZone(value, timeZone);
  const time = getTimeInZone(value, timeZone);
  const setInstant = (nextDate, nextTime) => (onChange ?? setValue)(getInstantInZone(nextDate, nextTime, timeZone));

  return (
    <View>
      <Row style={styles.row}>
        <View style={styles.date}>
          <DateOrTimePicker
            mode="date"
            icon={null}
            label={dateLabel}
            value={date}
            onChange={(nextDate) => setInstant(nextDate, time)}
          />
        </View>
        <View style={styles.time}>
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

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  date: { flex: 5 },
  time: { flex: 4 },
});
