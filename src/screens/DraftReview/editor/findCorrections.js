import { diffArrays } from 'diff/lib/diff/array.js';
import commonWords from './commonWords.json';

// Changing one of these words changes the meaning of one draft; it is not a spelling to remember.
const COMMON_WORDS = new Set(commonWords);
const WORD_PATTERN = /[\p{L}\p{M}\d]+(?:['’-][\p{L}\p{M}\d]+)*/gu;
const POSSESSIVE_PATTERN = /['’]s$/;
const MAX_PHRASE_WORD_COUNT = 4;
// A text with more changed words than this was rewritten, not corrected.
const MAX_CHANGED_WORD_COUNT = 200;
const MIN_TERM_LENGTH = 6;
const MIN_SIMILARITY = 0.4;

const splitWords = text =>
  (text.match(WORD_PATTERN) ?? []).map(word => word.replace(POSSESSIVE_PATTERN, ''));
const isCommonWord = word => COMMON_WORDS.has(word.toLowerCase());
const isCapitalized = word => word !== word.toLowerCase();
const isShortPhrase = words => words.length <= MAX_PHRASE_WORD_COUNT && !/\d/.test(words.join(''));

/** Whether `term` looks like another spelling of `misheard`, and not an inflection or a new word. */
function isRespelling(misheard, term) {
  if (term.length < MIN_TERM_LENGTH || term.includes(misheard) || misheard.includes(term)) {
    return false;
  }
  const sharedCount = diffArrays([...misheard], [...term])
    .filter(change => !change.added && !change.removed)
    .reduce((sum, change) => sum + change.count, 0);
  return (2 * sharedCount) / (misheard.length + term.length) >= MIN_SIMILARITY;
}

function isNameOrTerm(oldWords, newWords) {
  if (!isShortPhrase(oldWords) || !isShortPhrase(newWords) || newWords.every(isCommonWord)) {
    return false;
  }
  return (
    newWords.every(isCapitalized) ||
    isRespelling(oldWords.join('').toLowerCase(), newWords.join('').toLowerCase())
  );
}

/** A common word, or one of a pair such as "council" and "counsel", is right in other dictations. */
function isSafeReplacement(oldWords, newWords) {
  const isWordPair = oldWords.length === 1 && !newWords.some(isCapitalized);
  return !isWordPair && !oldWords.every(isCommonWord);
}

/** Return `{ term, misheardAs }` for each name or term that `newText` corrects in `oldText`. */
export function findCorrections(oldText, newText) {
  const changes =
    diffArrays(splitWords(oldText), splitWords(newText), {
      maxEditLength: MAX_CHANGED_WORD_COUNT,
    }) ?? [];
  return changes.flatMap((change, index) => {
    const previous = changes[index - 1];
    if (!change.added || !previous?.removed || !isNameOrTerm(previous.value, change.value)) {
      return [];
    }
    const misheardAs = isSafeReplacement(previous.value, change.value)
      ? previous.value.join(' ')
      : '';
    return [{ term: change.value.join(' '), misheardAs }];
  });
}

const mapTextsByKey = ({ body, feeLines }) =>
  new Map([
    ['subject', body.subject],
    ['salutation', body.salutation],
    ['addressee', body.recipients[0]?.name ?? ''],
    ...body.blocks.map(block => [block.id, block.text]),
    ...feeLines.map(line => [line.id, line.description]),
  ]);

export function findContentCorrections(oldContent, newContent) {
  const oldTexts = mapTextsByKey(oldContent);
  return [...mapTextsByKey(newContent)]
    .filter(([key, text]) => oldTexts.has(key) && oldTexts.get(key) !== text)
    .flatMap(([key, text]) => findCorrections(oldTexts.get(key), text));
}
