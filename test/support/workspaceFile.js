// Builds the JSON content of a hand-written workspace file.
import { WORKSPACE_ID } from './builders.js';

export function buildFileContent() {
  return {
    version: 1,
    workspace: { id: WORKSPACE_ID, name: 'Line A' },
    connections: [
      {
        id: 'plc',
        name: 'Line A PLC',
        baseUrl: 'http://127.0.0.1:8420/sources/line-a',
        protocol: 'opcua',
      },
    ],
    pois: [
      {
        name: 'Filler 2',
        type: 'machine',
        area: 'Bottling',
        codeValue: 'FILLER-2',
        dataPoints: [
          {
            id: 'units',
            connectionId: 'plc',
            address: 'ns=2;s=Line1.Units',
            label: 'Units',
            unit: 'pcs',
            decimals: 0,
            alarmHigh: 2000,
            pollSeconds: 1,
          },
        ],
        charts: [{ kind: 'trend', title: 'Output', pointIds: ['units'], windowMinutes: 5 }],
        resources: [{ kind: 'email', label: 'Maintenance', value: 'maintenance@example.com' }],
      },
    ],
  };
}

/** Returns the bytes of the sample file after `editContent` has changed its content. */
export function buildFileBytes(editContent) {
  const content = buildFileContent();
  editContent?.(content);
  return Buffer.from(JSON.stringify(content, null, 2));
}
