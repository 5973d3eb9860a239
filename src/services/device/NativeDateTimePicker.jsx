import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, StyleSheet } from 'react-native';
import { Button, Dialog, useTheme } from 'react-native-paper';
import { maxFontScales, radii, spacing, targetSizes } from '@themes/metrics';

// The pickers work in the phone's time zone, so only wall-clock fields pass in and out of them.
const VALUE_CONVERTERS = {
  date: { toDate: (value) => parseISO(`${value}T12:00`), fromDate: (date) => lightFormat(date, 'yyyy-MM-dd') },
  time: { toDate: (value) => parseISO(`2000-01-15T${value}`), fromDate: (date) => lightFormat(date, 'HH:mm') },
};

function AndroidPicker({ mode, initialDate, onConfirm, onDismiss }) {
  const openPicker = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialDate,
      onValueChange: (event, date) => onConfirm(date),
      onDismiss,
    });
  });
  useEffect(() => {
    openPicker();
  }, []);
  return null;
}

function IosPicker({ title, mode, initialDate, onConfirm, onDismiss }) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  return (
    <Modal transparent>
      <Dialog visible testID="dialog" style={styles.dialog} onDismiss={onDismiss}>
        <Dialog.Title maxFontSizeMultiplier={maxFontScales.control}>{title}</Dialog.Title>
        <SystemPicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedDate}
          locale={mode === 'date' ? i18n.language : undefined}
          accentColor={theme.colors.primary}
          themeVariant={theme.dark ? 'dark' : 'light'}
          style={styles.picker}
          onValueChange={(event, date) => setSelectedDate(date)}
        />
        <Dialog.Actions>
          <Button maxFontSizeMultiplier={maxFontScales.control} contentStyle={styles.button} onPress={onDismiss}>
            {t('cancel')}
          </Button>
          <Button
            maxFontSizeMultiplier={maxFontScales.control}
            contentStyle={styles.button}
            onPress={() => onConfirm(selectedDate)}
          >
            {t('ok')}
          </Button>
        </Dialog.Actions>
      </Dialog>
    </Modal>
  );
}

/** Shows the system picker while mounted. `value` is YYYY-MM-DD when `mode` is "date", and HH:mm when it is "time". */
export default function NativeDateTimePicker({ title, mode, value, onConfirm, onDismiss }) {
  const { toDate, fromDate } = VALUE_CONVERTERS[mode];
  const Picker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
  return (
    <Picker
      title={title}
      mode={mode}
      initialDate={toDate(value)}
      onConfirm={(date) => onConfirm(fromDate(date))}
      onDismiss={onDismiss}
    />
  );
}

const styles = StyleSheet.create({
  dialog: { marginHorizontal: spacing.sm, borderRadius: radii.card },
  // The picker sets its own width, which can exceed the dialog's on a narrow screen.
  picker: { alignSelf: 'center', maxWidth: '100%' },
  button: { minWidth: targetSizes.large, minHeight: targetSizes.standard },
});
