// Decides what scanned or typed values stand for.
import { foldCode, normalizeCode, parsePayload, removeGs1Markers } from './codePayload';

/** Returns a Map from each folded code value to the POIs that have it. */
export function buildCodeIndex(pois) {
  const codeIndex = new Map();
  for (const poi of pois) {
    const key = foldCode(poi.codeValue);
    if (!codeIndex.has(key)) codeIndex.set(key, []);
    codeIndex.get(key).push(poi);
  }
  return codeIndex;
}

/** Returns the POIs whose code passes `isExactMatch`, or else all that match `value` when folded. */
function findPois(codeIndex, value, isExactMatch) {
  const candidates = codeIndex.get(foldCode(value)) ?? [];
  const exactMatches = candidates.filter((poi) => isExactMatch(poi.codeValue));
  return exactMatches.length > 0 ? exactMatches : candidates;
}

const isSameId = (first, second) => first.toLowerCase() === second.toLowerCase();

function resolveValue(value, { workspaceId, codeIndex, workspaces }) {
  const payload = parsePayload(value);
  if (payload && isSameId(payload.workspaceId, workspaceId)) {
    const { codeValue } = payload;
    const pois = findPois(codeIndex, codeValue, (code) => code === codeValue);
    return pois.length > 0 ? { kind: 'match', pois } : { kind: 'unknown', codeValue };
  }

  const pois = findPois(codeIndex, value, (code) => normalizeCode(code) === normalizeCode(value));
  if (pois.length > 0) return { kind: 'match', pois };
  if (!payload) return { kind: 'unknown', codeValue: removeGs1Markers(value).trim() };
  const workspace = workspaces.find(({ id }) => isSameId(id, payload.workspaceId));
  return { kind: 'otherWorkspace', workspace };
}

/**
 * Resolves `values`, one or more codes seen together. `scope` holds the open workspace's
 * `workspaceId` and `codeIndex`, and all `workspaces` on the phone. Returns one of:
 *
 *   { kind: 'match', pois }                 more than one POI means that the user must choose
 *   { kind: 'otherWorkspace', workspace }   `workspace` is undefined when it is not on the phone
 *   { kind: 'unknown', codeValue }
 */
export function resolveCodes(values, scope) {
  const results = values.map((value) => resolveValue(value, scope));
  const pois = [...new Set(results.flatMap((result) => result.pois ?? []))];
  if (pois.length > 0) return { kind: 'match', pois };
  return results.find((result) => result.kind === 'otherWorkspace') ?? results[0];
}

/** Returns the POI that `values` would open without a question, if there is one. */
export function findSinglePoi(values, scope) {
  const { pois } = resolveCodes(values, scope);
  return pois?.length === 1 ? pois[0] : undefined;
}
