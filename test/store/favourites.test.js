import { moveFavourite, selectFavouritePois, toggleFavourite } from '../../store/favourites';
import { setRole } from '../../store/role';
import { openWorkspace } from '../../store/settings';
import { putWorkspace, removePoi } from '../../store/workspaces';
import { WORKSPACE_ID, buildId, buildPoi, buildWorkspace } from '../support/builders';
import { createTestStore } from '../support/store';

const pois = ['A', 'B', 'C'].map((name) => buildPoi({ name, codeValue: name }));
const starAll = pois.map((poi) => toggleFavourite(poi.id));

async function listFavouritesAfter(...actions) {
  const store = await createTestStore({ workspace: buildWorkspace({ pois }), actions });
  return selectFavouritePois(store.getState()).map((poi) => poi.name);
}

test('the floor role can star POIs', async () => {
  expect(await listFavouritesAfter(setRole('floor'), ...starAll)).toEqual(['A', 'B', 'C']);
});

test('favourites belong to one workspace', async () => {
  const workspace = buildWorkspace({ id: buildId(), pois });
  expect(
    await listFavouritesAfter(...starAll, putWorkspace({ workspace }), openWorkspace(workspace.id)),
  ).toEqual([]);
});

test('a move counts only the favourites that still exist', async () => {
  const removeFirst = removePoi({ workspaceId: WORKSPACE_ID, poiId: pois[0].id });
  expect(await listFavouritesAfter(...starAll, removeFirst, moveFavourite(1, 0))).toEqual([
    'C',
    'B',
  ]);
});

test('moving the first favourite up changes nothing', async () => {
  expect(await listFavouritesAfter(...starAll, moveFavourite(0, -1))).toEqual(['A', 'B', 'C']);
});
