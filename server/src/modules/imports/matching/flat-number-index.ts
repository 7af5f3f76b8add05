import { groupBy } from '../../../common/arrays.ts';
import type { Flat } from '../../flats/schemas.ts';
import { maskCodes } from './narration.ts';

export type MatchableFlat = Pick<Flat, 'id' | 'label' | 'blockName' | 'number' | 'ownerName'>;

interface Word {
  text: string;
  isAfterFlatKeyword: boolean;
}

const FLAT_KEYWORD_PATTERN = /^(FLAT|FLT|UNIT|APT|VILLA|HOUSE)(NO)?$/;
const FILLER_PATTERN = /^(NO|BLOCK|BLK|WING|TOWER)$/;
/** The number after one of these is an amount, an address or an account. */
const NON_FLAT_KEYWORD_PATTERN =
  /^(WATER|FINE|FEES?|PENALTY|BRANCH|BR|PLOT|ROAD|SECTOR|INVOICE|INV|FD)$/;
/** As in `FLATB102` and `B102MAINTENANCE`. */
const OMITTED_SPACE_PATTERN = /(?<=\bFLAT)|(?<=[A-Z]{4})(?=\d)|(?<=\d)(?=[A-Z]{4})/g;
const MAX_MENTION_WORD_COUNT = 5;
/** A shorter number is more often a day or a count than a flat. */
const MIN_BARE_NUMBER_LENGTH = 3;

function splitWords(text: string): Word[] {
  const texts =
    text
      .toUpperCase()
      .replace(OMITTED_SPACE_PATTERN, ' ')
      .match(/[\p{L}\p{M}\d]+|#/gu) ?? [];
  return texts
    .filter(word => !FILLER_PATTERN.test(word))
    .map((word, index, words) => ({
      text: word,
      isAfterFlatKeyword: FLAT_KEYWORD_PATTERN.test(words[index - 1] ?? ''),
    }))
    .filter(word => !FLAT_KEYWORD_PATTERN.test(word.text));
}

/** `A101`, `A 101` and `Block A, flat 101` all give `A 101`. */
function buildKey(words: Word[]): string {
  return words.flatMap(word => word.text.match(/\d+|\D+/g) ?? []).join(' ');
}

/** Finds the flats that a narration names by number. */
export class FlatNumberIndex {
  private readonly byBlockAndNumber: Map<string, MatchableFlat[]>;
  private readonly byNumberAndBlock: Map<string, MatchableFlat[]>;
  private readonly byNumber: Map<string, MatchableFlat[]>;

  constructor(flats: MatchableFlat[]) {
    const flatsInBlocks = flats.filter(flat => flat.blockName);
    this.byBlockAndNumber = groupBy(flatsInBlocks, flat => buildKey(splitWords(flat.label)));
    this.byNumberAndBlock = groupBy(flatsInBlocks, flat =>
      buildKey(splitWords(`${flat.number} ${flat.blockName}`)),
    );
    this.byNumber = groupBy(flats, flat => buildKey(splitWords(flat.number)));
  }

  /** Returns, for each mention, the flats that it fits: `102` fits one flat in every block. */
  findMentions(description: string, amount: number): MatchableFlat[][] {
    const words = splitWords(maskCodes(description));
    const mentions: MatchableFlat[][] = [];

    for (let index = 0; index < words.length; index += 1) {
      for (
        let wordCount = Math.min(MAX_MENTION_WORD_COUNT, words.length - index);
        wordCount > 0;
        wordCount -= 1
      ) {
        const flats = this.findFlats(
          words.slice(index, index + wordCount),
          words[index - 1],
          amount,
        );
        if (flats) {
          mentions.push(flats);
          index += wordCount - 1;
          break;
        }
      }
    }
    return mentions;
  }

  private findFlats(
    words: Word[],
    previousWord: Word | undefined,
    amount: number,
  ): MatchableFlat[] | undefined {
    const key = buildKey(words);
    const flatsWithBlock = this.byBlockAndNumber.get(key) ?? this.byNumberAndBlock.get(key);
    if (flatsWithBlock) {
      return flatsWithBlock;
    }

    const isAfterOtherBlock =
      this.byBlockAndNumber.size > 0 && /^[A-Z]$/.test(previousWord?.text ?? '');
    const isOtherNumber =
      key === String(amount / 100) || NON_FLAT_KEYWORD_PATTERN.test(previousWord?.text ?? '');
    const isLikelyFlat =
      key.length >= MIN_BARE_NUMBER_LENGTH &&
      /\d/.test(key) &&
      !isAfterOtherBlock &&
      !isOtherNumber;
    return isLikelyFlat || words[0]?.isAfterFlatKeyword ? this.byNumber.get(key) : undefined;
  }
}
