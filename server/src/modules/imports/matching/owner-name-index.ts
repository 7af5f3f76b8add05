import { groupBy } from '../../../common/arrays.ts';
import type { MatchableFlat } from './flat-number-index.ts';
import { listNamePhrases, splitName } from './narration.ts';

/** The shortest length to which a bank truncates a payer's name. */
const MIN_TRUNCATED_LENGTH = 8;
const MAX_INITIAL_LENGTH = 2;
const INDEX_KEY_LENGTH = 3;
const JOINT_OWNER_SEPARATOR = /&| \/ | and /i;

function isFullWord(word: string): boolean {
  return word.length > MAX_INITIAL_LENGTH;
}

function listIndexKeys(words: string[]): string[] {
  return words.filter(isFullWord).map(word => word.slice(0, INDEX_KEY_LENGTH));
}

function isInitialOf(initial: string, word: string): boolean {
  return !isFullWord(initial) && word.startsWith(initial);
}

/** Accepts another word order, initials, a further name after two equal ones, and truncation. */
function isSameName(ownerWords: string[], payerWords: string[]): boolean {
  const payerName = payerWords.join(' ');
  const spellings = [ownerWords.join(' '), ownerWords.toReversed().join(' ')];
  if (
    payerName.length >= MIN_TRUNCATED_LENGTH &&
    spellings.some(name => name.startsWith(payerName))
  ) {
    return true;
  }

  const sharedWordCount = ownerWords.filter(
    word => isFullWord(word) && payerWords.includes(word),
  ).length;
  const ownerOnlyWords = ownerWords.filter(word => !payerWords.includes(word)).sort();
  const payerOnlyWords = payerWords.filter(word => !ownerWords.includes(word)).sort();
  if (sharedWordCount >= 2 && ownerOnlyWords.length === 0) {
    return true;
  }
  return (
    sharedWordCount > 0 &&
    ownerOnlyWords.length === payerOnlyWords.length &&
    ownerOnlyWords.every((ownerWord, index) => {
      const payerWord = payerOnlyWords[index] ?? '';
      return isInitialOf(ownerWord, payerWord) || isInitialOf(payerWord, ownerWord);
    })
  );
}

/** Finds the flats whose owner a narration names. */
export class OwnerNameIndex {
  private readonly ownersByKey: Map<string, { flat: MatchableFlat; words: string[] }[]>;
  private readonly cachedFlatsByPhrase = new Map<string, MatchableFlat[]>();

  constructor(flats: MatchableFlat[]) {
    const owners = flats.flatMap(flat =>
      (flat.ownerName ?? '')
        .split(JOINT_OWNER_SEPARATOR)
        .map(name => ({ flat, words: splitName(name) })),
    );
    const entries = owners.flatMap(owner =>
      listIndexKeys(owner.words).map(key => ({ ...owner, key })),
    );
    this.ownersByKey = groupBy(entries, entry => entry.key);
  }

  findFlats(description: string): MatchableFlat[] {
    return [...new Set(listNamePhrases(description).flatMap(phrase => this.findByPhrase(phrase)))];
  }

  private findByPhrase(phrase: string): MatchableFlat[] {
    const payerWords = phrase.split(' ');
    const flats =
      this.cachedFlatsByPhrase.get(phrase) ??
      listIndexKeys(payerWords)
        .flatMap(key => this.ownersByKey.get(key) ?? [])
        .filter(owner => isSameName(owner.words, payerWords))
        .map(owner => owner.flat);
    this.cachedFlatsByPhrase.set(phrase, flats);
    return flats;
  }
}
