const GPS_TIMEOUT_MILLISECONDS = 5_000;

/** Returns the phone's position, or null when permission is denied, location is off, or GPS times out. */
export async function captureLocation(locationService) {
  let timeoutId;
  try {
    if (!(await locationService.requestPermission())) return null;
    const timeoutPromise = new Promise((resolve) => {
      timeoutId = setTimeout(() => resolve(null), GPS_TIMEOUT_MILLISECONDS);
    });
    return await Promise.race([locationService.getPosition(), timeoutPromise]);
  } catch {
    return null;
  } finally {
    clearTimeout(timeoutId);
  }
}
