import { canRetryMutation } from './failedMutations';

test.each([
  ['storage_quota_exceeded', true],
  ['file_missing', false],
])('a failure with the code %s can be retried: %s', (code, expectedResult) => {
  expect(canRetryMutation({ failure: { code } })).toBe(expectedResult);
});
