import { fireEvent, screen } from 'expo-router/testing-library';
import { MAX_LABEL_COUNT } from '../../constants/scanning';
import { buildPoi } from '../support/builders';
import { renderApp } from '../support/renderApp';
import { boiler, filler, renderScan } from '../support/renderScan';
import { pressButton } from '../support/userActions';

const capper = buildPoi({ name: 'Capper', codeValue: 'CAPPER-1' });

const renderCodeSheet = (pois = [boiler, filler, capper]) =>
  renderScan({ url: '/code-sheet', pois });
const toggleCheckbox = (name) => fireEvent.press(screen.getByRole('checkbox', { name }));

function listPrintedNames(printer) {
  const [sheet] = printer.writeCodeSheet.mock.lastCall;
  return sheet.pages.flat().map((label) => label.lines[0].text);
}

test.each([
  [['Select all'], ['Capper', 'Filler 2', 'Boiler']],
  [['All in Bottling'], ['Capper', 'Filler 2']],
  [['Boiler, BOILER-1'], ['Boiler']],
  [
    ['Select all', 'Capper, CAPPER-1'],
    ['Filler 2', 'Boiler'],
  ],
])('toggling %j prints %j', async (checkboxNames, expectedNames) => {
  const { printer } = await renderCodeSheet();
  checkboxNames.forEach(toggleCheckbox);
  await pressButton('Print');
  expect(listPrintedNames(printer)).toEqual(expectedNames);
});

test('Select all takes only the POIs that match the search', async () => {
  await renderCodeSheet();
  fireEvent.changeText(screen.getByLabelText('Search name, area or code'), 'boil');
  toggleCheckbox('Select all');
  expect(screen.getByText('1 label on 1 page')).toBeOnTheScreen();
});

test('Print sends a PDF of the chosen paper size to the print dialog', async () => {
  const { printer } = await renderCodeSheet();
  toggleCheckbox('Select all');
  fireEvent.press(screen.getByRole('radio', { name: 'Letter' }));
  await pressButton('Print');
  const [sheet, path] = printer.writeCodeSheet.mock.lastCall;
  expect(sheet).toMatchObject({ width: 612, height: 792 });
  expect(printer.printFile).toHaveBeenCalledWith(path);
});

test('a failure is shown and the same selection can be sent again', async () => {
  const { printer, shareFile } = await renderCodeSheet();
  printer.writeCodeSheet.mockRejectedValueOnce(new Error('No space left on device'));
  toggleCheckbox('Select all');
  await pressButton('Share PDF');
  expect(screen.getByText('The code sheet could not be shared')).toBeOnTheScreen();
  await pressButton('Share PDF');
  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('an empty selection cannot be printed', async () => {
  await renderCodeSheet();
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});

test('a selection over the limit is refused with the limit', async () => {
  await renderCodeSheet(
    Array.from({ length: MAX_LABEL_COUNT + 1 }, (_, index) => buildPoi({ codeValue: `C${index}` })),
  );
  toggleCheckbox('Select all');
  expect(screen.getByText('1001 labels chosen. A sheet holds up to 1000.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Print' })).toBeDisabled();
});

test('a link with no workspace says what to do first', async () => {
  await renderApp({ url: '/code-sheet' });
  expect(await screen.findByText('Create or import a workspace first.')).toBeOnTheScreen();
});
