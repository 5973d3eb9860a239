import { hasSignatureStroke, MAX_SIGNATURE_PATH_LENGTH, SIGNATURE_BOX } from '@truckside/domain/proofOfWork';
import { useField, useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import FieldMessage from '@components/molecules/FieldMessage';
import { useStyles } from '@hooks/useStyles';
import { maxFontScales, radii, spacing } from '@themes/metrics';
import SignatureImage from './SignatureImage';

function formatPoint({ x, y }, scale) {
  const convertCoordinate = (value, max) => Math.round(Math.min(Math.max(value * scale, 0), max));
  return `${convertCoordinate(x, SIGNATURE_BOX.width)} ${convertCoordinate(y, SIGNATURE_BOX.height)}`;
}

/** Draws the SVG path in the Formik field `name`. */
export default function SignatureField({ name }) {
  const { t } = useTranslation('signatures');
  const styles = useStyles(buildStyles);
  const [{ value: path }, { touched, error }, { setValue }] = useField(name);
  const { setFormikState } = useFormikContext();
  const [scale, setScale] = useState(1);

  // Several touch events can arrive between two renders, so each appends to the latest state.
  function appendCommands(commands) {
    setFormikState((state) => {
      const nextPath = state.values[name] + commands;
      if (nextPath.length > MAX_SIGNATURE_PATH_LENGTH || !nextPath.startsWith('M')) return state;
      return { ...state, values: { ...state.values, [name]: nextPath } };
    });
  }

  // With no minimum distance the gesture activates before the scroll view's. A segment of zero length draws a dot.
  const drawGesture = Gesture.Pan()
    .withTestId('signature-gesture')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => appendCommands(`M${formatPoint(event, scale)}L${formatPoint(event, scale)}`))
    .onUpdate((event) => appendCommands(`L${formatPoint(event, scale)}`));

  return (
    <View>
      <GestureDetector gesture={drawGesture}>
        <View
          accessible
          role="img"
          aria-label={t('signHere')}
          style={styles.pad}
          onLayout={(event) => setScale(SIGNATURE_BOX.width / event.nativeEvent.layout.width)}
        >
          <View style={styles.baseline}>
            <AppText
              variant="caption"
              color="secondaryText"
              selectable={false}
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {t('signHere')}
            </AppText>
          </View>
          <SignatureImage path={path} />
        </View>
      </GestureDetector>
      <FieldMessage error={touched && !hasSignatureStroke(path) ? error : undefined} />
      <AppButton variant="text" icon="eraser" label={t('clear')} disabled={path === ''} onPress={() => setValue('')} />
    </View>
  );
}

const buildStyles = (colors) =>
  StyleSheet.create({
    pad: {
      justifyContent: 'flex-end',
      aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height,
      borderWidth: 1,
      borderColor: colors.outline,
      borderRadius: radii.control,
      backgroundColor: colors.background,
    },
    baseline: { margin: spacing.lg, paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.outline },
  });
