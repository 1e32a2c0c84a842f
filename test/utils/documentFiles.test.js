import { buildDocumentPath, getDocumentFormat } from '../../utils/documentFiles';

test.each([
  [{ name: 'Valve 100% manual.PDF' }, 'documents/Valve-100-manual-id.pdf'],
  [{ name: '../../state/workspaces.json' }, 'documents/state-workspaces-id.json'],
  [{ name: '手順書', mimeType: 'application/pdf' }, 'documents/id.pdf'],
  [{ name: 'README' }, 'documents/README-id.bin'],
])('the picked file %j is stored at %s', (file, expected) => {
  expect(buildDocumentPath('id', file)).toBe(expected);
});

test.each([
  ['a.pdf', 50_000_000, 'pdf'],
  ['a.jpeg', 1000, 'image'],
  ['a.txt', 1000, 'text'],
  ['a.txt', 5_000_000, undefined],
  ['a.html', 1000, undefined],
])('the format of %s with %i bytes is %s', (path, sizeBytes, expected) => {
  expect(getDocumentFormat(path, sizeBytes)).toBe(expected);
});
