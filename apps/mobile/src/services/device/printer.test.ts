import { printAsync, printToFileAsync } from 'expo-print';
import { devicePrinter } from './printer';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///print.pdf' })),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ move: jest.fn() })) }));
jest.mock('./fileSharing', () => ({ prepareExportFile: () => ({ uri: 'file:///report.pdf' }) }));
jest.mock('@chalkline/reports', () => ({
  ...jest.requireActual('@chalkline/reports'),
  renderReportHtml: () => '',
}));

it('renders a PDF at 100% whatever the system font scale', async () => {
  await devicePrinter.createPdf({ title: 'Laps', language: 'en', sections: [] }, 'report.pdf');
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ textZoom: 100 }));
});

it('opens the print dialog in the orientation of the report', async () => {
  await devicePrinter.printPdf('file:///report.pdf', 'landscape');
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///report.pdf', orientation: 'landscape' });
});

it('resolves when the print dialog is cancelled on iOS', async () => {
  const error = Object.assign(new Error('Cancelled'), { code: 'ERR_PRINT_INCOMPLETE' });
  jest.mocked(printAsync).mockRejectedValueOnce(error);
  await expect(devicePrinter.printPdf('file:///report.pdf', 'portrait')).resolves.toBeUndefined();
});
