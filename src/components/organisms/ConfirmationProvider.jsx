import { useCallback, useState } from 'react';
import AppDialog from '@components/molecules/AppDialog';
import { ConfirmationContext } from '@context/ConfirmationContext';

export default function ConfirmationProvider({ children }) {
  const [requests, setRequests] = useState([]);
  const [request] = requests;

  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequests((current) => [...current, { options, resolve }])),
    [],
  );

  function answerRequest(isConfirmed) {
    setRequests((current) => current.filter((candidate) => candidate !== request));
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <AppDialog {...request.options} onConfirm={() => answerRequest(true)} onDismiss={() => answerRequest(false)} />
      )}
    </ConfirmationContext>
  );
}
