import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { sharing } from '../../services/sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let pdfFile;

beforeEach(() => {
  jest.useFakeTimers();
  pdfFile = new File(Paths.cache, 'Print', 'record.pdf');
  pdfFile.create({ intermediates: true, overwrite: true });
  printToFileAsync.mockResolvedValue({ uri: pdfFile.uri });
});

afterEach(() => jest.useRealTimers());

describe('sharePdf', () => {
  it('deletes the PDF after sharing', async () => {
    await sharing.sharePdf('<p>Record</p>');
    jest.runAllTimers();

    expect(pdfFile.exists).toBe(false);
  });

  it('keeps the PDF for the receiving app on Android only', async () => {
    await sharing.sharePdf('<p>Record</p>');
    jest.advanceTimersByTime(1000);

    expect(pdfFile.exists).toBe(Platform.OS === 'android');
  });

  it('deletes the PDF when sharing fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('no app can receive the file'));

    await expect(sharing.sharePdf('<p>Record</p>')).rejects.toThrow('no app');
    jest.runAllTimers();

    expect(pdfFile.exists).toBe(false);
  });
});

describe('deleteLeftoverPdfs', () => {
  it('deletes the PDF of an interrupted share', () => {
    sharing.deleteLeftoverPdfs();

    expect(pdfFile.exists).toBe(false);
  });
});
