import Toast from 'react-native-toast-message';
import { translateError } from '@i18n/translations';

const SUCCESS_DURATION_MILLISECONDS = 2_500;
const ERROR_DURATION_MILLISECONDS = 6_000;

export function showSuccessToast(text) {
  Toast.show({ type: 'success', text1: text, visibilityTime: SUCCESS_DURATION_MILLISECONDS });
}

export function showWarningToast(text) {
  Toast.show({ type: 'error', text1: text, visibilityTime: ERROR_DURATION_MILLISECONDS });
}

export function showErrorToast(error) {
  // An error with no code is a defect, and its stack would otherwise be lost.
  if (!error.code) console.error(error);
  showWarningToast(translateError(error));
}
