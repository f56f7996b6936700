import { Refusal } from '@ilson/domain';
import * as Location from 'expo-location';
import { loadRegionPoints } from './regionPoints';

const FIX_TIMEOUT_MS = 15_000;

// Indoors a fix may never come, and the library sets no limit.
const roughPosition = () =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('no_position')), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/**
 * The code of the district that the device is in, or null outside Korea. The position is looked
 * up in the bundled points and never leaves the device. Rejects with `permission_denied`.
 */
export async function locateRegion() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Refusal('permission_denied');
  const [{ coords }, { nearestRegion }] = await Promise.all([roughPosition(), loadRegionPoints()]);
  return nearestRegion(coords);
}
