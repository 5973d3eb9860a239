import { useNavigation } from '@react-navigation/native';
import { isPositiveAmount } from '@truckside/domain/money';
import { PORTAL_REQUEST_SOURCES } from '@truckside/domain/requests';
import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import StatusBadge from '@components/atoms/StatusBadge';
import ListRow from '@components/molecules/ListRow';
import SectionCard from '@components/molecules/SectionCard';
import { useWorkspace } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useRecords, useRecordSelector } from '@hooks/useRecords';
import { updateCompany } from '@repositories/company';
import { getInvoiceSettings } from '@repositories/invoiceSettings';

/** It can be dismissed only when the dashboard `hasTiles`, so that the screen is never empty. */
export default function OnboardingCard({ hasTiles }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [dismissCard, isDismissing] = useAsyncAction(() => updateCompany(workspace, { onboardingDismissed: true }));
  const { taxRate, paymentInstructions, paymentLink } = useRecordSelector(getInvoiceSettings);
  const hasInvoiceSettings = isPositiveAmount(taxRate) || Boolean(paymentInstructions || paymentLink);
  const hasPortalRequest = useRecords('requests').some(({ source }) => PORTAL_REQUEST_SOURCES.includes(source));
  const steps = [
    { name: 'client', icon: 'account-box-outline', routeName: 'ClientForm', isDone: useRecords('clients').length > 0 },
    { name: 'import', icon: 'file-import-outline', routeName: 'Import', params: { importType: 'clients' } },
    { name: 'crew', icon: 'account-plus-outline', routeName: 'MemberForm', isDone: useRecords('members').length > 1 },
    { name: 'invoicing', icon: 'file-cog-outline', routeName: 'InvoiceSettings', isDone: hasInvoiceSettings },
    { name: 'portal', icon: 'qrcode', routeName: 'PortalSettings', isDone: hasPortalRequest },
    {
      name: 'workOrder',
      icon: 'clipboard-text-outline',
      routeName: 'WorkOrderForm',
      isDone: useRecords('workOrders').length > 0,
    },
  ];
  return (
    <SectionCard title={t('onboarding.title')}>
      {!hasTiles && <AppText color="secondaryText">{t('onboarding.message')}</AppText>}
      {steps.map(({ name, icon, routeName, params, isDone }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`onboarding.${name}.title`)}
          subtitle={isDone ? undefined : t(`onboarding.${name}.description`)}
          trailing={isDone && <StatusBadge tone="success" label={t('common:done')} />}
          onPress={() => navigation.navigate(routeName, params)}
        />
      ))}
      {hasTiles && (
        <AppButton variant="text" label={t('onboarding.dismiss')} isLoading={isDismissing} onPress={dismissCard} />
      )}
    </SectionCard>
  );
}
