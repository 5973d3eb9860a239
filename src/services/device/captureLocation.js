import { raceWithTimeout } from '@utils/timeouts';

const GPS_TIMEOUT_MILLISECONDS = 5_000;
// The permission prompt can stay open for hours. It must not hold the queue, or add a much later position to the tap.
const TOTAL_TIMEOUT_MILLISECONDS = 60_000;

async function requestPosition(locationService) {
  if (!(await locationService.requestPermission())) return null;
  return raceWithTimeout(locationService.getPosition(), GPS_TIMEOUT_MILLISECONDS);
}

/** Returns the phone's position, or null when permission is not granted, location is off, or GPS times out. */
export function captureLocation(locationService) {
  return raceWithTimeout(requestPosition(locationService), TOTAL_TIMEOUT_MILLISECONDS).catch(() => null);
}
