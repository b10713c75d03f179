import fc from 'fast-check';
import { createAccountExportFile, EXPORT_SECTION_NAMES } from '.';

function parseExport(...sectionsByPage) {
  const pages = sectionsByPage.map((sections) => ({ sections, nextCursor: null }));
  return JSON.parse(createAccountExportFile(pages, 0).content);
}

test('the file has every section, also when it is empty', () => {
  expect(Object.keys(parseExport({}))).toEqual(['exportedAt', ...EXPORT_SECTION_NAMES]);
});

test('a section that spans pages keeps its order', () => {
  expect(parseExport({ posts: [1, 2] }, { posts: [3] }).posts).toEqual([1, 2, 3]);
});

test('instants become ISO 8601 dates, and other values stay', () => {
  const { reviews } = parseExport({ reviews: [{ createdAt: 86_400_000, editedAt: null, score: 5 }] });
  expect(reviews).toEqual([{ createdAt: '1970-01-02T00:00:00.000Z', editedAt: null, score: 5 }]);
});

test('any text is exported unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(parseExport({ messages: [{ text }] }).messages).toEqual([{ text }]);
    }),
  );
});
