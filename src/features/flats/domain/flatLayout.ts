import { parseBlockList, parseFlatList } from './parseFlatList';

export const MAX_FLOOR_COUNT = 99;
/** The unit takes the last two digits of a flat number. */
export const MAX_FLATS_PER_FLOOR = 99;

/** The typed values of the layout form. */
export interface FlatLayout {
  blockList: string;
  mode: 'floors' | 'list';
  floorCount: string;
  flatsPerFloor: string;
  hasGroundFloor: boolean;
  flatList: string;
}

export interface DraftFlat {
  blockName: string | null;
  number: string;
  isOwnFlat: boolean;
}

function listOrdinals(countText: string, maxCount: number): number[] {
  const count = Number(countText);
  return Array.from({ length: count <= maxCount ? count : 0 }, (_, index) => index + 1);
}

export function listLayoutNumbers(layout: FlatLayout): string[] {
  if (layout.mode === 'list') {
    return parseFlatList(layout.flatList).values;
  }

  const units = listOrdinals(layout.flatsPerFloor, MAX_FLATS_PER_FLOOR);
  const groundFloorNumbers = layout.hasGroundFloor ? units.map(unit => `G${unit}`) : [];
  const upperFloorNumbers = listOrdinals(layout.floorCount, MAX_FLOOR_COUNT).flatMap(floor =>
    units.map(unit => `${floor}${String(unit).padStart(2, '0')}`),
  );
  return [...groundFloorNumbers, ...upperFloorNumbers];
}

function listLayoutBlocks(layout: FlatLayout): (string | null)[] {
  const blockNames = parseBlockList(layout.blockList).values;
  return blockNames.length > 0 ? blockNames : [null];
}

/** An entry that starts with a block's name, such as `A-101`, belongs to that block only. */
function listBlockNumbers(layout: FlatLayout): { blockName: string | null; numbers: string[] }[] {
  const blocks = listLayoutBlocks(layout).map(blockName => ({
    blockName,
    numbers: [] as string[],
  }));

  for (const entry of listLayoutNumbers(layout)) {
    const [, prefix = '', number = entry] = /^(.+?)\s*-\s*(.+)$/.exec(entry) ?? [];
    const namedBlock =
      prefix && blocks.find(block => block.blockName?.toLowerCase() === prefix.toLowerCase());
    if (namedBlock) {
      namedBlock.numbers.push(number);
    } else {
      blocks.forEach(block => block.numbers.push(entry));
    }
  }
  return blocks;
}

export function countLayoutFlats(layout: FlatLayout): number {
  return listBlockNumbers(layout).reduce((count, block) => count + block.numbers.length, 0);
}

export function generateDraftFlats(layout: FlatLayout): DraftFlat[] {
  return listBlockNumbers(layout).flatMap(({ blockName, numbers }) =>
    [...new Set(numbers)].map(number => ({ blockName, number, isOwnFlat: false })),
  );
}
