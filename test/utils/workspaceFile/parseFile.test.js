import fc from 'fast-check';
import { WorkspaceFileError } from '../../../utils/workspaceFile/WorkspaceFileError';
import { parseWorkspaceFile } from '../../../utils/workspaceFile/parseFile';
import { WORKSPACE_ID } from '../../support/builders';
import { buildFileBytes } from '../../support/workspaceFile';

const parseEdited = (editContent) => parseWorkspaceFile(buildFileBytes(editContent));
const getPoint = (content) => content.pois[0].dataPoints[0];
const editPoint = (changes) => (content) => Object.assign(getPoint(content), changes);
const editPoi = (changes) => (content) => Object.assign(content.pois[0], changes);
const editFile = (changes) => (content) => Object.assign(content, changes);

function catchError(parse) {
  try {
    parse();
  } catch (error) {
    return error;
  }
  return undefined;
}

describe('ids', () => {
  test('references follow hand-written ids to their UUIDs', () => {
    const { connections, pois } = parseEdited();
    expect(pois[0].dataPoints[0].connectionId).toBe(connections[0].id);
    expect(pois[0].charts[0].pointIds).toEqual([pois[0].dataPoints[0].id]);
  });

  test('a POI without an id keeps its UUID when the file is reordered', () => {
    const { pois } = parseEdited((content) => content.pois.unshift({ name: 'B', codeValue: 'B' }));
    expect(pois[1].id).toBe(parseEdited().pois[0].id);
  });

  test('the same hand-written id gives another UUID in another workspace', () => {
    const workspace = { id: WORKSPACE_ID.replace('3f', '4f'), name: 'Line B' };
    expect(parseEdited(editFile({ workspace })).connections[0].id).not.toBe(
      parseEdited().connections[0].id,
    );
  });
});

describe('accepted spellings', () => {
  const text = buildFileBytes().toString();

  test.each([
    ['a byte-order mark', Buffer.from(`\uFEFF${text}`)],
    ['little-endian UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['CRLF line endings', Buffer.from(text.replaceAll('\n', '\r\n'))],
    ['an upper-case protocol', Buffer.from(text.replace('opcua', 'OPCUA'))],
    [
      'an upper-case workspace id',
      Buffer.from(text.replace(WORKSPACE_ID, WORKSPACE_ID.toUpperCase())),
    ],
    ['numbers in quotes', buildFileBytes(editPoint({ pollSeconds: '1', alarmHigh: '2000' }))],
    ['null for an absent field', buildFileBytes(editPoint({ alarmLow: null }))],
    [
      'fields that belong to one phone',
      buildFileBytes(editPoi({ isFavorite: true, workspaceId: WORKSPACE_ID })),
    ],
  ])('a file with %s gives the clean result', (_, bytes) => {
    expect(parseWorkspaceFile(bytes)).toEqual(parseEdited());
  });

  test('sortOrder orders the data points', () => {
    const { pois } = parseEdited((content) => {
      const point = Object.assign(getPoint(content), { sortOrder: 2 });
      content.pois[0].dataPoints.push({ ...point, id: 'speed', label: 'Speed', sortOrder: 1 });
    });
    expect(pois[0].dataPoints.map((point) => point.label)).toEqual(['Speed', 'Units']);
  });

  test('a localPath is never taken from a file', () => {
    const resources = [
      { kind: 'document', label: 'Manual', value: 'a.pdf', localPath: 'state/role/1.json' },
    ];
    expect(parseEdited(editPoi({ resources })).pois[0].resources[0]).not.toHaveProperty(
      'localPath',
    );
  });
});

describe('invalid files', () => {
  test.each([
    [
      'a value out of range',
      editPoint({ pollSeconds: 0 }),
      'pois[0].dataPoints[0].pollSeconds',
      /1 to 300/,
    ],
    [
      'a misspelt alarm limit',
      editPoint({ alarmHihg: 5 }),
      'pois[0].dataPoints[0].alarmHihg',
      /alarmHigh/,
    ],
    [
      'an ambiguous number',
      editPoint({ alarmHigh: '1,500' }),
      'pois[0].dataPoints[0].alarmHigh',
      /1500/,
    ],
    [
      'a dangling connection',
      editPoint({ connectionId: 'dcs' }),
      'pois[0].dataPoints[0].connectionId',
      /“dcs”/,
    ],
    [
      'a dangling chart point',
      editPoint({ id: 'speed' }),
      'pois[0].charts[0].pointIds[0]',
      /“units”/,
    ],
    ['a missing code', editPoi({ codeValue: undefined }), 'pois[0].codeValue', /required/],
    [
      'a repeated code',
      ({ pois }) => pois.push({ name: 'B', codeValue: 'FILLER-2' }),
      'pois[1].codeValue',
      /“FILLER-2”/,
    ],
    [
      'a repeated id',
      ({ connections }) => connections.push(connections[0]),
      'connections[1].id',
      /“plc”/,
    ],
    ['a null POI', editFile({ pois: [null] }), 'pois[0]', /group of fields/],
    ['no POI list', editFile({ pois: undefined }), 'pois', /list/],
    [
      'a workspace id that is no UUID',
      editFile({ workspace: { id: 'a', name: 'A' } }),
      'workspace.id',
      /UUID/,
    ],
    ['a newer version', editFile({ version: 2, pois: {} }), 'version', /newer version/],
  ])('a file with %s is refused with the path and the reason', (_, editContent, path, reason) => {
    expect(catchError(() => parseEdited(editContent))).toMatchObject({
      path,
      message: expect.stringMatching(reason),
    });
  });

  test('a dangling reference is reported before a bad value in a later POI', () => {
    const error = catchError(() =>
      parseEdited((content) => {
        getPoint(content).connectionId = 'dcs';
        content.pois.push({ name: '' });
      }),
    );
    expect(error.path).toBe('pois[0].dataPoints[0].connectionId');
  });

  test.each([
    ['an empty file', Buffer.alloc(0), /empty/],
    ['a binary file', Buffer.from([0x56, 0x44, 0x53, 0x00, 0xff]), /not a Sightglass workspace/],
    ['a truncated file', buildFileBytes().subarray(0, 200), /not valid JSON/],
  ])('%s is refused with the reason', (_, bytes, reason) => {
    expect(() => parseWorkspaceFile(bytes)).toThrow(reason);
  });

  test('any JSON value in any field is accepted or refused with a WorkspaceFileError', () => {
    const listRecords = (content) => {
      const [poi] = content.pois;
      return [
        content,
        content.workspace,
        ...content.connections,
        poi,
        ...poi.dataPoints,
        ...poi.charts,
        ...poi.resources,
      ];
    };
    const property = fc.property(fc.nat(), fc.jsonValue({ maxDepth: 2 }), (index, value) => {
      const error = catchError(() =>
        parseEdited((content) => {
          const slots = listRecords(content).flatMap((record) =>
            Object.keys(record).map((field) => [record, field]),
          );
          const [record, field] = slots[index % slots.length];
          record[field] = value;
        }),
      );
      return error === undefined || error instanceof WorkspaceFileError;
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
