import sharp from 'sharp';
import { REPORT_LIMITS } from '../../functions/domain/conditionReports';
import { renderConditionReport, renderReportComparison } from '../../src/printing/conditionReport';
import { createRecordExports } from '../../src/services/recordExports';
import { PHONE_CLOCK } from '../../src/utils/homeClock';
import { compareReports } from '../../src/utils/reportComparison';
import { listComparisonSections } from '../../src/utils/sentReportPresentation';

const PRINT_CONTEXT = { parties: {}, clock: PHONE_CLOCK, now: 0, photoDataUris: {}, missingPhotoCount: 0 };
const MAX_PAGE_BYTES = 25_000_000;

const createItem = (fields) => ({
  id: 'floor',
  name: 'Floor',
  condition: 'good',
  note: '',
  photos: [],
  ...fields,
});

const createReport = (items, fields) => ({
  id: 'report',
  tenancyId: 'tenancy',
  kind: 'move_in',
  createdAt: 0,
  rooms: [{ id: 'kitchen', name: 'Kitchen', items: items.map(createItem) }],
  meters: [],
  keys: [],
  ...fields,
});

const listItemPairs = (moveInItems, moveOutItems) =>
  listComparisonSections(createReport(moveInItems), createReport(moveOutItems))[0].entries;

describe('pairing', () => {
  test.each([
    ['good', 'good', 'Same'],
    ['worn', 'worn', 'Noted at move-in'],
    ['damaged', 'damaged', 'Noted at move-in'],
    ['good', 'worn', 'Changed'],
    ['worn', 'damaged', 'Changed'],
    ['damaged', 'good', 'Improved'],
    [null, 'damaged', 'Not checked'],
    ['good', null, 'Not checked'],
    [null, null, 'Not checked'],
  ])('%s then %s is "%s"', (moveInCondition, moveOutCondition, expectedLabel) => {
    const [pair] = listItemPairs([{ condition: moveInCondition }], [{ condition: moveOutCondition }]);
    expect(pair.badge.label).toBe(expectedLabel);
  });

  test('an item that only one report has is kept', () => {
    const pairs = listItemPairs([{}], [{ id: 'sink', name: 'Sink' }]);
    expect(pairs.map(({ badge }) => badge.label)).toEqual(['Only at move-in', 'Only at move-out']);
  });

  test('a renamed item pairs by id and shows both names', () => {
    expect(listItemPairs([{}], [{ name: 'Tiles' }])).toMatchObject([
      { name: 'Tiles', note: 'Called “Floor” at move-in.' },
    ]);
  });

  test('an item with a new id pairs by name', () => {
    expect(listItemPairs([{}], [{ id: 'added' }])).toMatchObject([{ badge: { label: 'Same' } }]);
  });

  test('a matching id takes precedence over a matching name', () => {
    const pairs = listItemPairs([{ id: 'first' }, { id: 'second' }], [{ id: 'second' }]);
    expect(pairs.map(({ badge }) => badge.label)).toEqual(['Only at move-in', 'Same']);
  });

  test('a different key count is a change', () => {
    const [moveIn, moveOut] = [2, 0].map((count) =>
      createReport([], { keys: [{ id: 'door', name: 'Door', count }] }),
    );
    expect(compareReports(moveIn, moveOut).keys[0].outcome).toBe('changed');
  });
});

describe('printed page', () => {
  test('escapes the tenant’s text', () => {
    const report = createReport([{ name: '<i>', note: '<script>' }]);
    expect(renderConditionReport({ ...PRINT_CONTEXT, report })).toMatch(/&lt;i&gt;.*&lt;script&gt;/s);
  });

  test('says that it does not show the landlord’s agreement', () => {
    const report = createReport([{}]);
    expect(
      renderReportComparison({ ...PRINT_CONTEXT, moveIn: report, moveOut: report, repairs: [] }),
    ).toContain('It does not show that the landlord has seen it or agreed to it.');
  });
});

describe('at every limit, with JPEGs of noise', () => {
  const createList = (length, createEntry) => Array.from({ length }, (_, index) => createEntry(index));
  const signal = new AbortController().signal;
  const jpegsByEdge = new Map();

  function readScaledPhoto(_, { maxEdgePixels, quality }) {
    const noise = { type: 'gaussian', mean: 128, sigma: 60 };
    const image = sharp({ create: { width: maxEdgePixels, height: maxEdgePixels, channels: 3, noise } });
    if (!jpegsByEdge.has(maxEdgePixels)) {
      jpegsByEdge.set(maxEdgePixels, image.jpeg({ quality: quality * 100 }).toBuffer());
    }
    return jpegsByEdge.get(maxEdgePixels).then((jpeg) => jpeg.toString('base64'));
  }

  /** A quotation mark is the longest character once it is escaped. */
  function createFullReport(kind) {
    const { roomCount, itemCountPerRoom, photoCount, nameLength, noteLength } = REPORT_LIMITS;
    const name = '"'.repeat(nameLength);
    const rooms = createList(roomCount, (roomIndex) => ({
      id: `room-${roomIndex}`,
      name,
      items: createList(itemCountPerRoom, (index) =>
        createItem({
          id: `item-${index}`,
          name,
          note: '"'.repeat(noteLength),
          photos:
            index < photoCount / roomCount ? [{ fileUrl: `media://${kind}/${roomIndex}/${index}` }] : [],
        }),
      ),
    }));
    return createReport([], { kind, rooms });
  }

  const recordExports = createRecordExports({ readHistory: async () => [] }, { readScaledPhoto }, () => {});

  test('a report’s page is under 25 MB', async () => {
    const record = await recordExports.readReportRecord({ report: createFullReport('move_in'), signal });
    const html = renderConditionReport({ ...PRINT_CONTEXT, ...record });
    expect(html.match(/<img /g)).toHaveLength(150);
    expect(Buffer.byteLength(html)).toBeLessThan(MAX_PAGE_BYTES);
  });

  test('a comparison’s page is under 25 MB', async () => {
    const [moveIn, moveOut] = ['move_in', 'move_out'].map(createFullReport);
    const record = await recordExports.readComparisonRecord({ moveIn, moveOut, signal });
    const html = renderReportComparison({ ...PRINT_CONTEXT, ...record });
    expect(html.match(/<img /g)).toHaveLength(300);
    expect(Buffer.byteLength(html)).toBeLessThan(MAX_PAGE_BYTES);
  });
});
