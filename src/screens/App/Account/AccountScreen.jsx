import { useTranslation } from 'react-i18next';
import InitialsAvatar from '@components/atoms/InitialsAvatar';
import DetailRow from '@components/molecules/DetailRow';
import ListRow from '@components/molecules/ListRow';
import SectionCard from '@components/molecules/SectionCard';
import SegmentedControl from '@components/molecules/SegmentedControl';
import AccountActions from '@components/organisms/AccountActions';
import ScrollContent from '@components/organisms/ScrollContent';
import WorkspaceScreen from '@components/organisms/WorkspaceScreen';
import { useAppearance } from '@context/AppearanceContext';
import { useSession } from '@context/SessionContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import { useCompany, useCurrentMember } from '@hooks/useMembership';
import { LANGUAGE_NAMES } from '@i18n/translations';

export default function AccountScreen() {
  const { t } = useTranslation('account');
  const { session } = useSession();
  const member = useCurrentMember();
  const company = useCompany();
  const { preferences, updatePreferences } = useAppearance();
  const [savePreferences] = useAsyncAction(updatePreferences);

  const systemOption = { value: 'system', label: t('system') };
  const languageOptions = [systemOption, ...Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }))];
  const themeOptions = [systemOption, { value: 'light', label: t('light') }, { value: 'dark', label: t('dark') }];

  return (
    <WorkspaceScreen title={t('title')}>
      <ScrollContent>
        <SectionCard>
          <ListRow
            leading={<InitialsAvatar isLarge isHighlighted name={member.name} />}
            title={member.name}
            subtitle={session.user.email}
          />
          <DetailRow icon="storefront-outline" label={t(`team:roles.${member.role}`)} value={company.name} />
        </SectionCard>
        <SectionCard title={t('language')}>
          <SegmentedControl
            label={t('language')}
            options={languageOptions}
            value={preferences.language}
            onChange={(language) => savePreferences({ language })}
          />
        </SectionCard>
        <SectionCard title={t('theme')}>
          <SegmentedControl
            label={t('theme')}
            options={themeOptions}
            value={preferences.theme}
            onChange={(theme) => savePreferences({ theme })}
          />
        </SectionCard>
        <AccountActions />
      </ScrollContent>
    </WorkspaceScreen>
  );
}
