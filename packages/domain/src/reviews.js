import { toMs } from './calendar.js';
import { LIMITS } from './limits.js';

/** The mean to one decimal, half up, in integers so that 87 ÷ 20 is 4.4. Null without reviews. */
export const averageRating = (starSum, reviewCount) =>
  reviewCount === 0 ? null : Math.floor((starSum * 20 + reviewCount) / (reviewCount * 2)) / 10;

export const canEditReview = (review, now) => now < toMs(review.createdAt) + LIMITS.reviewEditMs;
