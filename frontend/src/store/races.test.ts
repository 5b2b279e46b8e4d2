import { FakePushService } from '@reencuentro/dev/app/fake-push-service';
import { InMemoryTokenStorage } from '@reencuentro/dev/app/in-memory-token-storage';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { resizePhoto } from '@/api/files';
import { exportFile } from '@/services/local-files';
import { getServices, setServices } from '@/services/registry';

import { getEntity, putEntity } from './cache';
import { addAttachment } from './draft-uploads';
import { createDraftKey, discardDraft, getDraft } from './drafts';
import { startNotificationDelivery } from './notification-delivery';
import { addComment, commentEntity, postEntity, refreshPost, toggleLike } from './posts';
import { clearSession } from './session';
import { startSession } from './session-actions';
import { useSettingsStore } from './settings';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const POST = { id: 'post', liked: false, likeCount: 0, commentCount: 0 };
const DRAFT_KEY = createDraftKey('ana');

/** The requests sent so far. Each stays in flight until `sendResponse` answers it. */
let requests;

async function sendResponse(requestIndex, data) {
  await jest.advanceTimersByTimeAsync(0);
  requests[requestIndex].resolve({ status: 200, headers: {}, data });
  await jest.advanceTimersByTimeAsync(0);
}

function signIn(id) {
  return startSession(async () => ({ token: id, user: { id, status: 'approved' } }));
}

function createLocalFile(name) {
  const file = new File(Paths.cache, name);
  file.write(name);
  return { uri: file.uri, name, mimeType: 'image/jpeg' };
}

beforeEach(async () => {
  requests = [];
  setServices({
    serverUrl: 'https://losalamos.example',
    httpAdapter: (config) => new Promise((resolve) => requests.push({ ...config, resolve })),
    tokenStorage: new InMemoryTokenStorage(),
    pushService: new FakePushService(),
    mediaPicker: {
      resizePhoto: jest.fn(async (photo) => photo),
      extractPoster: async () => createLocalFile('poster.jpg'),
    },
  });
  useSettingsStore.setState({ school: {} });
  discardDraft(DRAFT_KEY);
  await signIn('ana');
});

test('a reload that overtakes a like does not undo it', async () => {
  putEntity(postEntity, POST);
  void toggleLike(POST);
  void refreshPost(POST.id);
  await sendResponse(1, POST);
  await sendResponse(0, { liked: true, likeCount: 1 });

  expect(requests).toHaveLength(2);
  expect(getEntity(postEntity, POST.id)).toMatchObject({ liked: true, likeCount: 1 });
});

test('a second tap during a like is sent after it', async () => {
  putEntity(postEntity, POST);
  void toggleLike(POST);
  void toggleLike(getEntity(postEntity, POST.id));
  await sendResponse(0, { liked: true, likeCount: 1 });
  await sendResponse(1, { liked: false, likeCount: 0 });

  expect(requests[1].method).toBe('delete');
  expect(getEntity(postEntity, POST.id)).toEqual(POST);
});

test('a retried comment that a reload has fetched is counted once', async () => {
  putEntity(postEntity, { ...POST, commentCount: 1 });
  putEntity(commentEntity, { id: 'comment' });
  void addComment(POST.id, 'Hola');
  await sendResponse(0, { id: 'comment' });
  expect(getEntity(postEntity, POST.id).commentCount).toBe(1);
});

test('the next account finds neither a late response nor an exported file', async () => {
  await exportFile('miembros.csv', 'text/csv', new ArrayBuffer(8));
  const exportedFile = new File(shareAsync.mock.lastCall[0]);
  expect(exportedFile.exists).toBe(true);
  void refreshPost(POST.id);
  clearSession();
  await sendResponse(0, POST);
  await signIn('beto');

  expect(getEntity(postEntity, POST.id)).toBeUndefined();
  expect(exportedFile.exists).toBe(false);
});

test("a draft's queued upload is not sent as the next account, and the draft keeps it", async () => {
  for (const name of ['1.jpg', '2.jpg', '3.jpg'])
    await addAttachment(DRAFT_KEY, 'photo', createLocalFile(name));
  await jest.advanceTimersByTimeAsync(0);
  clearSession();
  await signIn('beto');
  await sendResponse(0, { key: '1' });
  await sendResponse(1, { key: '2' });

  expect(requests.map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer ana',
    'Bearer ana',
  ]);
  expect(getDraft(DRAFT_KEY).attachments).toHaveLength(3);
});

test("discarding a draft cancels its video's upload and deletes the poster", async () => {
  await addAttachment(DRAFT_KEY, 'video', createLocalFile('goal.mp4'));
  await sendResponse(0, { key: 'poster' });
  discardDraft(DRAFT_KEY);

  expect(requests[1].signal.aborted).toBe(true);
  expect(new File(Paths.cache, 'poster.jpg').exists).toBe(false);
  await sendResponse(1, { key: 'video' });
});

test('photos are decoded one at a time, and one of 200 megapixels never', async () => {
  const decodePhoto = getServices().mediaPicker.resizePhoto;
  decodePhoto.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 100)));
  await expect(resizePhoto({ pixelCount: 200e6 })).rejects.toThrow('photo_too_large');
  void resizePhoto({ pixelCount: 50e6 });
  void resizePhoto({ pixelCount: 50e6 });

  await jest.advanceTimersByTimeAsync(50);
  expect(decodePhoto).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(200);
  expect(decodePhoto).toHaveBeenCalledTimes(2);
});

test('polling stops in the background and resumes one interval after the return', async () => {
  const stopDelivery = startNotificationDelivery();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitAppState('background');
  await jest.advanceTimersByTimeAsync(50_000);
  emitAppState('active');
  await jest.advanceTimersByTimeAsync(19_000);
  expect(requests).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(2000);
  expect(requests).toHaveLength(1);
  stopDelivery();
});
