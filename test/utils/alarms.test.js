import { getAlarm, getLimitPosition } from '../../utils/alarms';

test.each([
  [80.04, { alarmHigh: 80 }, 'high'],
  [80, { alarmHigh: 80 }, undefined],
  [-0.01, { alarmLow: 0 }, 'low'],
  [0.01, { alarmHigh: 0 }, 'high'],
  ['81.5', { alarmHigh: 80 }, 'high'],
  ['9007199254740993', { alarmHigh: 9007199254740992 }, 'high'],
  [true, { alarmHigh: 0 }, 'high'],
  ['Running', { alarmLow: 1 }, undefined],
  ['', { alarmLow: 1 }, undefined],
  ['0x10', { alarmHigh: 1 }, undefined],
  [null, { alarmLow: 1 }, undefined],
  [1e9, {}, undefined],
])('%p against %j is %p', (value, limits, expected) => {
  expect(getAlarm(limits, value)).toBe(expected);
});

test.each([
  [15, { alarmLow: 10, alarmHigh: 30 }, 0.25],
  [40, { alarmHigh: 80 }, 0.5],
  [-10, { alarmHigh: -20 }, 1.5],
  [0, { alarmLow: 0 }, 0],
])('%p against %j stands at %p', (value, limits, expected) => {
  expect(getLimitPosition(limits, value)).toBe(expected);
});
