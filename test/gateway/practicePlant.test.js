// The practice plant and its workspace file agree, and show each state that the app can display.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { SIGNALS } from '../../dev/plant/signals.js';
import { startPracticePlant } from '../servers/practicePlant.js';
import {
  readAddress,
  readAddresses,
  waitForSharedReadsToExpire,
  waitUntil,
  waitUntilConnected,
} from './support.js';

describe('practice plant', () => {
  let practice;
  let workspace;
  let points;

  async function readValue(address) {
    return (await readAddress(practice.gateway, 'practice', address)).value;
  }

  before(async () => {
    practice = await startPracticePlant();
    workspace = JSON.parse(await readFile(practice.workspacePath, 'utf8'));
    points = workspace.pois.flatMap((poi) => poi.dataPoints);
    await waitUntilConnected(practice.gateway, 'practice');
  });
  after(() => practice.stop());

  it('points the workspace copy at the running gateway', () => {
    assert.equal(workspace.connections[0].baseUrl, practice.gateway.getBaseUrl('practice'));
  });

  it('serves every point of the workspace as good, except one uncertain and one bad', async () => {
    const addresses = points.map((point) => point.address);
    const { items } = await readAddresses(practice.gateway, 'practice', addresses);
    const abnormalPoints = items
      .map((item, index) => [points[index].label, item.quality])
      .filter(([, quality]) => quality !== 'good');
    assert.deepEqual(abnormalPoints, [
      ['Sugar', 'uncertain'],
      ['Dew point', 'bad'],
    ]);
  });

  it('takes exactly one point past its limits in an hour', () => {
    const alarmedPoints = points.filter(({ address, alarmLow, alarmHigh }) => {
      const { getValue } = SIGNALS.find((signal) => signal.address === address);
      const values = Array.from({ length: 3600 }, (_, seconds) => getValue(seconds));
      return values.some((value) => value < alarmLow || value > alarmHigh);
    });
    assert.deepEqual(
      alarmedPoints.map((point) => point.label),
      ['Product temperature'],
    );
  });

  it('changes its values over time', async () => {
    const readSpeed = () => readValue('ns=2;s=Line1.Filler.Speed');
    const firstSpeed = await readSpeed();
    const laterSpeed = await waitUntil(readSpeed, (speed) => speed !== firstSpeed);
    assert.equal(typeof laterSpeed, 'number');
  });

  it('holds a pinned value, also after a restart', async () => {
    await practice.plant.pinValue('ns=2;s=Line1.Units', 2100);
    await practice.plant.restart();
    await waitUntilConnected(practice.gateway, 'practice');
    await waitForSharedReadsToExpire();
    assert.equal(await readValue('ns=2;s=Line1.Units'), 2100);
  });
});
