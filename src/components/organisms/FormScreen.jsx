import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { FormikProvider, setNestedObjectValues, useFormik } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import AppButton from '@components/atoms/AppButton';
import ActionBar from '@components/molecules/ActionBar';
import { useConfirmation } from '@context/ConfirmationContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { pickChangedFields } from '@utils/collections';
import { showWarningToast } from '@utils/toasts';
import ConnectionBanner from './ConnectionBanner';
import ScreenFrame from './ScreenFrame';
import ScrollContent from './ScrollContent';

/**
 * A screen that holds one Formik form, and asks before typed input is discarded.
 *
 * `onSubmit(fields, changedFields)` gets the values as cast by the Yup `schema`, and those among them that the user
 * changed. It navigates away when it succeeds; an error that it throws goes to `onError` (a toast by default), and the
 * input stays. `secondarySubmit` is `{ label, onSubmit }`, for a second way to submit. `validateValues` replaces
 * validation by `schema`, and `summary` stays visible above the buttons. `needsConnection` marks a member's form whose
 * write is not queued.
 */
export default function FormScreen({
  title,
  banner,
  needsConnection,
  initialValues,
  schema,
  validateValues,
  summary,
  submitLabel,
  submitIcon,
  submitVariant,
  onSubmit,
  secondarySubmit,
  onError,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const validation = validateValues ? { validate: validateValues } : { validationSchema: schema };
  const form = useFormik({ initialValues, ...validation });
  const isSavingRef = useRef(false);
  const [isSecondarySubmit, setIsSecondarySubmit] = useState(false);

  usePreventRemove(form.dirty, async ({ data }) => {
    const confirmation = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    };
    if (isSavingRef.current || (await requestConfirmation(confirmation))) navigation.dispatch(data.action);
  });

  const [submitForm, isSubmitting] = useAsyncAction(async (handleFields) => {
    Keyboard.dismiss();
    setIsSecondarySubmit(handleFields !== onSubmit);
    const errors = await form.validateForm();
    if (Object.keys(errors).length > 0) {
      await form.setTouched(setNestedObjectValues(errors, true), false);
      form.setStatus({ firstInvalidName: Object.keys(form.values).find((name) => errors[name]) });
      showWarningToast(t('validation.summary'));
      return;
    }

    const fields = schema.cast(form.values);
    isSavingRef.current = true;
    try {
      await handleFields(fields, pickChangedFields(schema.cast(form.initialValues, { assert: false }), fields));
    } finally {
      isSavingRef.current = false;
    }
  }, onError);

  const footer = (
    <ActionBar summary={summary}>
      {secondarySubmit && (
        <AppButton
          variant="outlined"
          label={secondarySubmit.label}
          disabled={isSubmitting}
          isLoading={isSubmitting && isSecondarySubmit}
          onPress={() => submitForm(secondarySubmit.onSubmit)}
        />
      )}
      <AppButton
        variant={submitVariant}
        icon={submitIcon}
        label={submitLabel ?? t('save')}
        disabled={isSubmitting}
        isLoading={isSubmitting && !isSecondarySubmit}
        onPress={() => submitForm(onSubmit)}
      />
    </ActionBar>
  );

  return (
    <FormikProvider value={form}>
      <ScreenFrame title={title}>
        {needsConnection && <ConnectionBanner />}
        {banner}
        <ScrollContent footer={footer}>{children}</ScrollContent>
      </ScreenFrame>
    </FormikProvider>
  );
}
