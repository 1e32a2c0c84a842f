// The live data of one POI: polls while it is visible, and publishes what the screen shows.
import { createObservable } from '../utils/observable';
import { createCacheSync } from './cacheSync';
import { createChannels, createRecords } from './channels';
import { createElapsedClock } from './elapsedClock';
import { applyItem, detectAlarmEntry, resetFreshness } from './pointRecord';
import { startPoller } from './poller';
import { buildSnapshot } from './snapshot';
import { getExpiryTime } from './tileState';

// With no response to publish, this tick still moves the trends and notices a clock change. It is
// longer than the shortest poll interval, so that it never fires between timely responses.
const IDLE_TICK_MS = 1500;
const NO_RESPONSE_OUTCOMES = [undefined, 'UNREACHABLE', 'SLOW'];

/**
 * `createReader(connection)` returns a `readItems(items, { signal })` bound to that connection and
 * its current key. `onOutcomeChange(connection, error)` reports a connection's success or failure
 * when it differs from the previous one. Creating a session has no side effect.
 */
export function createPoiSession({
  poi,
  connections,
  cache,
  cacheKey,
  network,
  createReader,
  onAlarmEntry,
  onOutcomeChange,
  ...options
}) {
  const clock = createElapsedClock(options.clock);
  const records = createRecords(poi, connections);
  const recordsByPoint = new Map(records.map((record) => [record.point, record]));
  const channels = createChannels(records);
  const cacheSync = createCacheSync({
    cache,
    cacheKey,
    records,
    clock,
    onRestored: publishSnapshot,
  });
  const snapshots = createObservable();
  let visibleSince;
  let pollerStops = [];
  let unsubscribeNetwork;
  let cancelTick;

  function getMoment() {
    // A gateway that responds proves a network, whatever the system reports.
    const hasResponse = channels.some((channel) => !NO_RESPONSE_OUTCOMES.includes(channel.outcome));
    return {
      elapsedTime: clock.getElapsedTime(),
      wallTime: clock.getWallTime(),
      visibleSince,
      isOffline: !network.getState().isConnected && !hasResponse,
    };
  }

  function getTickDelay(moment) {
    let delayMs = IDLE_TICK_MS;
    for (const record of records) {
      for (const eventTime of [record.answeredAt, record.goodAt]) {
        const remainingMs = getExpiryTime(record, eventTime, moment) - moment.elapsedTime;
        if (remainingMs > 0) delayMs = Math.min(delayMs, Math.ceil(remainingMs));
      }
    }
    return delayMs;
  }

  function publishSnapshot() {
    const moment = getMoment();
    cancelTick?.();
    if (visibleSince !== undefined)
      cancelTick = clock.startTimer(() => handleTick(moment), getTickDelay(moment));
    snapshots.setState(buildSnapshot({ records, channels, moment }, snapshots.getState()));
  }

  function handleTick(previousMoment) {
    // After sleep or a clock change the pollers' timers are late, so read now.
    if (clock.getElapsedTime() - previousMoment.elapsedTime > 2 * IDLE_TICK_MS) restartPollers();
    publishSnapshot();
  }

  function recordOutcome(channel, error, latencyMs) {
    const outcome = error?.code ?? 'OK';
    const hasChanged = outcome !== channel.outcome;
    Object.assign(channel, { outcome, latencyMs });
    publishSnapshot();
    if (hasChanged) onOutcomeChange(channel.connection, error);
  }

  function handleResponse(channel, results, latencyMs) {
    const moment = getMoment();
    let hasAlarmEntry = false;
    for (const { point, item, error } of results) {
      const record = recordsByPoint.get(point);
      if (error) {
        record.error = error;
      } else {
        applyItem(record, item, moment);
        if (detectAlarmEntry(record)) hasAlarmEntry = true;
      }
    }
    recordOutcome(channel, undefined, latencyMs);
    if (hasAlarmEntry) onAlarmEntry();
  }

  function handleFailure(channel, error) {
    for (const record of channel.records) record.error = error;
    recordOutcome(channel, error);
  }

  function stopPollers() {
    for (const stopPoller of pollerStops) stopPoller();
    pollerStops = [];
  }

  /** A connection whose key was refused stays stopped unless `activeChannels` names it. */
  function restartPollers(
    activeChannels = channels.filter((channel) => channel.outcome !== 'AUTH'),
  ) {
    stopPollers();
    pollerStops = activeChannels.map((channel) =>
      startPoller({
        clock,
        points: channel.records.map((record) => record.point),
        readItems: createReader(channel.connection),
        onResponse: (results, latencyMs) => handleResponse(channel, results, latencyMs),
        onFailure: (error) => handleFailure(channel, error),
      }),
    );
  }

  // On another network the same address may be another host, so a refused key is tried once more.
  function readAllNow() {
    if (visibleSince === undefined) return;
    for (const channel of channels) channel.outcome = undefined;
    restartPollers(channels);
    publishSnapshot();
  }

  function startPolling() {
    visibleSince = clock.getElapsedTime();
    unsubscribeNetwork = network.subscribe(readAllNow);
    readAllNow();
    cacheSync.start();
  }

  // Values turn grey on hiding, so the first frame after the screen returns cannot look live.
  function stopPolling() {
    visibleSince = undefined;
    unsubscribeNetwork();
    stopPollers();
    cacheSync.stop();
    records.forEach(resetFreshness);
    for (const channel of channels) channel.latencyMs = undefined;
    publishSnapshot();
  }

  publishSnapshot();

  return {
    getSnapshot: snapshots.getState,
    subscribe: snapshots.subscribe,
    /** For trends and details. A record is mutable, and changes only along with the snapshot. */
    getRecord: (pointIndex) => records[pointIndex],
    hasPendingRead: () =>
      visibleSince !== undefined && channels.some((channel) => channel.outcome === undefined),
    readAllNow,
    setVisible(isVisible) {
      if (records.length === 0 || isVisible === (visibleSince !== undefined)) return;
      if (isVisible) startPolling();
      else stopPolling();
    },
  };
}
