import { canBeChoseong, disassemble, getChoseong } from 'es-hangul';

/** What a match is worth, by where the term comes from. */
const WEIGHT = { name: 3.5, nameWord: 3, searchWord: 2.2, phraseWord: 1.2, parent: 1.1 };

/** How much of that worth is kept, by how well the typed word fits the term. */
const FIT = { exact: 1, prefix: 0.7, halfTyped: 0.45, inside: 0.4 };

/** Results that score under this share of the best one are noise. */
const CUT_OFF = 0.3;

/** Longer input is a pasted paragraph; its start says enough, and keeps each search quick. */
const MAX_QUERY_LENGTH = 80;

/** Words that say nothing about which service is meant. */
const FILLERS = new Set(
  `안 못 좀 잘 더 수 것 거 곳 때 전 중 후 집 우리 저희 너무 자꾸 계속 많이 빨리 제 내 가요 나요 나와
  해요 하고 싶 있 없 같 필요 부탁 문의 추천 견적 비용 가격 업체 전문가 사람 주세요 구해요 찾아요
  a an the and or of to for in on at as with within from my me i im is are it its not no be do does
  need want please help someone get have has can how`.split(/\s+/),
);

const ENDINGS = new RegExp(
  `(${`에서 으로 이랑 부터 까지 이 가 을 를 은 는 에 도 의 랑
  해주세요 주세요 해줘 하려고요 하려고 하는데 합니다 했어요 해요 할 하기 하고 해야
  습니다 는데요 는데 어요 아요 나요 네요 어서 서요 서 요`
    .split(/\s+/)
    .join('|')})$`,
);

const isKorean = (word) => /[가-힣ㄱ-ㅣ]/.test(word);

