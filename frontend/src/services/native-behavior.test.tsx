// Each mock behaves as the library's native source does on a phone.
import notifee, { EventType } from '@notifee/react-native';
import { act, render, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { AppState, Share } from 'react-native';

import { VideoPlayer } from '@/components/media/VideoPlayer';

import { mediaPicker } from './media-picker';
import { pushService } from './push-service';
import { shareText } from './share';

jest.mock('react-native-video', () => 'Video');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: {},
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
}));

test('shareText resolves when the share sheet never reports a result', async () => {
  jest.spyOn(Share, 'share').mockReturnValue(new Promise(() => {}));
  await shareText('Gala');
  expect(Share.share).toHaveBeenCalledWith({ message: 'Gala' });
}, 10_000);

test('a notification tapped before the app listens opens once', async () => {
  const content = { id: '1', category: 'wall', title: '', body: '', targetRoute: '/posts/1' };
  const [emitEvent] = notifee.onForegroundEvent.mock.lastCall;
  await emitEvent({ type: EventType.PRESS, detail: { notification: { data: content } } });

  const handleOpen = jest.fn();
  pushService.onOpen(handleOpen)();
  pushService.onOpen(handleOpen)();
  expect(handleOpen.mock.calls).toEqual([[content]]);
});

test.each([
  { encodedByteCount: 500, expectedByteCount: 500 },
  { encodedByteCount: 11 * 1024 * 1024, expectedByteCount: 900 },
])(
  'a PNG of 900 bytes that encodes to $encodedByteCount is uploaded with $expectedByteCount',
  async ({ encodedByteCount, expectedByteCount }) => {
    const [original, encoded] = ['a.png', 'b.png'].map((name) => new File(Paths.cache, name));
    original.write(new Uint8Array(900));
    encoded.write(new Uint8Array(encodedByteCount));
    const image = { width: 2000, height: 2000, saveAsync: async () => encoded, release() {} };
    ImageManipulator.manipulate = () => ({ renderAsync: async () => image, release() {} });

    const { uri } = await mediaPicker.resizePhoto({ uri: original.uri, mimeType: 'image/png' });
    expect(uri).not.toBe(original.uri);
    expect(new File(uri).size).toBe(expectedByteCount);
  },
);

test.each([
  ['onLoad', { naturalSize: { width: 720, height: 1280 } }, []],
  ['onLoad', { naturalSize: { orientation: 'square' } }, [[true]]],
  ['onError', { error: { errorCode: '24003' } }, [[true]]],
  ['onError', { error: { errorCode: '22004' } }, [[false]]],
  ['onError', { error: { code: -11833, domain: 'AVFoundationErrorDomain' } }, [[true]]],
  ['onError', { error: { code: -1005, domain: 'NSURLErrorDomain' } }, [[false]]],
])("the player's %s with %j reports isUnsupported as %j", (eventName, event, expectedCalls) => {
  const handleError = jest.fn();
  render(<VideoPlayer url="https://losalamos.example/video" onError={handleError} />);
  screen.root.props[eventName](event);
  expect(handleError.mock.calls).toEqual(expectedCalls);
});

test('a video is paused when the app leaves the foreground', () => {
  render(<VideoPlayer url="https://losalamos.example/video" />);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  act(() => emitAppState('background'));
  expect(screen.root).toHaveProp('paused', true);
});
