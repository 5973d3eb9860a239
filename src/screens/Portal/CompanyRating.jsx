import { describeRating } from '@truckside/domain/portal';
import { useTranslation } from 'react-i18next';
import AppText from '@components/atoms/AppText';
import Row from '@components/atoms/Row';
import StarRating from '@components/molecules/StarRating';

export default function CompanyRating({ company, starColor, textColor = 'secondaryText' }) {
  const { t } = useTranslation('portal');
  return (
    <Row wraps>
      {company.averageStars !== null && <StarRating stars={company.averageStars} color={starColor} />}
      <AppText variant="label" color={textColor}>
        {describeRating(company, t)}
      </AppText>
    </Row>
  );
}
