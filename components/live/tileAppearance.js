// Maps a tile's state to palette keys and icons.
const APPEARANCES = {
  normal: {
    surface: 'normal',
    valueColor: 'text',
    detailColor: 'supporting',
    stateColor: 'supporting',
  },
  alarm: { surface: 'alarm', valueColor: 'onFill', detailColor: 'onFill', stateColor: 'onFill' },
  trouble: {
    surface: 'trouble',
    valueColor: 'warning',
    detailColor: 'supporting',
    stateColor: 'warning',
  },
  pending: {
    surface: 'grey',
    valueColor: 'faint',
    detailColor: 'supporting',
    stateColor: 'supporting',
  },
  outdated: {
    surface: 'grey',
    valueColor: 'faint',
    detailColor: 'supporting',
    stateColor: 'warning',
  },
};

const STATES = {
  waiting: { appearance: 'pending', icon: 'ellipsis-horizontal-circle-outline' },
  cached: { appearance: 'pending', icon: 'time-outline' },
  live: { appearance: 'normal' },
  uncertain: { appearance: 'trouble', icon: 'help-circle' },
  uncertainStale: { appearance: 'outdated', icon: 'help-circle' },
  bad: { appearance: 'trouble', icon: 'warning' },
  notFound: { appearance: 'trouble', icon: 'warning' },
  failed: { appearance: 'outdated', icon: 'close-circle' },
  stale: { appearance: 'outdated', icon: 'time' },
  offline: { appearance: 'outdated', icon: 'cloud-offline' },
};

export const ALARM_ICONS = { high: 'arrow-up', low: 'arrow-down' };

export function getTileAppearance(tile) {
  return APPEARANCES[tile.alarm && tile.isCurrent ? 'alarm' : STATES[tile.state].appearance];
}

export function getStateIcon(state) {
  return STATES[state].icon;
}

/** Whether a chart draws this tile's data in grey. */
export function isGreyed(tile) {
  return !['live', 'uncertain'].includes(tile.state);
}
