import { isIos, nativeError, nativeHalf } from '../../test/native-halves';
import { NativeModules } from 'react-native';
import { shareSheet, textAt, viewer } from '../../test/file-halves';

const textSheet = jest.fn();
NativeModules.ShareModule = {
  share: ({ message }) => textSheet(message).then(() => ({ action: 'sharedAction' })),
};
NativeModules.ActionSheetManager = {
  showShareActionSheetWithOptions: ({ message }, fail, finish) =>
    textSheet(message).then(finish, fail),
};
const clipboard = nativeHalf('ExpoClipboard', { setStringAsync: jest.fn(async () => true) });

const { sharing } = jest.requireActual('./sharing');

const PDF = 'application/pdf';
const pdfOf = (text) => ({ name: 'Lead Paint.pdf', bytes: new TextEncoder().encode(text) });

test('text goes to the share sheet, and cancelling is no failure', async () => {
  textSheet.mockResolvedValueOnce(true).mockResolvedValueOnce(false);
  expect(await sharing.shareText('Come by')).toBe('offered');
  expect(await sharing.shareText('Or not')).toBe('offered');
  expect(textSheet.mock.calls).toEqual([['Come by'], ['Or not']]);
  textSheet.mockRejectedValueOnce(nativeError('E_UNABLE_TO_OPEN_DIALOG'));
  expect(await sharing.shareText('Come by')).toBe('unavailable');
});

test('text is copied', async () => {
  expect(await sharing.copy('K7M2QX')).toBe('copied');
  expect(clipboard.setStringAsync.mock.lastCall[0]).toBe('K7M2QX');
});

test('a file is shared under its name, and replaces an older one of that name', async () => {
  await sharing.shareFile(pdfOf('the first version'), PDF);
  expect(await sharing.shareFile(pdfOf('second'), PDF)).toBe('offered');
  const [uri, options] = shareSheet.mock.lastCall;
  expect(decodeURI(uri)).toMatch(/cache\/Lead Paint\.pdf$/);
  expect([textAt(uri), options]).toEqual(['second', { mimeType: PDF }]);
});

test('a sheet that cannot open, or a full disk, makes sharing unavailable', async () => {
  shareSheet.mockRejectedValueOnce(
    nativeError(isIos ? 'ERR_MISSING_CURRENT_VIEW_CONTROLLER' : 'ERR_SHARING_IN_PROGRESS'),
  );
  expect(await sharing.shareFile(pdfOf('one'), PDF)).toBe('unavailable');

  const { File } = jest.requireActual('expo-file-system');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw nativeError('ERR_UNABLE_TO_WRITE');
  });
  expect(await sharing.openFile(pdfOf('two'), PDF)).toBe('unavailable');
  expect(viewer).not.toHaveBeenCalled();
});

test('a PDF opens in the viewer, which may only read it', async () => {
  expect(await sharing.openFile(pdfOf('to read'), PDF)).toBe('offered');
  const [uri, access, mediaType] = viewer.mock.lastCall;
  expect([textAt(uri), access, mediaType]).toEqual(['to read', 'read', PDF]);
  // iOS makes no URL of a string with a space in it.
  expect(uri).toMatch(/^file:\/\/\S+$/);
  expect(shareSheet).not.toHaveBeenCalled();
});

test('with no app for its type, and in Expo Go, a file is shared instead', async () => {
  viewer.mockRejectedValueOnce(nativeError('UNABLE_TO_OPEN_FILE_TYPE'));
  expect(await sharing.openFile(pdfOf('one'), PDF)).toBe('offered');
  jest.requireMock('expo').isRunningInExpoGo.mockReturnValueOnce(true);
  expect(await sharing.openFile(pdfOf('two'), PDF)).toBe('offered');
  expect(viewer).toHaveBeenCalledTimes(1);
  expect(shareSheet).toHaveBeenCalledTimes(2);
});
