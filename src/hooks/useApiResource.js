import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

/**
 * Fetches `url` when it changes and when the screen gains focus. Returns `{ data, error, reload }`. `data` survives a
 * failed reload, so that a form built on it keeps its input.
 */
export function useApiResource(api, url, { debounceMilliseconds = 0 } = {}) {
  const [data, setData] = useState(null);
  const [error, setError] = useState(null);
  const abortControllerRef = useRef(null);

  const reload = useCallback(async () => {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setError(null);
    await api.sendRequest({ url, signal }).then(setData, (fetchError) => signal.aborted || setError(fetchError));
  }, [api, url]);

  useFocusEffect(
    useCallback(() => {
      const timeoutId = setTimeout(reload, debounceMilliseconds);
      return () => {
        clearTimeout(timeoutId);
        abortControllerRef.current?.abort();
      };
    }, [reload, debounceMilliseconds]),
  );

  return { data, error, reload };
}
