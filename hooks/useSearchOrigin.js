import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useGpsOrigin } from './usePlaces';
import { computeDistanceKm } from '../utils/geo';

// A smaller move is GPS noise, and following it would reload the results and lose the scroll position.
const MIN_MOVE_KM = 0.5;

/** An origin that the user typed wins over a GPS fix, however late that arrives. */
function chooseOrigin(currentOrigin, gpsOrigin) {
  if (!currentOrigin || !gpsOrigin) return currentOrigin ?? gpsOrigin;
  return currentOrigin.isFromGps && computeDistanceKm(currentOrigin, gpsOrigin) >= MIN_MOVE_KM
    ? gpsOrigin
    : currentOrigin;
}

/** The origin of the Search tab. A GPS origin is checked at each visit, because an ambulance moves. */
export function useSearchOrigin() {
  const [origin, setOrigin] = useState(null);
  const { locateDevice, isLocating, failure } = useGpsOrigin();
  const isFromGps = origin?.isFromGps;

  const locateOrigin = useCallback(() => {
    locateDevice().then((result) => setOrigin((currentOrigin) => chooseOrigin(currentOrigin, result.origin)));
  }, [locateDevice]);

  useEffect(locateOrigin, [locateOrigin]);
  useFocusEffect(
    useCallback(() => {
      if (isFromGps) locateOrigin();
    }, [isFromGps, locateOrigin]),
  );

  return { origin, setOrigin, locateOrigin, isLocating, failure };
}
