import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DetailRow from '@components/molecules/DetailRow';
import ListHeading from '@components/molecules/ListHeading';
import PendingLabel from '@components/molecules/PendingLabel';
import SectionCard from '@components/molecules/SectionCard';
import AddressRow from '@components/organisms/AddressRow';
import PhoneRow from '@components/organisms/PhoneRow';
import { useExternalLinks } from '@hooks/useExternalLinks';
import { getClientAddresses } from '@repositories/clients';
import ClientBalanceCard from '@screens/App/FinancialDocs/ClientBalanceCard';
import { spacing } from '@themes/metrics';

export default function ClientSummary({ client }) {
  const { t } = useTranslation();
  const { composeEmail } = useExternalLinks();
  const emailAction = {
    icon: 'send-outline',
    label: t('clients:sendEmail'),
    onPress: () => composeEmail(client.email),
  };

  return (
    <View style={styles.summary}>
      <SectionCard title={t('clients:contact')} accessory={client.isPending && <PendingLabel />}>
        <DetailRow icon="account-outline" label={t('fields.name')} value={client.name} />
        <PhoneRow phone={client.phone} />
        <DetailRow icon="email-outline" label={t('fields.email')} value={client.email} action={emailAction} />
        {getClientAddresses(client).map((address) => (
          <AddressRow key={address} address={address} />
        ))}
        <DetailRow icon="note-text-outline" label={t('fields.notes')} value={client.notes} />
      </SectionCard>
      <ClientBalanceCard clientId={client.id} />
      <ListHeading>{t('clients:jobs')}</ListHeading>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.md, paddingTop: spacing.xs } });
