import points from '../data/region-points.json' with { type: 'json' };

// At Korea's latitude a degree of longitude is this much of a degree of latitude.
const LONGITUDE_SCALE = 0.81;
const KM_PER_DEGREE = 111;
const MAX_DISTANCE_KM = 40;

/** The code of the district around a position, or null far from any. */
export function nearestRegion({ latitude, longitude }) {
  let nearest = null;
  let shortest = (MAX_DISTANCE_KM / KM_PER_DEGREE) ** 2;
  for (const [lat, lng, code] of points) {
    const distance = (lat - latitude) ** 2 + (LONGITUDE_SCALE * (lng - longitude)) ** 2;
    if (distance < shortest) [nearest, shortest] = [code, distance];
  }
  return nearest;
}
