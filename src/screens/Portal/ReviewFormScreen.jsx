import { MAX_REVIEW_LENGTH, MIN_REVIEW_LENGTH, STAR_VALUES } from '@truckside/domain/reviews';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { number, object } from 'yup';
import AppIcon from '@components/atoms/AppIcon';
import Row from '@components/atoms/Row';
import Touchable from '@components/atoms/Touchable';
import FieldMessage from '@components/molecules/FieldMessage';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import { useServices } from '@context/ServicesContext';
import { targetSizes } from '@themes/metrics';
import { createRequiredTextSchema, createTextSchema, deferTranslation } from '@utils/fieldSchemas';
import { showSuccessToast } from '@utils/toasts';
import { usePortalApi } from './usePortalApi';

const reviewSchema = object({
  stars: number().min(1, deferTranslation('portal:fieldErrors.stars')),
  text: createTextSchema(MAX_REVIEW_LENGTH).min(MIN_REVIEW_LENGTH, deferTranslation('portal:fieldErrors.text')),
  authorName: createRequiredTextSchema(),
});

function StarsField() {
  const { t } = useTranslation('portal');
  const [{ value }, { touched, error }, { setValue }] = useField('stars');
  return (
    <View role="radiogroup" aria-label={t('fields.stars')}>
      <Row gap="xs">
        {STAR_VALUES.map((stars) => (
          <Touchable
            key={stars}
            role="radio"
            aria-label={t('reviews.stars', { count: stars })}
            aria-checked={stars === value}
            onPress={() => setValue(stars)}
          >
            <AppIcon name={stars <= value ? 'star' : 'star-outline'} size={targetSizes.standard} color="warning" />
          </Touchable>
        ))}
      </Row>
      <FieldMessage error={touched ? error : undefined} />
    </View>
  );
}

export default function ReviewFormScreen({ navigation, route }) {
  const { t } = useTranslation('portal');
  const api = usePortalApi();
  const [id] = useState(useServices().createId);
  const { slug: companySlug, portalToken } = route.params;

  async function postReview(fields) {
    await api.sendRequest({
      method: 'POST',
      url: '/portal/reviews',
      data: { ...fields, id, companySlug, portalToken },
    });
    navigation.goBack();
    showSuccessToast(t('reviews.posted'));
  }

  return (
    <FormScreen
      title={t('reviews.write')}
      initialValues={{ stars: 0, text: '', authorName: '' }}
      schema={reviewSchema}
      submitLabel={t('reviews.submit')}
      onSubmit={postReview}
    >
      <SectionCard title={t('fields.stars')}>
        <StarsField />
        <TextField multiline name="text" label={t('fields.text')} />
        <TextField
          name="authorName"
          kind="name"
          autoComplete="name"
          label={t('fields.name')}
          hint={t('reviews.publicNotice')}
        />
      </SectionCard>
    </FormScreen>
  );
}
