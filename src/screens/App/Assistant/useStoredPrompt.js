import { useEffect, useState } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { getAssistantStorage } from '@repositories/aiDrafts';
import { showErrorToast } from '@utils/toasts';

/** Returns `{ prompt, setPrompt, isLoaded }` for the prompt under `promptKey`, which survives a restart. */
export function useStoredPrompt(promptKey) {
  const workspace = useWorkspace();
  const [prompt, setPrompt] = useState(null);
  const storageKey = `prompts/${promptKey}`;

  useEffect(() => {
    getAssistantStorage(workspace)
      .readValue(storageKey)
      .then((storedPrompt) => setPrompt((typedPrompt) => typedPrompt ?? storedPrompt ?? ''), showErrorToast);
  }, [workspace, storageKey]);

  function storePrompt(text) {
    setPrompt(text);
    const storage = getAssistantStorage(workspace);
    (text === '' ? storage.removeKeys([storageKey]) : storage.writeValue(storageKey, text)).catch(showErrorToast);
  }

  return { prompt: prompt ?? '', setPrompt: storePrompt, isLoaded: prompt !== null };
}
