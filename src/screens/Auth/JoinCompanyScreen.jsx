import { INVITE_CODE_LENGTH, normalizeInviteCode } from '@truckside/domain/inviteCodes';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useSession } from '@context/SessionContext';
import { createRequiredTextSchema, deferTranslation } from '@utils/fieldSchemas';

const schema = object({
  inviteCode: createRequiredTextSchema()
    .transform(normalizeInviteCode)
    .length(INVITE_CODE_LENGTH, deferTranslation('auth:join.invalidLength')),
});

export default function JoinCompanyScreen() {
  const { t } = useTranslation('auth');
  const { acceptInvite } = useSession();
  return (
    <FormScreen
      title={t('join.title')}
      initialValues={{ inviteCode: '' }}
      schema={schema}
      submitLabel={t('join.submit')}
      onSubmit={({ inviteCode }) => acceptInvite(inviteCode)}
    >
      <SectionCard>
        <AppText color="secondaryText">{t('join.instructions')}</AppText>
        <TextField autoFocus name="inviteCode" kind="code" label={t('team:invite.code')} />
      </SectionCard>
    </FormScreen>
  );
}
