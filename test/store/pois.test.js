import { AccessError } from '../../store/access';
import { savePoi } from '../../store/pois';
import { setRole } from '../../store/role';
import { selectPois } from '../../store/selectors';
import { duplicatePoi } from '../../utils/poiDraft';
import { createFakeServices } from '../fakes/services';
import {
  WORKSPACE_ID,
  buildDataPoint,
  buildId,
  buildPoi,
  buildWorkspace,
} from '../support/builders';
import { createTestStore } from '../support/store';

const PICKED_URI = 'file:///cache/manual.pdf';

async function createPoiStore(pois = []) {
  const services = createFakeServices();
  services.files.contents.set(PICKED_URI, Buffer.from('manual'));
  const store = await createTestStore({ services, workspace: buildWorkspace({ pois }) });
  return {
    dispatch: store.dispatch,
    files: services.files,
    getPois: () => selectPois(store.getState()),
    saveDraft: (draft) => store.dispatch(savePoi(WORKSPACE_ID, draft)),
  };
}

function buildPickedDocument(uri = PICKED_URI) {
  const pickedFile = { uri, name: 'manual.pdf' };
  return { id: buildId(), kind: 'document', label: 'Manual', value: pickedFile.name, pickedFile };
}

describe('a code', () => {
  test.each([
    ['FILLER-2', 'FILLER-2'],
    ['filler-2', 'FILLER-2'],
    ['0051000000675', '051000000675'],
    [']C10104012345678901', '0104012345678901'],
  ])('"%s" is refused beside "%s"', async (codeValue, existingCode) => {
    const { saveDraft } = await createPoiStore([buildPoi({ codeValue: existingCode })]);
    await expect(saveDraft(buildPoi({ codeValue }))).rejects.toMatchObject({
      fieldName: 'codeValue',
      message: `“Filler 2” already has the code ${existingCode}`,
    });
  });

  test('"42" is accepted beside "0042"', async () => {
    const { saveDraft, getPois } = await createPoiStore([buildPoi({ codeValue: '0042' })]);
    await saveDraft(buildPoi({ codeValue: '42' }));
    expect(getPois()).toHaveLength(2);
  });

  test('that was imported beside its upper-case form does not block other edits', async () => {
    const poi = buildPoi({ codeValue: 'a1' });
    const { saveDraft, getPois } = await createPoiStore([poi, buildPoi({ codeValue: 'A1' })]);
    await saveDraft({ ...poi, name: 'Renamed' });
    expect(getPois()[0].name).toBe('Renamed');
  });
});

describe('a duplicate with copied addresses', () => {
  const sourcePoi = buildPoi({ dataPoints: [buildDataPoint()] });
  const draft = duplicatePoi(sourcePoi, 'NEW', buildId);

  test('is refused until they are confirmed', async () => {
    const { saveDraft } = await createPoiStore([sourcePoi]);
    await expect(saveDraft(draft)).rejects.toMatchObject({ fieldName: 'areAddressesConfirmed' });
  });

  test('is stored without the fields of its draft once confirmed', async () => {
    const { saveDraft, getPois } = await createPoiStore([sourcePoi]);
    await saveDraft({ ...draft, areAddressesConfirmed: true });
    expect(Object.keys(getPois()[1]).sort()).toEqual(Object.keys(sourcePoi).sort());
  });
});

describe('a picked document', () => {
  test('is copied into app storage', async () => {
    const { saveDraft, getPois, files } = await createPoiStore();
    await saveDraft(buildPoi({ resources: [buildPickedDocument()] }));
    expect(await files.readText(getPois()[0].resources[0].localPath)).toBe('manual');
  });

  test('that cannot be copied leaves no POI and no other copy', async () => {
    const { saveDraft, getPois, files } = await createPoiStore();
    const resources = [buildPickedDocument(), buildPickedDocument('file:///cache/evicted.pdf')];
    await expect(saveDraft(buildPoi({ resources }))).rejects.toThrow('could not be copied');
    expect(getPois()).toEqual([]);
    expect(await files.listFileNames('documents')).toEqual([]);
  });

  test('is not copied in the floor role', async () => {
    const { dispatch, saveDraft, files } = await createPoiStore();
    dispatch(setRole('floor'));
    const draft = buildPoi({ resources: [buildPickedDocument()] });
    await expect(saveDraft(draft)).rejects.toThrow(AccessError);
    expect(await files.listFileNames('documents')).toEqual([]);
  });
});

test('a data point of a deleted connection is refused', async () => {
  const { saveDraft } = await createPoiStore();
  const draft = buildPoi({ dataPoints: [buildDataPoint({ connectionId: buildId() })] });
  await expect(saveDraft(draft)).rejects.toThrow('The connection of “Units” was deleted');
});
