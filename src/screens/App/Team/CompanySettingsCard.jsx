import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListRow from '@components/molecules/ListRow';
import SectionCard from '@components/molecules/SectionCard';
import { useCompany, useCurrentMember } from '@hooks/useMembership';

const SETTINGS_LINKS = [
  {
    routeName: 'CompanyForm',
    icon: 'storefront-outline',
    titleKey: 'team:company.title',
    hintKey: 'team:company.hint',
  },
  {
    routeName: 'PortalSettings',
    icon: 'qrcode',
    titleKey: 'portalSettings:title',
    hintKey: 'portalSettings:hint',
  },
  {
    routeName: 'InvoiceSettings',
    icon: 'file-cog-outline',
    titleKey: 'financialDocs:settings.title',
    hintKey: 'financialDocs:settings.hint',
  },
  { routeName: 'PriceList', icon: 'tag-outline', titleKey: 'priceListItems:title', hintKey: 'priceListItems:hint' },
  {
    routeName: 'ChecklistTemplates',
    icon: 'format-list-checks',
    titleKey: 'checklists:templates.title',
    hintKey: 'checklists:templates.hint',
  },
  { routeName: 'Plan', icon: 'gauge', titleKey: 'plan:title', hintKey: 'plan:hint' },
];

const OWNER_SETTINGS_LINKS = [
  ...SETTINGS_LINKS,
  {
    routeName: 'CompanyData',
    icon: 'database-outline',
    titleKey: 'account:companyData.title',
    hintKey: 'account:companyData.hint',
  },
];

export default function CompanySettingsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const links = useCurrentMember().role === 'owner' ? OWNER_SETTINGS_LINKS : SETTINGS_LINKS;
  return (
    <SectionCard title={useCompany().name}>
      {links.map(({ routeName, icon, titleKey, hintKey }) => (
        <ListRow
          key={routeName}
          icon={icon}
          title={t(titleKey)}
          subtitle={t(hintKey)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </SectionCard>
  );
}
