import { useTranslation } from 'react-i18next';
import AppButton from '@components/atoms/AppButton';
import AppText from '@components/atoms/AppText';
import EmptyState from '@components/molecules/EmptyState';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import ScreenFrame from '@components/organisms/ScreenFrame';
import ScrollContent from '@components/organisms/ScrollContent';
import { REQUEST_STATUS_STYLES } from '@constants/requestStatuses';
import { useFormatter } from '@context/FormatterContext';
import { useServices } from '@context/ServicesContext';
import { useAsyncAction } from '@hooks/useAsyncAction';
import CompanyBanner from './CompanyBanner';
import ContactButtons from './ContactButtons';
import ResourceScreen from './ResourceScreen';
import ReviewButton from './ReviewButton';

function RequestStatus({ request: { company, status, statusUrl, createdAt, unsavedPhotoCount } }) {
  const { t } = useTranslation('portal');
  const { formatInstantDate } = useFormatter();
  const { shareText } = useServices();
  const [shareLink] = useAsyncAction(() => shareText(statusUrl));
  return (
    <ScreenFrame title={t('status.title')}>
      <ScrollContent>
        <CompanyBanner company={company} />
        <SectionCard>
          <EmptyState
            icon={REQUEST_STATUS_STYLES[status].icon}
            title={t(`status.${status}.title`)}
            message={t(`status.${status}.message`)}
          />
          <AppText isCentered variant="label" color="secondaryText">
            {t('status.sentOn', { date: formatInstantDate(createdAt) })}
          </AppText>
          {unsavedPhotoCount > 0 && (
            <NoticeBanner isInset icon="image-off-outline" message={t('status.unsavedPhotos')} />
          )}
          {status === 'completed' && <ReviewButton slug={company.slug} />}
        </SectionCard>
        <SectionCard>
          <AppText color="secondaryText">{t('status.keepLink')}</AppText>
          <AppButton icon="share-variant-outline" label={t('status.shareLink')} onPress={shareLink} />
        </SectionCard>
        <ContactButtons showsPageLink company={company} />
      </ScrollContent>
    </ScreenFrame>
  );
}

export default function RequestStatusScreen({ route }) {
  return (
    <ResourceScreen url={`/portal/requests/${route.params.statusToken}`}>
      {(request) => <RequestStatus request={request} />}
    </ResourceScreen>
  );
}
