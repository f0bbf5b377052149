import '../../../test/native/hermesGlobals';
import { nativeModules } from '../../../test/native/nativeModules';
import { handleHttpRequest } from '../../../test/native/nativeNetworking';
import { createApiClient } from '../../lib/apiClient';
import { downloadPhoto, uploadPhoto } from '../../lib/photos';
import { nativePhotoFileService as photoFiles } from './photoFiles';

const { ReactNativeFs: fileModule } = nativeModules;
const PATH = 'user-1/summit.jpg';
const ABSOLUTE_PATH = '/app/documents/photos/user-1/summit.jpg';

const api = createApiClient({
  apiUrl: 'https://api.test',
  network: { fetch: (request, init) => fetch(request, init) },
  getToken: () => 'session-token',
  onTokenRefused: jest.fn(),
});

it('writes to a temporary file and then moves it into place', async () => {
  const fileUri = await photoFiles.writeFile(PATH, 'anBlZw==');

  const temporaryPath = `${ABSOLUTE_PATH}.partial`;
  expect(fileModule.writeFile.mock.lastCall.slice(0, 2)).toEqual([temporaryPath, 'anBlZw==']);
  expect(fileModule.moveFile).toHaveBeenCalledWith(temporaryPath, ABSOLUTE_PATH, {});
  expect(fileUri).toBe(`file://${ABSOLUTE_PATH}`);
});

it('leaves no file at the path when the disk is full', async () => {
  fileModule.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(photoFiles.writeFile(PATH, 'anBlZw==')).rejects.toThrow('ENOSPC');
  expect(fileModule.moveFile).not.toHaveBeenCalled();
});

it('finds no URI for an absent file', async () => {
  expect(await photoFiles.findFileUri(PATH)).toBeNull();
});

it('lists files by their relative paths', async () => {
  fileModule.exists.mockResolvedValueOnce(true);
  fileModule.readDir.mockResolvedValueOnce([{ name: 'summit.jpg', size: 900, mtime: 5 }]);

  expect(await photoFiles.listFiles('user-1')).toEqual([
    { path: PATH, byteCount: 900, modifiedAtMs: 5000 },
  ]);
});

it('lists no files before the directory exists', async () => {
  expect(await photoFiles.listFiles('user-1')).toEqual([]);
  expect(fileModule.readDir).not.toHaveBeenCalled();
});

it("deletes the last shared copy along with a user's directory", async () => {
  fileModule.exists.mockResolvedValueOnce(true).mockResolvedValueOnce(true);

  await photoFiles.deleteDirectory('user-1');

  expect(fileModule.unlink.mock.calls.flat()).toEqual([
    '/app/documents/photos/user-1',
    '/app/cache/share',
  ]);
});

it("uploads a file as a form part over React Native's fetch", async () => {
  handleHttpRequest.mockResolvedValueOnce({ status: 201, json: { id: 'photo-1' } });
  const fileUri = `file://${ABSOLUTE_PATH}`;
  const photo = { clientId: 'client-1', tripId: 'trip-1', takenAt: '2027-01-09T18:00:00Z' };

  await uploadPhoto(api, photoFiles, { ...photo, fileUri }, new AbortController().signal);

  const [{ headers, data }] = handleHttpRequest.mock.lastCall;
  expect(headers).toEqual({ authorization: 'Bearer session-token' });
  expect(data.formData).toMatchObject([
    { fieldName: 'clientId', string: photo.clientId },
    { fieldName: 'takenAt', string: photo.takenAt },
    { fieldName: 'file', uri: fileUri, type: 'image/jpeg' },
  ]);
});

it("writes the body of a download from React Native's fetch", async () => {
  handleHttpRequest.mockResolvedValueOnce({ status: 200, json: 1234 });
  const { signal } = new AbortController();
  const blob = await downloadPhoto(api, { id: 'photo-1', variant: 'full' }, signal);

  await photoFiles.writeFile(PATH, blob);

  expect(atob(fileModule.writeFile.mock.lastCall[1])).toBe('1234');
});
