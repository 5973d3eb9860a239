import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { showErrorToast } from '@utils/toasts';

const AUTOSAVE_DELAY_MILLISECONDS = 3_000;

/** Returns text input props that call `saveText` after a delay, on blur, on unmount and on an AppState change. */
export function useAutosavedText(savedText, saveText) {
  const [draftText, setDraftText] = useState(null);
  const unsavedTextRef = useRef(null);

  async function saveDraft() {
    const text = unsavedTextRef.current;
    unsavedTextRef.current = null;
    if (text === null || text.trim() === savedText) return;
    try {
      await saveText(text.trim());
    } catch (error) {
      unsavedTextRef.current ??= text;
      showErrorToast(error);
    }
  }

  const saveLatestDraft = useEffectEvent(saveDraft);
  useEffect(() => {
    const timeoutId = setTimeout(() => saveLatestDraft(), AUTOSAVE_DELAY_MILLISECONDS);
    return () => clearTimeout(timeoutId);
  }, [draftText]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveLatestDraft());
    return () => {
      subscription.remove();
      saveLatestDraft();
    };
  }, []);

  function handleChangeText(text) {
    unsavedTextRef.current = text;
    setDraftText(text);
  }

  return { value: draftText ?? savedText, onChangeText: handleChangeText, onBlur: saveDraft };
}
