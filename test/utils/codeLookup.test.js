import fc from 'fast-check';
import { buildCodeIndex, resolveCodes } from '../../utils/codeLookup';
import { buildPayload } from '../../utils/codePayload';
import { WORKSPACE_ID, buildId } from '../support/builders';

const otherWorkspace = { id: buildId() };

function buildScope(pois) {
  return {
    workspaceId: WORKSPACE_ID,
    codeIndex: buildCodeIndex(pois),
    workspaces: [otherWorkspace],
  };
}

function resolveAgainst(codeValues, ...values) {
  return resolveCodes(values, buildScope(codeValues.map((codeValue) => ({ codeValue }))));
}

function listMatches(codeValues, ...values) {
  return resolveAgainst(codeValues, ...values).pois?.map((poi) => poi.codeValue) ?? [];
}

test.each([
  [`poi:${WORKSPACE_ID}:Füller: #2 a`, 'Füller: #2 a'],
  [`POI:${WORKSPACE_ID.toUpperCase()}:PUMP\r\n`, 'Pump'],
  [' filler-2\n', 'FILLER-2'],
  ['Fu\u0308ller', 'Füller'],
  ['051000000675', '0051000000675'],
  ['0051000000675', '051000000675'],
  [']C10104012345678901', '0104012345678901'],
  ['\u001d10LOT\u001d2177', '10LOT2177'],
  ['10LOT2177', ']C110LOT\u001d2177'],
  [']C110LOT\u001d2177', '(10)LOT (21)77'],
  ['https://example.com/a?b=1#c', 'https://example.com/a?b=1#c'],
  ['poi:old:7', 'poi:old:7'],
])('the value %j matches the code %j', (value, codeValue) => {
  expect(listMatches([codeValue, 'OTHER'], value)).toEqual([codeValue]);
});

test.each([
  ['0042', '42'],
  ['42', '0042'],
  ['FILLER', 'FILLER-2'],
  ['FILLER 2', 'FILLER2'],
  ['Fuller', 'Füller'],
  ['constructor', 'A'],
])('the value %j does not match the code %j', (value, codeValue) => {
  expect(resolveAgainst([codeValue], value)).toEqual({ kind: 'unknown', codeValue: value });
});

test('an exact match wins over one that ignores letter case', () => {
  expect(listMatches(['pump', 'PUMP'], 'PUMP')).toEqual(['PUMP']);
});

test('a value that fits two codes equally matches both', () => {
  expect(listMatches(['pump', 'PUMP'], 'Pump')).toEqual(['pump', 'PUMP']);
});

test('the two forms of a UPC-A code both match, so the phone model never picks the POI', () => {
  const codeValues = ['051000000675', '0051000000675'];
  expect(listMatches(codeValues, '051000000675')).toEqual(codeValues);
});

test('two symbols of one POI match it once', () => {
  expect(listMatches(['A'], 'A', buildPayload(WORKSPACE_ID, 'A'))).toEqual(['A']);
});

test('a known code wins over an unknown code beside it', () => {
  expect(listMatches(['A'], 'SERIAL-9', 'A')).toEqual(['A']);
});

test("another workspace's payload does not match the same code in this workspace", () => {
  expect(resolveAgainst(['A'], buildPayload(otherWorkspace.id, 'A'))).toEqual({
    kind: 'otherWorkspace',
    workspace: otherWorkspace,
  });
});

test('an unknown GS1 value is reported without its markers', () => {
  expect(resolveAgainst([], ']C110LOT\u001d2177').codeValue).toBe('10LOT2177');
});

test("every label's payload matches its own POI and no other", () => {
  const codeValue = fc
    .string({ unit: fc.constantFrom(...'aAü0:#% \u001d'), maxLength: 4 })
    .map((text) => text.trim())
    .filter(Boolean);
  const property = fc.property(fc.uniqueArray(codeValue, { minLength: 10 }), (codeValues) => {
    for (const code of codeValues) {
      expect(listMatches(codeValues, buildPayload(WORKSPACE_ID, code))).toEqual([code]);
    }
  });
  fc.assert(property, { seed: 4 });
});

test('a look-up among 5,000 POIs reads the code of only one', () => {
  const readCode = jest.fn((index) => `CODE-${index}`);
  const pois = Array.from({ length: 5000 }, (_, index) => ({
    get codeValue() {
      return readCode(index);
    },
  }));
  const scope = buildScope(pois);
  readCode.mockClear();
  resolveCodes(['code-4999'], scope);
  expect(readCode.mock.calls).toEqual([[4999]]);
});
