import { isPromptRequired, MAX_PROMPT_LENGTH } from '@truckside/domain/aiDrafts';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import NoticeBanner from '@components/molecules/NoticeBanner';
import OutlinedInput from '@components/molecules/OutlinedInput';
import { useCompany } from '@hooks/useMembership';
import { useSyncStatus } from '@hooks/useSyncStatus';
import { translateError } from '@i18n/translations';
import { useAiDrafting } from './useAiDrafting';

/** A prompt, and the button that requests a draft from it and from `fields`. */
export default function PromptForm({
  fields,
  prompt,
  disabled,
  autoFocus,
  submitsOnMount,
  onPromptChange,
  onDrafted,
  onClose,
}) {
  const { t } = useTranslation('assistant');
  const { aiEnabled } = useCompany();
  const { isOffline } = useSyncStatus();
  const { requestDraft, isDrafting, error } = useAiDrafting(onDrafted);
  const [showsValidation, setShowsValidation] = useState(false);
  const isPromptMissing = isPromptRequired(fields) && prompt.trim() === '';

  function submitPrompt() {
    setShowsValidation(isPromptMissing);
    if (!isPromptMissing) requestDraft({ ...fields, prompt });
  }

  const handleMount = useEffectEvent(() => {
    if (submitsOnMount && aiEnabled && !isPromptMissing) requestDraft({ ...fields, prompt });
  });
  useEffect(() => handleMount(), []);

  function getNotice() {
    if (!aiEnabled) return { tone: 'neutral', icon: 'information-outline', message: t('errors.ai_not_configured') };
    if (isOffline || error?.code === 'unreachable') return { icon: 'cloud-off-outline', message: t('offline') };
    return error && { tone: 'danger', icon: 'alert-circle-outline', message: translateError(error) };
  }

  const notice = getNotice();
  return (
    <>
      <OutlinedInput
        multiline
        label={t(isPromptRequired(fields) ? 'fields.prompt' : 'fields.optionalPrompt')}
        hint={t(`examples.${fields.docType}`)}
        error={showsValidation && isPromptMissing ? t('common:validation.required') : undefined}
        maxLength={MAX_PROMPT_LENGTH}
        autoFocus={autoFocus}
        readOnly={isDrafting}
        value={prompt}
        onChangeText={onPromptChange}
      />
      {notice && <NoticeBanner isInset {...notice} />}
      <AppButton
        icon="creation-outline"
        label={t(isDrafting ? 'writing' : 'write')}
        isLoading={isDrafting}
        disabled={disabled || !aiEnabled}
        onPress={submitPrompt}
      />
      {onClose && <AppButton variant="text" label={t('common:close')} disabled={isDrafting} onPress={onClose} />}
    </>
  );
}
