import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { printAsync, printToFileAsync } from 'expo-print';
import { files } from '../../services/files';
import { printer } from '../../services/scanning/printer';
import { ScannerCamera } from '../../services/scanning/ScannerCamera';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('../../services/files', () => ({ files: { getUri: jest.fn(), moveFromUri: jest.fn() } }));

test.each([
  [{ data: 'A' }, [['A']]],
  [{ data: '5550100', raw: 'tel:5550100' }, [['tel:5550100']]],
  [{ data: '' }, []],
])('the camera event %j is reported as %j', (event, expectedCalls) => {
  const onDecode = jest.fn();
  render(<ScannerCamera zoom={0} onDecode={onDecode} />);
  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', event);
  expect(onDecode.mock.calls).toEqual(expectedCalls);
});

test("the PDF is made at the sheet's paper size and stored at the given path", async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/1.pdf' });
  await printer.writeCodeSheet({ width: 595, height: 842, pages: [] }, 'sheet.pdf');
  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  expect(files.moveFromUri).toHaveBeenCalledWith('file:///cache/1.pdf', 'sheet.pdf');
});

test('closing the print dialog is not a failure', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.printFile('sheet.pdf')).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  printAsync.mockRejectedValue(new Error('Printer offline'));
  await expect(printer.printFile('sheet.pdf')).rejects.toThrow('Printer offline');
});
