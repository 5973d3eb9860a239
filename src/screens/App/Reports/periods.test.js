import { getPresetPeriods } from './periods';

test.each([
  ['lastWeek', '2028-02-21', '2028-02-27'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['lastQuarter', '2027-10-01', '2027-12-31'],
  ['sixMonths', '2027-10-01', '2028-03-31'],
  ['lastYear', '2027-01-01', '2027-12-31'],
])('on 2028-03-01, %s is %s to %s', (presetName, firstDate, lastDate) => {
  expect(getPresetPeriods('2028-03-01', 1)[presetName]).toEqual({ firstDate, lastDate });
});
