import { createWorkOrderSchema } from './workOrderForm';

const schema = createWorkOrderSchema('UTC');
const start = '2027-03-01T08:00:00.000Z';

test.each([
  ['weekly', '2028-03-01T08:00:00.000Z'],
  ['none', '2028-03-02T08:00:00.000Z'],
])('repeat "%s" accepts the end %s', async (repeat, end) => {
  await expect(schema.validateAt('end', { repeat, start, end })).resolves.toBe(end);
});

test('a repeated visit of 367 days is invalid', async () => {
  const values = { repeat: 'weekly', start, end: '2028-03-02T08:00:00.000Z' };

  await expect(schema.validateAt('end', values)).rejects.toThrow('A visit can last up to 366 days.');
});
