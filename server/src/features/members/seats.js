import { countOccupiedSeats } from '@truckside/domain/members';
import { eq } from 'drizzle-orm';
import { selectRecords } from '../../db/records.js';
import { ApiError } from '../../errors.js';
import { getCompany } from '../companies/service.js';
import { memberEntity } from './entity.js';
import { members } from './tables.js';

export async function assertSeatAvailable(context) {
  const { seatLimit } = await getCompany(context);
  const activeMembers = await selectRecords(context, memberEntity, eq(members.active, true));
  const occupiedSeatCount = countOccupiedSeats(activeMembers, context.now);
  if (occupiedSeatCount >= seatLimit) {
    throw new ApiError(402, 'seat_limit_reached', `${occupiedSeatCount} seats are occupied; seatLimit is ${seatLimit}`);
  }
}
