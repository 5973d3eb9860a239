import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import StatusBadge from '@components/atoms/StatusBadge';
import ListRow from '@components/molecules/ListRow';
import SectionCard from '@components/molecules/SectionCard';
import { useRecords } from '@hooks/useRecords';

export default function OnboardingCard() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const steps = [
    { name: 'client', icon: 'account-box-outline', routeName: 'ClientForm', isDone: useRecords('clients').length > 0 },
    { name: 'import', icon: 'file-import-outline', routeName: 'Import', params: { importType: 'clients' } },
    { name: 'crew', icon: 'account-plus-outline', routeName: 'MemberForm', isDone: useRecords('members').length > 1 },
    { name: 'invoicing', icon: 'file-cog-outline', routeName: 'InvoiceSettings' },
    { name: 'portal', icon: 'qrcode', routeName: 'PortalSettings' },
    { name: 'workOrder', icon: 'clipboard-text-outline', routeName: 'WorkOrderForm' },
  ];
  return (
    <SectionCard title={t('onboarding.title')}>
      <AppText color="secondaryText">{t('onboarding.message')}</AppText>
      {steps.map(({ name, icon, routeName, params, isDone }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`onboarding.${name}.title`)}
          subtitle={t(`onboarding.${name}.description`)}
          trailing={isDone && <StatusBadge tone="success" label={t('common:done')} />}
          onPress={() => navigation.navigate(routeName, params)}
        />
      ))}
    </SectionCard>
  );
}
