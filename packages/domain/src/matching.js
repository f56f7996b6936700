import { isWithinRegions } from './regions.js';

/** The one rule behind the feed, a request's detail and photos, and accepting. */
export const matchesPro = (request, profile) =>
  profile.subcategoryIds.includes(request.subcategoryId) &&
  isWithinRegions(request.regionCode, profile.regionCodes);
