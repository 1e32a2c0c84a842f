import fc from 'fast-check';
import {
  chartSchema,
  connectionSchema,
  dataPointSchema,
  poiSchema,
  resourceSchema,
} from '../../utils/schema';
import { buildConnection, buildDataPoint, buildPoi } from '../support/builders';

/** Returns the first issue as "path: message". */
function getFirstError(schema, input) {
  const [issue] = schema.safeParse(input).error.issues;
  return `${issue.path.join('.')}: ${issue.message}`;
}

describe('a connection', () => {
  test.each([
    ['  http://gw:8420/sources/a/  ', 'http://gw:8420/sources/a'],
    ['http://gw:8420/sources/a/read', 'http://gw:8420/sources/a'],
    ['http://gw:8420/sources/a//READ/', 'http://gw:8420/sources/a'],
    ['HTTP://GW. Plant. local: 8420/ sources/Line-A', 'http://gw.plant.local:8420/sources/Line-A'],
    ['http://192.168.001.010:8420/sources/007', 'http://192.168.1.10:8420/sources/007'],
    ['https://[::1]:443/sources/thread', 'https://[::1]/sources/thread'],
    ['http://read', 'http://read'],
  ])('cleans the base URL "%s"', (baseUrl, expected) => {
    expect(connectionSchema.parse(buildConnection({ baseUrl })).baseUrl).toBe(expected);
  });

  test.each(['gw:8420', 'opc.tcp://plc:4840', 'file:///a', 'http://', 'http://gw:99999'])(
    'refuses the base URL "%s"',
    (baseUrl) => {
      const error = getFirstError(connectionSchema, buildConnection({ baseUrl }));
      expect(error).toMatch(/^baseUrl: Enter an address/);
    },
  );

  test.each(['http://user:secret@gw/a', 'http://gw/a?key=secret'])(
    'refuses "%s", which could carry a secret into an export',
    (baseUrl) => {
      const error = getFirstError(connectionSchema, buildConnection({ baseUrl }));
      expect(error).toMatch(/^baseUrl: Leave out any user name/);
    },
  );

  test('accepts a protocol in any spelling', () => {
    expect(connectionSchema.parse(buildConnection({ protocol: 'OPC UA' })).protocol).toBe('opcua');
  });
});

describe('a POI', () => {
  test('needs a name that is not blank', () => {
    expect(getFirstError(poiSchema, buildPoi({ name: '  ' }))).toBe('name: This is required');
  });

  test('refuses a name of 81 characters', () => {
    const error = getFirstError(poiSchema, buildPoi({ name: 'x'.repeat(81) }));
    expect(error).toBe('name: Use at most 80 characters');
  });

  test('takes a numeric code as its digits', () => {
    expect(poiSchema.parse(buildPoi({ codeValue: 4006381333931 })).codeValue).toBe('4006381333931');
  });

  test('refuses a numeric code whose digits JSON may have lost', () => {
    const error = getFirstError(poiSchema, buildPoi({ codeValue: 2 ** 60 }));
    expect(error).toBe('codeValue: This must be text');
  });
});

describe('an alarm limit', () => {
  const parseLimit = (alarmHigh) => dataPointSchema.parse(buildDataPoint({ alarmHigh })).alarmHigh;

  test.each([
    ['', undefined],
    [' ', undefined],
    [null, undefined],
    ['0', 0],
    ['1,5', 1.5],
    ['0,500', 0.5],
    ['−4', -4],
    ['1e3', 1000],
  ])('reads %j as %s', (input, expected) => {
    expect(parseLimit(input)).toBe(expected);
  });

  test('names both readings of "1,500"', () => {
    const error = getFirstError(dataPointSchema, buildDataPoint({ alarmHigh: '1,500' }));
    expect(error).toBe('alarmHigh: “1,500” could be 1500 or 1.5; enter one of those');
  });

  test.each(['12 bar', '0x10', 'Infinity', '1e999', '1.2.3', true])('refuses %j', (alarmHigh) => {
    const error = getFirstError(dataPointSchema, buildDataPoint({ alarmHigh }));
    expect(error).toMatch(/^alarmHigh: Enter a number/);
  });

  test('must be below the high limit when it is the low one', () => {
    const error = getFirstError(dataPointSchema, buildDataPoint({ alarmLow: '5', alarmHigh: 5 }));
    expect(error).toBe('alarmLow: The low limit must be below the high limit');
  });

  test('is unchanged by a round trip through a text field', () => {
    const finiteNumbers = fc.double({ noNaN: true, noDefaultInfinity: true });
    fc.assert(
      fc.property(finiteNumbers, (limit) => parseLimit(String(limit)) === limit),
      { seed: 1 },
    );
  });
});

describe('a data point', () => {
  test.each([
    ['decimals', '7'],
    ['decimals', '1.5'],
    ['pollSeconds', '0'],
    ['pollSeconds', 301],
  ])('refuses %s of %j', (fieldName, value) => {
    const error = getFirstError(dataPointSchema, buildDataPoint({ [fieldName]: value }));
    expect(error).toMatch(`${fieldName}: Enter a whole number`);
  });

  test('keeps the quotes and inner spaces of its address', () => {
    const address = 'ns=3;s="general  Status"."水"';
    expect(dataPointSchema.parse(buildDataPoint({ address })).address).toBe(address);
  });
});

describe('a chart', () => {
  const chart = { kind: 'trend', title: 'Output', pointIds: ['units'] };

  test('has a 5-minute window by default when it is a trend', () => {
    expect(chartSchema.parse(chart).windowMinutes).toBe(5);
  });

  test('has no window when it is not a trend', () => {
    const barChart = chartSchema.parse({ ...chart, kind: 'bar', windowMinutes: 5 });
    expect(barChart).not.toHaveProperty('windowMinutes');
  });

  test.each([0, 9])('refuses %i data points', (length) => {
    const pointIds = Array.from({ length }, (_, index) => `point-${index}`);
    const error = getFirstError(chartSchema, { ...chart, pointIds });
    expect(error).toBe('pointIds: Choose 1 to 8 data points');
  });
});

describe('a resource', () => {
  test.each([
    ['email', 'mailto:ana@example.com', 'ana@example.com'],
    ['email', 'Ana Ruiz <ana@example.com>', 'ana@example.com'],
    ['phone', 'TEL: +1 202 555 0143', '+1 202 555 0143'],
    ['intranet', 'http://010.000.000.021/reports', 'http://10.0.0.21/reports'],
    ['document', 'tel: list.pdf', 'tel: list.pdf'],
  ])('of kind %s reads "%s" as "%s"', (kind, value, expected) => {
    expect(resourceSchema.parse({ kind, label: 'Label', value }).value).toBe(expected);
  });

  test.each([
    ['url', 'javascript:void(0)', 'Enter a link'],
    ['workOrder', 'file:///documents/state.json', 'Enter a link'],
    ['intranet', 'www.example.com', 'Enter a link'],
    ['email', 'ana', 'Enter an e-mail address'],
    ['email', 'ana@example.com?bcc=other', 'Enter an e-mail address'],
    ['email', 'Ana <ana@example.com>, Bo <bo@example.com>', 'Enter an e-mail address'],
    ['phone', 'ask Ana', 'Enter a phone number'],
    ['phone', '', 'This is required'],
  ])('of kind %s refuses "%s"', (kind, value, message) => {
    const error = getFirstError(resourceSchema, { kind, label: 'Label', value });
    expect(error).toMatch(`value: ${message}`);
  });
});
