// A download of their own, outside the page's first one.
export const loadRegionPoints = () => import('@ilson/domain/nearest-region');
