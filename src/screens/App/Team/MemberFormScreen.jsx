import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useFormatter } from '@context/FormatterContext';
import { useWorkspace } from '@context/SessionContext';
import { useInitialRecord } from '@hooks/useInitialRecord';
import { useCompany } from '@hooks/useMembership';
import { usePayProfile } from '@hooks/usePayProfile';
import { inviteMember, updateMember } from '@repositories/members';
import { createMoneySchema, createPhoneSchema, createRequiredTextSchema } from '@utils/fieldSchemas';
import { requiredMoneySchema } from '@utils/financialFields';
import { showSuccessToast } from '@utils/toasts';
import { useSeatLimitPrompt } from './useSeatLimitPrompt';

export default function MemberFormScreen({ navigation, route }) {
  const { t } = useTranslation('team');
  const workspace = useWorkspace();
  const { country } = useCompany();
  const { formatPhone } = useFormatter();
  const { handleMemberError } = useSeatLimitPrompt();
  const member = useInitialRecord('members', route.params?.memberId);
  const { currentRate } = usePayProfile(member?.id);
  // An empty field would delete the member's rate history.
  const rateSchema = currentRate ? requiredMoneySchema : createMoneySchema();

  async function saveMember(fields, changedFields) {
    if (member) {
      await updateMember(workspace, member.id, changedFields);
      navigation.goBack();
    } else {
      navigation.replace('Member', { memberId: (await inviteMember(workspace, fields)).id });
    }
    showSuccessToast(member ? t('common:saved') : t('invite.created'));
  }

  return (
    <FormScreen
      needsConnection
      title={member ? t('edit') : t('invite.title')}
      initialValues={{
        name: member?.name ?? '',
        phone: formatPhone(member?.phone),
        hourlyRate: currentRate ?? '',
      }}
      schema={object({
        name: createRequiredTextSchema(),
        phone: createPhoneSchema(country),
        hourlyRate: rateSchema,
      })}
      submitLabel={member ? t('common:save') : t('invite.submit')}
      onSubmit={saveMember}
      onError={handleMemberError}
    >
      <SectionCard>
        <TextField name="name" kind="name" label={t('common:fields.name')} autoFocus={!member} />
        <TextField name="phone" kind="phone" label={t('common:fields.phone')} />
        <TextField
          name="hourlyRate"
          kind="decimal"
          label={t('hourlyRate')}
          hint={currentRate ? t('payroll:rates.changeHint') : t('hourlyRateHint')}
        />
      </SectionCard>
    </FormScreen>
  );
}
