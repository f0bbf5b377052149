// The word rules of name search. The app imports this file to search its offline cache,
// so it has no imports and uses only what Hermes supports.

interface PrefixEntry {
  prefix: string;
  /** The number of name words that start with `prefix`. */
  prefixCount: number;
  /** The number of name words that equal `prefix`. */
  wordCount: number;
}

export type PrefixDictionary = Map<string, PrefixEntry>;

/** A name matches when, for each group, one of its words starts with one of the group's prefixes. */
export type PrefixGroups = string[][];

const MAX_WORD_LENGTH = 30;
const MAX_CORRECTION_COUNT = 5;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** A shorter term, or one with a digit, is within one edit of too many unrelated words. */
const CORRECTABLE_TERM_PATTERN = /^[a-z]{4,}$/;

/** Includes the ʻokina (U+02BB) and other modifier letters, which Unicode classifies as letters. */
const APOSTROPHE_PATTERN = /['`´‘’′\u02b9-\u02bf]/g;

/** Latin letters that have no Unicode decomposition. */
const LETTER_REPLACEMENTS = new Map([
  ['ł', 'l'],
  ['ø', 'o'],
  ['đ', 'd'],
  ['ı', 'i'],
  ['ŋ', 'ng'],
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['ß', 'ss'],
]);

const SYNONYM_GROUPS = [
  ['mount', 'mt'],
  ['mountain', 'mtn'],
  ['saint', 'st'],
  ['fort', 'ft'],
];

/** Explorers add these to a name, and agencies often leave them out of it. */
const KIND_WORDS = ['trailhead', 'head', 'campground', 'campsite', 'overlook'];

function splitWords(text: string): string[] {
  const foldedText = text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[^ -~]/g, (letter) => LETTER_REPLACEMENTS.get(letter) ?? letter);
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function truncateWord(word: string): string {
  return word.length > MAX_WORD_LENGTH ? [...word].slice(0, MAX_WORD_LENGTH).join('') : word;
}

/** Returns the distinct terms of a query, without case, accents or punctuation. */
export function getQueryTerms(query: string): string[] {
  return [...new Set(splitWords(query).map(truncateWord))];
}

/**
 * Returns the words that a name is indexed by: its own words, their synonyms, and the joined form
 * of each punctuated word, so that "Tip-Top" is found by both `tip top` and `tiptop`.
 */
export function getNameWords(name: string): string[] {
  const words = splitWords(name);
  const punctuatedWords = name.split(/\s+/).filter((word) => /[^a-z0-9]/i.test(word));
  const allWords = words.concat(
    punctuatedWords.map((word) => splitWords(word).join('')).filter((word) => word !== ''),
    ...SYNONYM_GROUPS.filter((group) => group.some((synonym) => words.includes(synonym))),
    name.includes('&') ? ['and'] : [],
  );
  return [...new Set(allWords.map(truncateWord))];
}

/** Returns every string that is one deletion, transposition, substitution or insertion from `term`. */
export function getTypoVariants(term: string): string[] {
  if (!CORRECTABLE_TERM_PATTERN.test(term)) {
    return [];
  }
  const variants = new Set<string>();
  for (let index = 0; index < term.length; index += 1) {
    const head = term.slice(0, index);
    const tail = term.slice(index);
    variants.add(head + tail.slice(1));
    variants.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      variants.add(head + letter + tail.slice(1));
      variants.add(head + letter + tail);
    }
  }
  variants.delete(term);
  return [...variants];
}

/** Prefers whole words to prefixes, and frequent ones to rare ones. */
function findCorrections(term: string, dictionary: PrefixDictionary): string[] {
  const candidates = getTypoVariants(term).flatMap((variant) => dictionary.get(variant) ?? []);
  const wholeWords = candidates.filter((candidate) => candidate.wordCount > 0);
  return (wholeWords.length > 0 ? wholeWords : candidates)
    .sort((first, second) => second.prefixCount - first.prefixCount)
    .slice(0, MAX_CORRECTION_COUNT)
    .map((candidate) => candidate.prefix);
}

/** The typos are the terms that start no word or, when there are none, the rarest term. */
function correctTerms(terms: string[], dictionary: PrefixDictionary): PrefixGroups {
  const getFrequency = (term: string): number => dictionary.get(term)?.prefixCount ?? 0;
  const correctableTerms = terms.filter((term) => CORRECTABLE_TERM_PATTERN.test(term));
  const minFrequency = Math.min(...correctableTerms.map(getFrequency));
  const typos = correctableTerms.filter((term) => getFrequency(term) === minFrequency);
  return terms.map((term) => (typos.includes(term) ? findCorrections(term, dictionary) : [term]));
}

/** Returns the searches to try, in order, for terms that match no name as typed. */
export function listFallbacks(terms: string[], dictionary: PrefixDictionary): PrefixGroups[] {
  const nameTerms = terms.filter((term) => !hasAnyPrefix(KIND_WORDS, [term]));
  if (nameTerms.length === 0 || nameTerms.length === terms.length) {
    return [correctTerms(terms, dictionary)];
  }
  return [
    nameTerms.map((term) => [term]),
    correctTerms(terms, dictionary),
    correctTerms(nameTerms, dictionary),
  ];
}

function createPrefixDictionary(words: string[]): PrefixDictionary {
  const dictionary: PrefixDictionary = new Map();
  for (const word of words) {
    for (let length = 1; length <= word.length; length += 1) {
      const prefix = word.slice(0, length);
      const entry = dictionary.get(prefix) ?? { prefix, prefixCount: 0, wordCount: 0 };
      entry.prefixCount += 1;
      entry.wordCount += prefix === word ? 1 : 0;
      dictionary.set(prefix, entry);
    }
  }
  return dictionary;
}

/** Searches items in memory, as `GET /places` searches the catalog. Keeps their order. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const terms = getQueryTerms(query);
  if (terms.length === 0) {
    return query.trim() === '' ? items : [];
  }
  const entries = items.map((item) => ({ item, words: getNameWords(item.name) }));
  const findMatches = (prefixGroups: PrefixGroups): Item[] =>
    entries
      .filter(({ words }) => prefixGroups.every((prefixes) => hasAnyPrefix(words, prefixes)))
      .map(({ item }) => item);

  const matches = findMatches(terms.map((term) => [term]));
  if (matches.length > 0) {
    return matches;
  }
  const dictionary = createPrefixDictionary(entries.flatMap(({ words }) => words));
  const fallbackMatches = listFallbacks(terms, dictionary).map(findMatches);
  return fallbackMatches.find((candidates) => candidates.length > 0) ?? [];
}

function hasAnyPrefix(words: string[], prefixes: string[]): boolean {
  return prefixes.some((prefix) => words.some((word) => word.startsWith(prefix)));
}
