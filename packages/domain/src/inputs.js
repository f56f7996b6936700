// What each form may hold. The app checks these as people type; the server checks them again.
import * as z from 'zod';
import { seoulDay } from './calendar.js';
import { LIMITS } from './limits.js';
import { ALERT_KINDS } from './notifications.js';
import { absorbChildRegions, findRegion, ONLINE } from './regions.js';
import {
  readDay,
  readNumber,
  readPhone,
  readRegNumber,
  readSmsCode,
  readWon,
} from './typedInput.js';
import { clientId, readWith, text, token, typed, validate } from './validation.js';

export const MODES = ['customer', 'pro'];
export const REPORT_TARGETS = ['user', 'request', 'message', 'review'];
export const REPORT_REASONS = ['spam', 'fraud', 'abuse', 'no_show', 'inappropriate', 'other'];

const unique = (values) => [...new Set(values)];

/** A whole number within `{min, max}`, sent as a number or as the text that was typed. */
const wholeNumber = ({ min, max }, reader) =>
  z
    .union([z.number(), z.string().max(64)])
    .transform(readWith((input) => (typeof input === 'string' ? reader(input) : { value: input })))
    .pipe(z.number().min(min).max(max).int());

export const codeRequestInput = z.object({ phone: typed(readPhone) });

export const codeInput = codeRequestInput.extend({ code: typed(readSmsCode) });

export const accountInput = z
  .object({
    displayName: text(LIMITS.displayName),
    lastMode: z.enum(MODES),
    photoKey: token.nullable(),
    alerts: z.object(Object.fromEntries(ALERT_KINDS.map((kind) => [kind, z.boolean()]))).partial(),
  })
  .partial();

function readWorkingRegions(codes) {
  if (!codes.every((code) => code === ONLINE || findRegion(code)))
    return { error: 'unknown_region' };
  const value = absorbChildRegions(codes);
  return value.length > LIMITS.proRegions ? { error: 'too_many' } : { value };
}

export const proProfileInput = z.object({
  businessName: text(LIMITS.businessName),
  intro: text(LIMITS.intro).default(''),
  subcategoryIds: z.array(token).min(1).max(500).transform(unique),
  regionCodes: z.array(token).min(1).max(300).transform(readWith(readWorkingRegions)),
  yearsExperience: wholeNumber(LIMITS.yearsExperience, (input) => readNumber(input, '년')),
});

export const verificationInput = z.object({
  regNumber: typed(readRegNumber),
  ownerName: text(LIMITS.ownerName),
  openDate: typed(readDay),
  certImageKey: token,
});

/** The problems of a verification that only the clock can tell. */
export function openDateProblems(openDate, now) {
  const { value } = readDay(openDate);
  return value > seoulDay(now) ? { openDate: 'date_in_future' } : {};
}

/** `validate`, with the opening date checked against `now`. */
export function validateVerification(input, now) {
  const { data, problems } = validate(verificationInput, input);
  return { data, problems: { ...problems, ...openDateProblems(input.openDate ?? '', now) } };
}

export const quoteChangeInput = z
  .object({
    note: text(LIMITS.quoteNote),
    priceKrw: wholeNumber(LIMITS.priceKrw, readWon).nullable(),
    includes: z.array(token).max(20).transform(unique),
  })
  .partial();

export const quoteInput = quoteChangeInput.extend({
  clientId: clientId.optional(),
  note: text(LIMITS.quoteNote),
});

export const hireInput = z.object({ acceptanceId: token, revision: z.int32().min(1) });

export const messageInput = z.discriminatedUnion('type', [
  z.object({ clientId, threadId: token, type: z.literal('text'), body: text(LIMITS.message) }),
  z.object({ clientId, threadId: token, type: z.literal('image'), imageKey: token }),
]);

export const readMarkerInput = z.object({ threadId: token, upTo: z.int32().min(0) });

export const reviewInput = z.object({
  stars: z.number().min(1).max(5).int(),
  text: text(LIMITS.review),
});

export const reportInput = z.object({
  targetType: z.enum(REPORT_TARGETS),
  targetId: token,
  reason: z.enum(REPORT_REASONS),
  detail: text(LIMITS.reportDetail).nullish(),
});

export const rejectionInput = z.object({ reason: text(LIMITS.rejectReason) });

export const inquiryInput = z.object({
  subject: text(LIMITS.inquirySubject),
  body: text(LIMITS.inquiryBody),
});
