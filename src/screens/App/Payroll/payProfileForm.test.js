import { payProfileFormSchema } from './payProfileForm';

test('a percent deduction accepts a decimal comma before three places', () => {
  const deductions = [{ name: 'State tax', type: 'percent', value: '3,075' }];

  expect(payProfileFormSchema.validateSyncAt('deductions', { deductions })).toMatchObject([{ value: '3.075' }]);
});
