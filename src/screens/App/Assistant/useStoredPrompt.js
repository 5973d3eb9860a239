import { useEffect, useState } from 'react';
import { useWorkspace } from '@context/SessionContext';
import { getAssistantStorage } from '@repositories/aiDrafts';
import { showErrorToast } from '@utils/toasts';

/** Returns `[prompt, setPrompt]` for a prompt that survives a restart. */
export function useStoredPrompt() {
  const workspace = useWorkspace();
  const [prompt, setPrompt] = useState(null);

  useEffect(() => {
    getAssistantStorage(workspace)
      .readValue('prompt')
      .then((storedPrompt) => setPrompt((typedPrompt) => typedPrompt ?? storedPrompt), showErrorToast);
  }, [workspace]);

  function storePrompt(text) {
    setPrompt(text);
    getAssistantStorage(workspace).writeValue('prompt', text).catch(showErrorToast);
  }

  return [prompt ?? '', storePrompt];
}
