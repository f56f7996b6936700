// A request while it is being written, and the steps that it passes through.
import { canBeOnline, ONLINE, seoulDay, validateRequest } from '@ilson/domain';

const FIELDS_BY_STEP = {
  service: ['subcategoryId'],
  region: ['regionCode'],
  schedule: ['scheduleType', 'dateFrom', 'dateTo', 'timeSlot'],
  questions: ['conditions'],
  description: ['description', 'photoKeys'],
  review: [],
};

export const STEPS = Object.keys(FIELDS_BY_STEP);

export const stepOfField = (field) =>
  STEPS.find((step) => FIELDS_BY_STEP[step].includes(field?.split('.')[0]));

/** The first of a step's problems, as a refusal code. */
export const problemOfStep = (problems, step) =>
  Object.entries(problems).find(([field]) => stepOfField(field) === step)?.[1];

export const firstUnfinishedStep = (problems) =>
  STEPS.find((step) => problemOfStep(problems, step)) ?? 'review';

export const emptyDraft = (clientId) => ({
  clientId,
  step: 'service',
  // Whether it holds anything that the user would miss; the choice of a service is not that.
  hasInput: false,
  // Whether the server may have it already, though no reply said so.
  wasSent: false,
  subcategoryId: null,
  regionCode: null,
  scheduleType: null,
  dateFrom: null,
  dateTo: null,
  timeSlot: null,
  // By subcategory, so that a look at another service's questions loses nothing.
  answers: {},
  description: '',
  photos: [],
});

export function withService(draft, subcategory) {
  const isRegionUsable = draft.regionCode !== ONLINE || canBeOnline(subcategory);
  const usualRegion = subcategory.place === 'online' ? ONLINE : null;
  const regionCode = (isRegionUsable && draft.regionCode) || usualRegion;
  return { ...draft, subcategoryId: subcategory.id, regionCode };
}

export const answersOf = (draft) => draft.answers[draft.subcategoryId] ?? {};

export const withAnswer = (draft, key, answer) => ({
  ...draft,
  answers: { ...draft.answers, [draft.subcategoryId]: { ...answersOf(draft), [key]: answer } },
});

/** The domain's `{data, problems}` for a draft, where `data` is the body to post. */
export function checkDraft(draft, context) {
  const photoKeys = draft.photos.map((photo) => photo.photoKey).filter(Boolean);
  return validateRequest({ ...draft, conditions: answersOf(draft), photoKeys }, context);
}

/** A closed request as a new draft, at the first step that needs attention. */
export function repeatOf(request, { clientId, subcategory, now }) {
  const upcoming = (day) => (day >= seoulDay(now) ? day : null);
  const { subcategoryId, regionCode, scheduleType, timeSlot, description } = request;
  const draft = {
    ...emptyDraft(clientId),
    ...{ subcategoryId, regionCode, scheduleType, timeSlot, description },
    hasInput: true,
    dateFrom: upcoming(request.dateFrom),
    dateTo: upcoming(request.dateTo),
    answers: { [subcategoryId]: request.conditions },
    photos: request.photoKeys.map((photoKey) => ({ id: photoKey, photoKey })),
  };
  return { ...draft, step: firstUnfinishedStep(checkDraft(draft, { subcategory, now }).problems) };
}
