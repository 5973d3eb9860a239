import { expect, test } from 'vitest';
import { instantSchema } from './schemas.js';

test.each(['1970-01-01T00:00:00+01:00', '2200-12-31T23:30:00-01:00'])(
  'the instant %s is refused, because its year in UTC is out of range',
  (instant) => {
    expect(instantSchema.safeParse(instant).success).toBe(false);
  },
);
