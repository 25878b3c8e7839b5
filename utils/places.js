import { computeDistanceKm } from './geo';
import { joinPhrases } from './text';

const NEARBY_CITY_RADIUS_KM = 30;

/** The list is required here, not imported, so that it is not evaluated at startup. Most populous first. */
export function loadCities() {
  return require('../assets/data/cities.json').map(([name, state, lat, lng]) => ({ name, state, lat, lng }));
}

export function toHospitalPlace({ id, name, city, state, lat, lng }) {
  return { hospitalId: id, name, city, state, lat, lng };
}

export function formatLocality({ city, state }) {
  return joinPhrases(city, state);
}

/** A city's name includes its state, because a project stores only the name. */
export function toOrigin({ hospitalId = null, name, city, state, lat, lng }) {
  return hospitalId
    ? { hospitalId, lat, lng, name, locality: formatLocality({ city, state }) }
    : { hospitalId, lat, lng, name: joinPhrases(name, state) };
}

/** Names a GPS position after the nearest city, so that teammates can tell where the patient is. */
export function toGpsOrigin(position) {
  let name = 'GPS location';
  let minDistanceKm = NEARBY_CITY_RADIUS_KM;
  for (const city of loadCities()) {
    const distanceKm = computeDistanceKm(position, city);
    if (distanceKm < minDistanceKm) {
      minDistanceKm = distanceKm;
      name = `GPS near ${city.name}, ${city.state}`;
    }
  }
  return { ...position, hospitalId: null, name, isFromGps: true };
}
