import * as Location from 'expo-location';

// An ambulance covers about 2 km in this time.
const MAX_POSITION_AGE_MS = 60_000;
const POSITION_TIMEOUT_MS = 8000;

/** expo-location has no timeout option and can wait indefinitely indoors. */
function getCurrentPositionOrNull() {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const location = {
  /** Resolves to `{ position }`, or to `{ failure }` with "denied" or "unavailable". */
  async locateDevice() {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { failure: 'denied' };
    const recentFix = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS }).catch(() => null);
    const fix = recentFix ?? (await getCurrentPositionOrNull());
    return fix ? { position: { lat: fix.coords.latitude, lng: fix.coords.longitude } } : { failure: 'unavailable' };
  },
};
