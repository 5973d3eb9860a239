import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, MAX_TRADE_COUNT } from '@truckside/domain/limits';
import { formatPhoneNumber } from '@truckside/domain/phoneNumbers';
import { useFormikContext } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { lazy, mixed, object } from 'yup';
import SectionCard from '@components/molecules/SectionCard';
import TextField from '@components/molecules/TextField';
import { getCountryOptions, getTimeZoneOptions, getWeekdayOptions } from '@i18n/regionOptions';
import {
  createEmailSchema,
  createPhoneSchema,
  createRequiredTextSchema,
  createTextSchema,
  deferTranslation,
} from '@utils/fieldSchemas';
import FormScreen from './FormScreen';
import SelectField from './SelectField';

const tradesSchema = mixed()
  .transform((text) =>
    text
      .split(',')
      .map((trade) => trade.trim())
      .filter(Boolean),
  )
  .default([])
  .test('size', deferTranslation('team:company.tooManyTrades'), (trades) => {
    return trades.length <= MAX_TRADE_COUNT && trades.every((trade) => trade.length <= MAX_NAME_LENGTH);
  });

const schema = lazy(({ country }) =>
  object({
    name: createRequiredTextSchema(),
    trades: tradesSchema,
    city: createTextSchema(),
    phone: createPhoneSchema(country),
    email: createEmailSchema(),
    address: createTextSchema(MAX_ADDRESS_LENGTH),
    currency: createTextSchema()
      .uppercase()
      .matches(/^[A-Z]{3}$/, deferTranslation('team:company.invalidCurrency')),
  }),
);

function RegionFields() {
  const { t, i18n } = useTranslation('team');
  const { country, timeZone } = useFormikContext().values;
  const countryOptions = useMemo(() => getCountryOptions(i18n.language), [i18n.language]);
  const timeZoneOptions = useMemo(
    () => getTimeZoneOptions(country, timeZone, i18n.language),
    [country, timeZone, i18n.language],
  );
  return (
    <SectionCard title={t('company.region')}>
      <SelectField name="country" label={t('company.country')} options={countryOptions} />
      <SelectField
        name="timeZone"
        label={t('company.timeZone')}
        hint={t('company.timeZoneHint')}
        options={timeZoneOptions}
      />
      <SelectField name="weekStartsOn" label={t('company.weekStartsOn')} options={getWeekdayOptions(i18n.language)} />
      <TextField name="currency" kind="code" label={t('company.currency')} />
    </SectionCard>
  );
}

export default function CompanyForm({ company, ...formProps }) {
  const { t } = useTranslation('team');
  const { name, city, address, country, timeZone, currency, weekStartsOn } = company;
  const initialValues = {
    name,
    city,
    address,
    country,
    timeZone,
    currency,
    weekStartsOn,
    trades: company.trades.join(', '),
    phone: company.phone ? formatPhoneNumber(company.phone, country) : '',
    email: company.email ?? '',
  };

  return (
    <FormScreen initialValues={initialValues} schema={schema} {...formProps}>
      <SectionCard>
        <TextField name="name" kind="name" label={t('company.name')} />
        <TextField name="trades" label={t('company.trades')} hint={t('company.tradesHint')} />
        <TextField name="city" kind="name" label={t('company.city')} />
      </SectionCard>
      <SectionCard title={t('company.contact')}>
        <TextField name="phone" kind="phone" label={t('common:fields.phone')} />
        <TextField name="email" kind="email" label={t('common:fields.email')} />
        <TextField name="address" kind="address" label={t('common:fields.address')} />
      </SectionCard>
      <RegionFields />
    </FormScreen>
  );
}
