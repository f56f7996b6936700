// Control and direction marks ride along with pasted text. Joiners stay, since emoji need them.
// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\0-\x08\x0b-\x1f\x7f\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const LONE_SURROGATE = /[\ud800-\udfff]/gu;
// Normalising sorts a run of combining marks in quadratic time. No language stacks more than 30,
// Unicode's limit for stream-safe text. The two half-width kana marks combine under NFKC.
const STACKED_MARKS = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;
// Most text is only ASCII and whole Hangul letters, on which none of the cleaning has any effect.
const PLAIN = /^[\n -~ㄱ-ㅣ가-힣]*$/;

/** The form in which users' text is counted, stored and compared. */
export function cleanText(text) {
  if (PLAIN.test(text)) return text.trim();
  return text
    .replace(/\r\n?/g, '\n')
    .replace(LONE_SURROGATE, '\ufffd')
    .replace(INVISIBLE, '')
    .replace(STACKED_MARKS, '$1')
    .normalize('NFC')
    .trim();
}

export const countCodePoints = (text) => [...text].length;

/** The length that limits apply to. */
export const textLength = (text) => countCodePoints(cleanText(text));