function toWords(text) {
  return text
    .normalize('NFC')
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .toLowerCase()
    .replace(/['’]|\.(?=\d)/g, '')
    .split(/[^0-9a-z가-힣ㄱ-ㅣ]+/)
    .filter(Boolean);
}

/** A word without its particle or ending: 에어컨에서 → 에어컨, movers → mov. */
function stem(word) {
  if (isKorean(word)) return word.replace(ENDINGS, '') || word;
  return word.replace(/^(.{3,}?)(ing|ers?|ed|es|e|s)$/, '$1');
}

const withoutFillers = (words) =>
  words.filter((word) => !FILLERS.has(word) && !FILLERS.has(stem(word)));

/** The keys pressed to type a word. ㅐ and ㅔ sound alike and are often swapped, so they are one. */
const keystrokes = (word) => disassemble(word).replace(/ㅐ/g, 'ㅔ');

/** One word or phrase in every form that it is compared in. */
function spell(words) {
  const text = words.join('');
  const stems = withoutFillers(words).map(stem);
  // Without the ㅆ of the past tense, 막혔어요 and 막혀요 share a root.
  const root = stems.map((word) => keystrokes(word).replace(/ㅆ$/, '')).join('');
  const keys = words.map(keystrokes);
  return {
    text,
    root,
    bare: stems.join(''),
    keys: keys.join(''),
    firstWordKeys: keys[0],
    initials: getChoseong(text),
    isPhrase: words.length > 1,
  };
}

/** Every term of the catalogue by its text, each with its worth to the services that it names. */
function buildIndex(services, parentOf) {
  const terms = new Map();

  function addTerm(words, service, weight) {
    const text = words.join('');
    if (!terms.has(text)) terms.set(text, { spelling: spell(words), weights: new Map() });
    const { weights } = terms.get(text);
    weights.set(service, Math.max(weight, weights.get(service) ?? 0));
  }

  function addPhrase(phrase, service, weight, wordWeight) {
    const words = toWords(phrase);
    addTerm(words, service, weight);
    for (const word of withoutFillers(words)) {
      // 쥐 in a name is its subject, but 물이 in 물이 새요 means nothing alone.
      const standsAlone = wordWeight === WEIGHT.nameWord || stem(word).length > 1;
      if (standsAlone) addTerm([word], service, wordWeight);
    }
  }

  for (const service of services) {
    const parent = parentOf(service);
    for (const name of [service.nameKo, service.nameEn]) {
      addPhrase(name, service, WEIGHT.name, WEIGHT.nameWord);
    }
    for (const phrase of service.searchWords) {
      addPhrase(phrase, service, WEIGHT.searchWord, WEIGHT.phraseWord);
    }
    for (const phrase of [parent.nameKo, parent.nameEn, ...parent.searchWords]) {
      addPhrase(phrase, service, WEIGHT.parent, WEIGHT.parent);
    }
  }
  return terms;
}

/** How well typed words fit a term. Only what ends the query can be `unfinished`. */
function fitter(words, { unfinished }) {
  const { text, keys, root, isPhrase } = spell(words);
  const korean = isKorean(text);
  const mayBePrefix = unfinished || (korean && text.length > 1);
  const isLongWord = text.length > 1 && !isPhrase;

  if ([...keys].every((key) => canBeChoseong(key))) {
    if (!mayBePrefix) return () => 0;
    return ({ initials }) =>
      initials === keys ? FIT.exact : initials.startsWith(keys) ? FIT.prefix : 0;
  }
  return (term) => {
    if (term.keys === keys) return FIT.exact;
    if (root && term.root === root) return FIT.exact;
    // One word that merely opens a phrase is already counted as a word of that phrase.
    if (term.isPhrase && isLongWord && term.firstWordKeys.startsWith(keys)) return 0;
    if (mayBePrefix && term.text.startsWith(text)) return FIT.prefix;
    if (unfinished && term.keys.startsWith(keys)) return FIT.halfTyped;
    const isInside = korean && isLongWord && !term.isPhrase && term.bare.includes(text);
    return isInside ? FIT.inside : 0;
  };
}

/** Whether one key was mistyped, left out or added. */
function isOneSlipApart(a, b) {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  const skip = (word, than) => word.slice(word.length < than.length ? at : at + 1);
  return at > 0 && skip(a, b) === skip(b, a);
}

/** Short words are one slip from too many others to guess at. */
function slipFitter(word) {
  const keys = keystrokes(word);
  const longEnough = isKorean(word) ? word.length >= 3 : word.length >= 6;
  return (term) => (longEnough && isOneSlipApart(keys, term.keys) ? FIT.exact : 0);
}

/** The known words in one typed without spaces: 입주청소견적부탁해요 → 입주청소. */
function splitCompound(word, terms) {
  const lengths = (text) => Array.from(text.slice(1), (_, index) => text.length - index);
  const longestKnown = (text, cut) =>
    lengths(text)
      .map(cut)
      .find((part) => terms.has(part));

  // Only from either end, or 고양이사료 would be found to hold 이사.
  const head = longestKnown(word, (length) => word.slice(0, length));
  if (head) return [head, ...splitCompound(word.slice(head.length), terms)];
  const bare = stem(word);
  const tail = longestKnown(bare, (length) => bare.slice(-length));
  return tail ? [...splitCompound(bare.slice(0, -tail.length), terms), tail] : [];
}

/**
 * Indexes the flat category list once. The returned `search(query)` gives the matching
 * subcategories, best first; equal ones keep the catalogue's order.
 */
export function createCatalogueSearch(categories) {
  const byId = new Map(categories.map((category) => [category.id, category]));
  const services = categories.filter((category) => category.parentId);
  const terms = buildIndex(services, (service) => byId.get(service.parentId));
  const termList = [...terms.values()];

  /** Each service's best match for one clue, as a Map. */
  function lookUp(fit) {
    const best = new Map();
    for (const { spelling, weights } of termList) {
      const share = fit(spelling);
      if (!share) continue;
      for (const [service, weight] of weights) {
        best.set(service, Math.max(share * weight, best.get(service) ?? 0));
      }
    }
    return best;
  }

  /** The query's meaningful words, with unknown compounds taken apart. */
  function readWords(typed) {
    return withoutFillers(typed).flatMap((word) => {
      const known = lookUp(fitter([word], { unfinished: word === typed.at(-1) })).size > 0;
      const parts = known || !isKorean(word) ? [] : splitCompound(word, terms);
      return parts.length > 0 ? parts : [word];
    });
  }

  /** The whole query, each word and each run of two or three words are all clues. */
  function matchClues(typed) {
    const words = readWords(typed);
    const clues = new Map([[typed.join(''), fitter(typed, { unfinished: true })]]);
    words.forEach((_, start) => {
      for (let end = start + 1; end <= Math.min(start + 3, words.length); end += 1) {
        const run = words.slice(start, end);
        const text = run.join('');
        const unfinished = run.at(-1) === typed.at(-1) && text.length > 1;
        if (!clues.has(text)) clues.set(text, fitter(run, { unfinished }));
      }
    });
    const matches = [...clues.values()].map(lookUp);
    return matches.some(({ size }) => size > 0) ? matches : words.map(slipFitter).map(lookUp);
  }

  return function search(query) {
    const typed = toWords(query.normalize('NFC').trim().slice(0, MAX_QUERY_LENGTH));
    if (typed.length === 0) return [];

    const scores = new Map();
    for (const match of matchClues(typed)) {
      // A word that fits many services (청소) says less than one that fits few (곰팡이).
      const rarity = 1 / (1 + Math.log(match.size) / 3);
      for (const [service, worth] of match) {
        scores.set(service, (scores.get(service) ?? 0) + worth * rarity);
      }
    }
    const floor = Math.max(0, ...scores.values()) * CUT_OFF;
    return services
      .filter((service) => scores.get(service) >= floor)
      .sort((a, b) => scores.get(b) - scores.get(a));
  };
}
