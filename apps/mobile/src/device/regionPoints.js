/** The look-up points are 150 KB that few ever need, so they are read on first use. */
export const loadRegionPoints = async () => require('@ilson/domain/nearest-region');
