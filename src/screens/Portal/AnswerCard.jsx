import { MAX_NAME_LENGTH } from '@truckside/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import OutlinedInput from '@components/molecules/OutlinedInput';
import SectionCard from '@components/molecules/SectionCard';
import { useConfirmedAction } from '@hooks/useConfirmedAction';
import { usePortalApi } from './usePortalApi';

/** `onSettled` reloads the estimate, which after a refusal shows what changed. */
export default function AnswerCard({ documentUrl, version, onSettled }) {
  const { t } = useTranslation('portal');
  const api = usePortalApi();
  const [runAction, isSending] = useConfirmedAction();
  const [name, setName] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isNameMissing = name.trim() === '';

  function sendAnswer(verb, confirmation) {
    setHasSubmitted(true);
    if (isNameMissing) return;
    const request = { method: 'POST', url: `${documentUrl}/${verb}`, data: { name, version } };
    runAction({ confirmation, action: () => api.sendRequest(request).finally(onSettled) });
  }

  const declineEstimate = () =>
    sendAnswer('decline', {
      title: t('answer.declineTitle'),
      message: t('answer.declineMessage'),
      confirmLabel: t('answer.decline'),
      isDestructive: true,
    });

  return (
    <SectionCard title={t('answer.title')}>
      <OutlinedInput
        kind="name"
        autoComplete="name"
        label={t('fields.name')}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        error={hasSubmitted && isNameMissing ? t('fieldErrors.name') : undefined}
        onChangeText={setName}
      />
      <AppButton icon="check" label={t('answer.accept')} disabled={isSending} onPress={() => sendAnswer('accept')} />
      <AppButton variant="outlined" label={t('answer.decline')} disabled={isSending} onPress={declineEstimate} />
    </SectionCard>
  );
}
