import { summarizeDocument } from '@truckside/domain/portal';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import StatusBadge from '@components/atoms/StatusBadge';
import NoticeBanner from '@components/molecules/NoticeBanner';
import SectionCard from '@components/molecules/SectionCard';
import ValueRow from '@components/molecules/ValueRow';
import { useFormatter } from '@context/FormatterContext';

export default function DocumentSummaryCard({ portalDoc }) {
  const { t } = useTranslation('portal');
  const { badge, finalTotal, details, answerText } = summarizeDocument(portalDoc, t, useFormatter());
  return (
    <SectionCard>
      <Row>
        <StatusBadge {...badge} />
      </Row>
      {portalDoc.title !== '' && <AppText variant="heading">{portalDoc.title}</AppText>}
      <View accessible>
        <AppText adjustsFontSizeToFit numberOfLines={1} variant="headline">
          {finalTotal.value}
        </AppText>
        <AppText variant="label" color="secondaryText">
          {finalTotal.label}
        </AppText>
      </View>
      <Divider />
      {details.map(({ label, value }) => (
        <ValueRow key={label} label={label} value={value} />
      ))}
      {answerText && <NoticeBanner isInset icon="draw-pen" tone={badge.tone} message={answerText} />}
    </SectionCard>
  );
}
