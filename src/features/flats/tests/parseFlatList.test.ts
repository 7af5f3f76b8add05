import { generateDraftFlats } from '../domain/flatLayout';
import { parseFlatList } from '../domain/parseFlatList';

describe('parseFlatList', () => {
  it.each([
    ['101-104, G1', ['101', '102', '103', '104', 'G1']],
    ['G1-G3', ['G1', 'G2', 'G3']],
    ['G1-3', ['G1', 'G2', 'G3']],
    ['008 – 010', ['008', '009', '010']],
    ['101 to 102', ['101', '102']],
    ['1A-1C', ['1A', '1B', '1C']],
    ['101 102\r\n201;202,', ['101', '102', '201', '202']],
    ['Shop 1, A-101, 12-B', ['Shop 1', 'A-101', '12-B']],
  ])('expands %j', (text, expectedNumbers) => {
    expect(parseFlatList(text)).toEqual({ values: expectedNumbers });
  });

  it.each([
    ['104-101', { code: 'rangeReversed', entry: '104-101' }],
    ['1-99999999999', { code: 'tooManyFlats', entry: '1-99999999999' }],
    ['G1, g1', { code: 'duplicate', entry: 'g1' }],
  ])('reports the error in %j', (text, expectedError) => {
    expect(parseFlatList(text).error).toEqual(expectedError);
  });
});

describe('generateDraftFlats', () => {
  it('puts an entry with a block prefix in that block only', () => {
    const flats = generateDraftFlats({
      blockList: 'A, B',
      mode: 'list',
      floorCount: '',
      flatsPerFloor: '',
      hasGroundFloor: false,
      flatList: 'A-101-102, b-101, G1',
    });

    const labels = flats.map(flat => `${flat.blockName}-${flat.number}`);
    expect(labels).toEqual(['A-101', 'A-102', 'A-G1', 'B-101', 'B-G1']);
  });

  it('numbers the floors of every block, starting with the ground floor', () => {
    const flats = generateDraftFlats({
      blockList: 'A, B',
      mode: 'floors',
      floorCount: '2',
      flatsPerFloor: '1',
      hasGroundFloor: true,
      flatList: '',
    });

    const labels = flats.map(flat => `${flat.blockName}-${flat.number}`);
    expect(labels).toEqual(['A-G1', 'A-101', 'A-201', 'B-G1', 'B-101', 'B-201']);
  });
});
