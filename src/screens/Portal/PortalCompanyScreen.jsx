import { useNavigation } from '@react-navigation/native';
import { MAX_ADDRESS_LENGTH, MAX_TEXT_LENGTH } from '@truckside/domain/limits';
import { MAX_REQUEST_PHOTO_COUNT } from '@truckside/domain/requests';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import AppText from '@components/atoms/AppText';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import FormScreen from '@components/organisms/FormScreen';
import PhotoGrid from '@components/organisms/PhotoGrid';
import { useServices } from '@context/ServicesContext';
import { convertFileToPhoto } from '@repositories/photos';
import { createPhoneSchema, createRequiredTextSchema, deferTranslation } from '@utils/fieldSchemas';
import CompanyBanner from './CompanyBanner';
import CompanyReviews from './CompanyReviews';
import ContactButtons from './ContactButtons';
import ResourceScreen from './ResourceScreen';
import { usePortalApi } from './usePortalApi';

// Ten photos take minutes on a weak signal.
const UPLOAD_TIMEOUT_MILLISECONDS = 300_000;
const INITIAL_VALUES = { name: '', phone: '', address: '', details: '', photos: [] };

function createRequestSchema(country) {
  return object({
    name: createRequiredTextSchema(),
    phone: createPhoneSchema(country).required(deferTranslation('validation.required')),
    address: createRequiredTextSchema(MAX_ADDRESS_LENGTH),
    details: createRequiredTextSchema(MAX_TEXT_LENGTH),
  });
}

function PhotosField() {
  const { t } = useTranslation('portal');
  const [{ value: photos }, , { setValue }] = useField('photos');
  const remainingCount = MAX_REQUEST_PHOTO_COUNT - photos.length;
  const addFiles = (files) => setValue([...photos, ...files.map(convertFileToPhoto)]);
  return (
    <>
      <AppText variant="label" color="secondaryText">
        {t('request.photos', { photoCount: photos.length, max: MAX_REQUEST_PHOTO_COUNT })}
      </AppText>
      <PhotoGrid
        photos={photos}
        addTile={remainingCount > 0 && { maxCount: remainingCount, onPick: addFiles }}
        onRemove={({ id }) => setValue(photos.filter((photo) => photo.id !== id))}
      />
    </>
  );
}

function CompanyPage({ profile, source }) {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const api = usePortalApi();
  const { createId, localFiles } = useServices();
  const [id] = useState(createId);

  async function submitRequest({ photos, ...fields }) {
    const data = await localFiles.buildFormData({ ...fields, id, source, companySlug: profile.slug }, 'photos', photos);
    const { statusToken } = await api.sendRequest({
      method: 'POST',
      url: '/portal/requests',
      data,
      timeout: UPLOAD_TIMEOUT_MILLISECONDS,
    });
    navigation.replace('RequestStatus', { statusToken });
  }

  return (
    <FormScreen
      title="Truckside"
      initialValues={INITIAL_VALUES}
      schema={createRequestSchema(profile.country)}
      submitLabel={t('request.submit')}
      onSubmit={submitRequest}
    >
      <CompanyBanner company={profile} />
      <SectionCard title={t('request.title')}>
        <TextField name="name" kind="name" autoComplete="name" label={t('fields.name')} />
        <TextField name="phone" kind="phone" label={t('fields.phone')} />
        <TextField name="address" kind="address" label={t('fields.address')} />
        <TextField multiline name="details" label={t('fields.details')} />
        <PhotosField />
      </SectionCard>
      <ContactButtons company={profile} />
      <CompanyReviews profile={profile} />
    </FormScreen>
  );
}

export default function PortalCompanyScreen({ route }) {
  const { slug, source = 'portal' } = route.params;
  return (
    <ResourceScreen url={`/portal/companies/${slug}`}>
      {(profile) => <CompanyPage profile={profile} source={source} />}
    </ResourceScreen>
  );
}
