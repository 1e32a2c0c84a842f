// Builds the immutable view of a session. Parts that did not change keep their identity, so that
// only the components whose content changed render again.
import { getPoiStatus } from './poiStatus';
import { listProblems } from './problems';
import { getTile } from './tileState';

function reuseIfEqual(previous, next) {
  if (!previous || previous.length !== next.length) return next;
  for (const key in next) {
    if (previous[key] !== next[key]) return next;
  }
  return previous;
}

function reuseList(previousList, nextList) {
  return reuseIfEqual(
    previousList,
    nextList.map((entry, index) => reuseIfEqual(previousList?.[index], entry)),
  );
}

/** `tiles` is in the order of the POI's data points; `chartTime` is the right edge of its trends. */
export function buildSnapshot({ records, channels, moment }, previous) {
  const tiles = reuseList(
    previous?.tiles,
    records.map((record) => getTile(record, moment)),
  );
  return {
    tiles,
    chartTime: moment.wallTime,
    status: reuseIfEqual(previous?.status, getPoiStatus(records, tiles, moment)),
    problems: reuseList(previous?.problems, listProblems(channels, moment)),
  };
}
