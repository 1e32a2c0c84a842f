// Builds valid records of the data model, in the shape that the store holds.
export const WORKSPACE_ID = '3f2b8c1e-7a45-4d09-9c3e-5b6a7d8e9f01';
export const CONNECTION_ID = '8d1f6a52-3c7b-4e90-a1d4-0b9c8e7f6a02';

let idCount = 0;

export function buildId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export function buildConnection({ id = CONNECTION_ID, ...overrides } = {}) {
  return {
    id,
    name: 'Line A PLC',
    baseUrl: 'http://127.0.0.1:8420/sources/line-a',
    protocol: 'opcua',
    secretRef: `gateway-key.${WORKSPACE_ID}.${id}`,
    ...overrides,
  };
}

export function buildDataPoint(overrides) {
  return {
    id: buildId(),
    connectionId: CONNECTION_ID,
    address: 'ns=2;s=Line1.Units',
    label: 'Units',
    unit: 'pcs',
    decimals: 0,
    pollSeconds: 1,
    ...overrides,
  };
}

export function buildPoi(overrides) {
  return {
    id: buildId(),
    name: 'Filler 2',
    type: 'machine',
    area: 'Bottling',
    codeValue: 'FILLER-2',
    updatedAt: '2027-01-01T00:00:00.000Z',
    dataPoints: [],
    charts: [],
    resources: [],
    ...overrides,
  };
}

export function buildWorkspace(overrides) {
  return {
    id: WORKSPACE_ID,
    name: 'Line A',
    isDemo: false,
    createdAt: '2027-01-01T00:00:00.000Z',
    connections: [buildConnection()],
    pois: [],
    ...overrides,
  };
}
