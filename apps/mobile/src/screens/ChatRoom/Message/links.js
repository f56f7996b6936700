// Hangul ends a link, since a particle often follows one directly ("…/menu에서").
const LINK = /(https?:\/\/[\w-][\w\-.~:/?#@!$&*+,;=%[\]()]*)/i;
const CLOSING_PUNCTUATION = '.,;:!?~]';

function withoutPunctuation(candidate) {
  const closesSentence = (last) =>
    CLOSING_PUNCTUATION.includes(last) || (last === ')' && !candidate.includes('('));
  let end = candidate.length;
  while (closesSentence(candidate[end - 1])) end -= 1;
  return candidate.slice(0, end);
}

/** Splits text into `[{text, isLink}]`. Only http and https addresses become links. */
export const splitLinks = (text) =>
  text
    .split(LINK)
    .flatMap((part, index) => {
      const link = index % 2 === 1 ? withoutPunctuation(part) : '';
      return [
        { text: link, isLink: true },
        { text: part.slice(link.length), isLink: false },
      ];
    })
    .filter((part) => part.text);
