import { useNavigation } from '@react-navigation/native';
import { describeCompany } from '@truckside/domain/portal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import EmptyState from '@components/molecules/EmptyState';
import ListRow from '@components/molecules/ListRow';
import LoadState from '@components/molecules/LoadState';
import SearchField from '@components/molecules/SearchField';
import ScreenFrame from '@components/organisms/ScreenFrame';
import ScrollContent from '@components/organisms/ScrollContent';
import CompanyRating from './CompanyRating';
import { usePortalResource } from './usePortalApi';

const DEBOUNCE_MILLISECONDS = 250;

function SearchResults({ query }) {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const url = `/portal/companies?query=${encodeURIComponent(query)}`;
  const { data, error, reload } = usePortalResource(url, { debounceMilliseconds: DEBOUNCE_MILLISECONDS });
  if (error || !data) return <LoadState error={error} onRetry={reload} />;
  if (data.items.length === 0) {
    return <EmptyState icon="magnify" title={t('search.noMatchesTitle')} message={t('search.noMatches')} />;
  }

  return (
    <>
      {data.items.map((company) => (
        <ListRow
          key={company.slug}
          isCard
          title={company.name}
          subtitle={describeCompany(company)}
          onPress={() => navigation.navigate('PortalCompany', { slug: company.slug })}
        >
          <CompanyRating company={company} />
        </ListRow>
      ))}
      {data.nextCursor && (
        <AppText isCentered variant="label" color="secondaryText">
          {t('search.moreMatches')}
        </AppText>
      )}
    </>
  );
}

export default function CompanySearchScreen() {
  const { t } = useTranslation('portal');
  const [query, setQuery] = useState('');
  return (
    <ScreenFrame title={t('search.title')}>
      <SearchField autoFocus placeholder={t('search.label')} value={query} onChangeText={setQuery} />
      <ScrollContent>
        {query.trim() ? (
          <SearchResults query={query.trim()} />
        ) : (
          <EmptyState icon="storefront-outline" title={t('search.promptTitle')} message={t('search.prompt')} />
        )}
      </ScrollContent>
    </ScreenFrame>
  );
}
