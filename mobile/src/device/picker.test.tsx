import { isIos, nativeError, nativeHalf } from '../../test/native-halves';

const images = nativeHalf('ExponentImagePicker');
const documents = nativeHalf('ExpoDocumentPicker');

const pictures = new Map([
  ['file:///cache/porch', { width: 6048, height: 8064 }],
  ['file:///cache/logo', { width: 600, height: 400 }],
]);
const inMemory = new Set();

function sharedObject(members) {
  const shared = { ...members, release: () => inMemory.delete(shared) };
  inMemory.add(shared);
  return shared;
}

nativeHalf('ExpoImage', {
  async loadAsync({ uri }, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    if (!pictures.has(uri)) throw nativeError('ERR_IMAGE_LOAD_FAILED');
    const { width, height } = pictures.get(uri);
    const scale = Math.min(1, maxWidth / width, maxHeight / height);
    return sharedObject({ width: Math.round(width * scale), height: Math.round(height * scale) });
  },
});
nativeHalf('ExpoImageManipulator', {
  manipulate({ width, height }) {
    async function saveAsync({ format }) {
      const uri = `file:///cache/ImageManipulator/${pictures.size}.${format}`;
      pictures.set(uri, { width, height });
      return { uri, width, height };
    }
    return sharedObject({ renderAsync: async () => sharedObject({ saveAsync }) });
  },
});

const { picker } = jest.requireActual('./picker');

const CANCELLED = { canceled: true, assets: null };
const chosen = (...assets) => ({ canceled: false, assets });
const PORCH = {
  uri: 'file:///cache/porch',
  fileName: 'IMG_0042',
  fileSize: 14_000_000,
  mimeType: isIos ? 'image/heic' : 'image/jpeg',
};

async function choose(asset) {
  images.launchImageLibraryAsync.mockResolvedValue(chosen(asset));
  return (await picker.choosePhotos(1))[0];
}

beforeEach(() => images.requestCameraPermissionsAsync.mockResolvedValue({ granted: true }));

test('photos are chosen up to a limit, and described as an upload needs them', async () => {
  images.launchImageLibraryAsync.mockResolvedValue(
    chosen(PORCH, { uri: 'file:///cache/nameless', fileName: null }),
  );
  expect((await picker.choosePhotos(5)).map(({ file }) => file)).toEqual([
    { uri: PORCH.uri, name: 'IMG_0042', size: 14_000_000, type: PORCH.mimeType },
    { uri: 'file:///cache/nameless', name: 'Photo', type: 'application/octet-stream' },
  ]);
  expect(images.launchImageLibraryAsync.mock.calls).toMatchObject([
    [{ mediaTypes: ['images'], selectionLimit: 5, allowsMultipleSelection: true }],
  ]);
});

test('a document is chosen by its type, and copied to where the app can read it', async () => {
  const pdf = { uri: 'file:///cache/a.pdf', name: 'Lead Paint.pdf', size: 9 };
  documents.getDocumentAsync.mockResolvedValue(chosen({ ...pdf, mimeType: 'application/pdf' }));
  const [{ file }] = await picker.chooseDocument(['application/pdf']);
  expect(file).toEqual({ ...pdf, type: 'application/pdf' });
  expect(documents.getDocumentAsync.mock.calls).toMatchObject([
    [{ type: ['application/pdf'], copyToCacheDirectory: true }],
  ]);
});

test('cancelling any picker gives nothing', async () => {
  images.launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  images.launchCameraAsync.mockResolvedValue(CANCELLED);
  documents.getDocumentAsync.mockResolvedValue(CANCELLED);
  expect(
    await Promise.all([picker.choosePhotos(5), picker.takePhoto(), picker.chooseDocument()]),
  ).toEqual([[], [], []]);
});

test('a file that cannot be read is a failure, and not a cancel', async () => {
  images.launchImageLibraryAsync.mockRejectedValue(nativeError('ERR_FAILED_TO_READ_IMAGE'));
  await expect(picker.choosePhotos(5)).rejects.toThrow('ERR_FAILED_TO_READ_IMAGE');
  documents.getDocumentAsync.mockRejectedValue(nativeError('ERR_FAILED_TO_READ_DOCUMENT'));
  await expect(picker.chooseDocument()).rejects.toThrow('ERR_FAILED_TO_READ_DOCUMENT');
});

test('the camera opens only once it is allowed', async () => {
  images.launchCameraAsync.mockResolvedValue(chosen(PORCH));
  images.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await picker.takePhoto()).toBe('denied');
  expect(images.launchCameraAsync).not.toHaveBeenCalled();
  expect(await picker.takePhoto()).toMatchObject([{ uri: PORCH.uri }]);
});

test.each([
  ['ERR_USER_REJECTED_PERMISSIONS', 'denied'],
  ['ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT', 'unavailable'],
])('a camera that fails with %s is %s', async (code, outcome) => {
  images.launchCameraAsync.mockRejectedValue(nativeError(code));
  expect(await picker.takePhoto()).toBe(outcome);
});

test("a camera's photo shrinks to a JPEG of the same shape, and its bitmaps are let go", async () => {
  const { uri, type, size } = await picker.shrink(await choose(PORCH));
  expect({ type, size, ...pictures.get(uri) }).toEqual({
    type: 'image/jpeg',
    width: 1536,
    height: 2048,
  });
  expect(inMemory.size).toBe(0);
});

test('a picture that may be transparent keeps a format that can be', async () => {
  const logo = await choose({ uri: 'file:///cache/logo', mimeType: 'image/png' });
  expect(await picker.shrink(logo)).toMatchObject({
    uri: expect.stringMatching(/webp$/),
    type: 'image/webp',
  });
});

test('what the phone cannot decode goes to the server as it is', async () => {
  const scan = await choose({ uri: 'file:///cache/scan', mimeType: 'image/tiff' });
  expect(await picker.shrink(scan)).toBe(scan.file);
});
