import fc from 'fast-check';
import { planImport } from '../../../utils/workspaceFile/importPlan';
import { parseWorkspaceFile } from '../../../utils/workspaceFile/parseFile';
import { describeConflict, describeRemovals } from '../../../utils/workspaceFile/planText';
import { serializeWorkspace } from '../../../utils/workspaceFile/serialize';
import {
  CONNECTION_ID,
  buildConnection,
  buildDataPoint,
  buildId,
  buildPoi,
  buildWorkspace,
} from '../../support/builders';

const units = buildDataPoint();
const speed = buildDataPoint({ label: 'Speed', address: 'ns=2;s=Line1.Speed' });
const manual = {
  id: buildId(),
  kind: 'document',
  label: 'Manual',
  value: 'manual.pdf',
  localPath: 'documents/1.pdf',
};
const trend = {
  id: buildId(),
  kind: 'trend',
  title: 'Output',
  pointIds: [units.id],
  windowMinutes: 5,
};
const filler = buildPoi({ dataPoints: [units, speed], charts: [trend], resources: [manual] });
const boiler = buildPoi({ name: 'Boiler', codeValue: 'BOILER' });
const workspace = buildWorkspace({ pois: [filler, boiler] });

const roundTrip = (source) => parseWorkspaceFile(serializeWorkspace(source));
const planFile = (overrides) => planImport(workspace, roundTrip(buildWorkspace(overrides)));
const planFiller = (changes) => planFile({ pois: [{ ...filler, ...changes }] });

describe('Merge', () => {
  test('a POI with the same id takes the values of the file', () => {
    const { merged } = planFiller({ codeValue: 'F-2', area: undefined });
    expect(merged.pois[0]).toEqual({
      ...filler,
      codeValue: 'F-2',
      area: undefined,
      updatedAt: undefined,
    });
  });

  test('a POI with another id and the same code keeps its id on the phone', () => {
    const { merged } = planFiller({ id: buildId(), name: 'Filler two' });
    expect(merged.pois).toMatchObject([{ id: filler.id, name: 'Filler two' }, boiler]);
  });

  test('a connection with the same address keeps its id on the phone', () => {
    const connection = buildConnection({ id: buildId() });
    const capper = buildPoi({
      codeValue: 'CAPPER',
      dataPoints: [buildDataPoint({ connectionId: connection.id })],
    });
    const { merged } = planFile({ connections: [connection], pois: [capper] });
    expect(merged.connections).toEqual(workspace.connections);
    expect(merged.pois[2].dataPoints[0].connectionId).toBe(CONNECTION_ID);
  });

  test('everything that only the phone has is kept', () => {
    expect(planFiller({ dataPoints: [], charts: [], resources: [] }).merged).toEqual(workspace);
  });

  test('a corrected address updates the point with that label and adds no second one', () => {
    const { merged } = planFiller({ dataPoints: [buildDataPoint({ address: 'i=7' })], charts: [] });
    expect(merged.pois[0].dataPoints).toEqual([{ ...units, address: 'i=7' }, speed]);
  });

  test('a relabelled document stays attached', () => {
    const resources = [{ ...manual, label: 'Handbook' }];
    expect(planFiller({ resources }).merged.pois[0].resources).toEqual(resources);
  });

  test('a document with another file name does not inherit the attached file', () => {
    const { merged } = planFiller({ resources: [{ ...manual, value: 'manual-b.pdf' }] });
    expect(merged.pois[0].resources.map(({ value, localPath }) => [value, localPath])).toEqual([
      ['manual.pdf', manual.localPath],
      ['manual-b.pdf', undefined],
    ]);
  });

  test('a code that the file moves from a kept POI to another is a clash', () => {
    expect(planFiller({ codeValue: 'BOILER' }).codeClash).toBe(boiler);
  });

  test('two POIs may swap their codes', () => {
    const pois = [
      { ...filler, codeValue: boiler.codeValue },
      { ...boiler, codeValue: filler.codeValue },
    ];
    expect(planFile({ pois }).codeClash).toBeUndefined();
  });

  test('a POI from another workspace gets an id of its own', () => {
    const capper = buildPoi({ codeValue: 'CAPPER' });
    expect(planFile({ id: buildId(), pois: [capper] }).merged.pois[2].id).not.toBe(capper.id);
  });
});

describe('Replace', () => {
  test('only what the file has remains, with its documents attached', () => {
    expect(planFiller({}).replaced.pois).toEqual([filler]);
  });

  test('the description lists everything that is removed', () => {
    expect(describeRemovals(planFiller({ dataPoints: [units], charts: [], resources: [] }))).toBe(
      '• 1 POI (Boiler)\n• 1 data point\n• 1 chart\n• 1 attached document',
    );
  });
});

test('a conflict names each changed field', () => {
  const plan = planFiller({ name: 'Filler two', dataPoints: [{ ...units, alarmHigh: 5 }] });
  expect(plan.pois.conflicts.map(describeConflict)).toEqual([
    'Name: Filler 2 → Filler two\nData points: changed',
  ]);
});

describe('with overlapping ids, codes, labels and addresses', () => {
  const letter = fc.constantFrom('A', 'B', 'C');
  const createIdPool = (length) => fc.shuffledSubarray(Array.from({ length }, buildId));
  const arbitraryFile = fc
    .record({
      poiIds: createIdPool(4),
      codes: fc.shuffledSubarray(['A', 'B', 'C', 'D', 'E'], { minLength: 4 }),
      pointIds: createIdPool(8),
      points: fc.array(fc.record({ label: letter, address: letter }), {
        minLength: 8,
        maxLength: 8,
      }),
    })
    .map(({ poiIds, codes, pointIds, points }) => {
      const allPoints = pointIds.map((id, index) => buildDataPoint({ id, ...points[index] }));
      const pois = poiIds.map((id, poiIndex) => {
        const dataPoints = allPoints.filter((_, index) => index % poiIds.length === poiIndex);
        const charts = dataPoints.map((point) => ({
          ...trend,
          id: buildId(),
          title: point.label,
          pointIds: [point.id],
        }));
        return buildPoi({ id, codeValue: codes[poiIndex], dataPoints, charts });
      });
      return roundTrip(buildWorkspace({ pois }));
    });

  function checkEveryResult(checkResult) {
    const property = fc.property(arbitraryFile, arbitraryFile, (existing, file) => {
      const plan = planImport(existing, file);
      checkResult(plan.replaced, file);
      if (!plan.codeClash) checkResult(plan.merged, file);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  }

  test('the result exports as a valid file', () => {
    checkEveryResult((result) => expect(roundTrip(result)).toEqual(result));
  });

  test('importing the same file again changes nothing', () => {
    checkEveryResult((result, file) => expect(planImport(result, file).merged).toEqual(result));
  });
});
