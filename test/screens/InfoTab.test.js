import { View } from 'react-native';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { setRole } from '../../store/role';
import { createFakeServices } from '../fakes/services';
import { buildId, buildPoi, buildWorkspace } from '../support/builders';
import { pressButton } from '../support/userActions';
import { renderApp } from '../support/renderApp';

const PAGE_URL = 'http://localhost/page';
const PDF_RESOURCE = { kind: 'document', value: 'manual.pdf', localPath: 'documents/manual.pdf' };

/** Taps the only resource of a POI. `fileContent` is stored at the resource's `localPath`. */
async function openResource(resource, { fileContent, actions, ...overrides } = {}) {
  const services = createFakeServices({
    openUrl: jest.fn(async () => {}),
    PdfView: (props) => <View testID="pdf-view" {...props} />,
    WebPageView: (props) => <View testID="web-view" {...props} />,
    ...overrides,
  });
  if (fileContent) await services.files.writeFile(resource.localPath, fileContent);
  const poi = buildPoi({ resources: [{ id: buildId(), label: 'Sample', ...resource }] });
  const workspace = buildWorkspace({ pois: [poi] });
  await renderApp({ url: `/poi/${poi.id}`, services, workspace, actions });
  const infoTab = await screen.findByRole('tab', { name: 'Info' });
  await act(async () => fireEvent.press(infoTab));
  await pressButton(/Sample/);
  return services;
}

test.each([
  ['url', PAGE_URL, PAGE_URL],
  ['phone', '+1 202 555 0143', 'tel:+12025550143'],
  ['email', 'ana@example.com', 'mailto:ana@example.com?subject=Filler%202%20(FILLER-2)'],
])('a resource of kind %s opens in another app', async (kind, value, expectedUrl) => {
  const { openUrl } = await openResource({ kind, value });
  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

test('a phone without a dialler says so', async () => {
  const openUrl = () => Promise.reject(new Error('No activity found'));
  await openResource({ kind: 'phone', value: '12' }, { openUrl });
  expect(await screen.findByText('No app on this phone opened it')).toBeOnTheScreen();
});

describe('the web viewer', () => {
  test.each(['workOrder', 'intranet'])('shows a resource of kind %s', async (kind) => {
    await openResource({ kind, value: PAGE_URL });
    expect(screen.getByTestId('web-view')).toHaveProp('source', { uri: PAGE_URL });
  });

  test.each(['file:///documents/state.json', 'content://media/1', 'intent://scan'])(
    'neither loads nor launches %s',
    async (url) => {
      const { openUrl } = await openResource({ kind: 'intranet', value: PAGE_URL });
      expect(screen.getByTestId('web-view').props.shouldLoadUrl(url)).toBe(false);
      expect(openUrl).not.toHaveBeenCalled();
    },
  );

  test('hands a tel link of the page to the dialler', async () => {
    const { openUrl } = await openResource({ kind: 'intranet', value: PAGE_URL });
    screen.getByTestId('web-view').props.shouldLoadUrl('tel:12');
    expect(openUrl).toHaveBeenCalledWith('tel:12');
  });

  test('loads a failed page again after Retry', async () => {
    await openResource({ kind: 'intranet', value: PAGE_URL });
    fireEvent(screen.getByTestId('web-view'), 'error');
    await pressButton('Retry');
    expect(screen.getByTestId('web-view')).toBeOnTheScreen();
  });
});

describe('the document viewer', () => {
  test('shows a PDF from app storage', async () => {
    await openResource(PDF_RESOURCE, { fileContent: 'pdf' });
    const pdfView = await screen.findByTestId('pdf-view');
    expect(pdfView).toHaveProp('uri', 'file:///documents/documents/manual.pdf');
  });

  test('shows a UTF-16 text file', async () => {
    const resource = { ...PDF_RESOURCE, localPath: 'documents/notes.txt' };
    await openResource(resource, { fileContent: Buffer.from('\ufeffMax 80 °C', 'utf16le') });
    expect(await screen.findByText('Max 80 °C')).toBeOnTheScreen();
  });

  test('offers another app for a PDF that cannot be rendered', async () => {
    const { shareFile } = await openResource(PDF_RESOURCE, { fileContent: 'damaged' });
    fireEvent(await screen.findByTestId('pdf-view'), 'error');
    await pressButton('Open in another app');
    expect(shareFile).toHaveBeenCalledWith(PDF_RESOURCE.localPath);
  });

  test('shows a missing file once it is re-attached', async () => {
    const { files, pickFile } = await openResource(PDF_RESOURCE);
    await files.writeFile('file:///cache/new.txt', 'New content');
    pickFile.mockResolvedValue({ uri: 'file:///cache/new.txt', name: 'new.txt' });
    await pressButton('Re-attach');
    expect(await screen.findByText('New content')).toBeOnTheScreen();
  });

  test('does not offer to re-attach in the floor role', async () => {
    await openResource(PDF_RESOURCE, { actions: [setRole('floor')] });
    expect(await screen.findByText('File not found — re-attach')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Re-attach' })).toBeNull();
  });
});
