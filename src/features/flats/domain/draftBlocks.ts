import type { DraftFlat } from './flatLayout';

export interface DraftBlock {
  name: string | null;
  flats: DraftFlat[];
}

export function groupDraftByBlock(flats: DraftFlat[]): DraftBlock[] {
  const blockNames = new Set(flats.map(flat => flat.blockName));
  return [...blockNames].map(name => ({
    name,
    flats: flats.filter(flat => flat.blockName === name),
  }));
}

/** A number that stays in the block keeps its `isOwnFlat` mark. */
export function replaceBlockNumbers(
  flats: DraftFlat[],
  blockName: string | null,
  numbers: string[],
): DraftFlat[] {
  return groupDraftByBlock(flats).flatMap(block => {
    if (block.name !== blockName) {
      return block.flats;
    }
    const ownNumbers = block.flats.filter(flat => flat.isOwnFlat).map(flat => flat.number);
    return numbers.map(number => ({ blockName, number, isOwnFlat: ownNumbers.includes(number) }));
  });
}
