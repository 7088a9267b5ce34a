import { ClipPlayback } from '../ClipPlayback';

const CLIPS = [
  { url: 'part-0', startSeconds: 2, endSeconds: 10 },
  { url: 'part-1', startSeconds: 0, endSeconds: 5 },
];

function createPlayback() {
  const player = { startPlayback: jest.fn(), pausePlayback: jest.fn() };
  return {
    player,
    playback: new ClipPlayback(player),
    getCallbacks: () => player.startPlayback.mock.lastCall[1],
  };
}

test('the next part starts when one ends', async () => {
  const { player, playback, getCallbacks } = createPlayback();
  await playback.playClips('panel', CLIPS);

  getCallbacks().onEnd();

  expect(player.startPlayback).toHaveBeenLastCalledWith(
    'part-1',
    expect.objectContaining({ startSeconds: 0 }),
  );
});

test('a position past the first part seeks inside the second', async () => {
  const { player, playback } = createPlayback();

  await playback.playClips('panel', CLIPS, 11);

  expect(player.startPlayback).toHaveBeenCalledWith(
    'part-1',
    expect.objectContaining({ startSeconds: 3 }),
  );
});

test('a recording of unknown duration resumes where it was paused', async () => {
  const { player, playback } = createPlayback();

  await playback.playClips('panel', [{ url: 'part-0', startSeconds: 0, endSeconds: null }], 4);

  expect(player.startPlayback).toHaveBeenCalledWith(
    'part-0',
    expect.objectContaining({ startSeconds: 4 }),
  );
});

test('playback stops at the end of the last clip', async () => {
  const { player, playback, getCallbacks } = createPlayback();
  await playback.playClips('panel', CLIPS, 11);

  getCallbacks().onProgress({ positionSeconds: 5.1 });

  expect(player.pausePlayback).toHaveBeenCalled();
});

test('a late callback does not restart paused playback', async () => {
  const { player, playback, getCallbacks } = createPlayback();
  await playback.playClips('panel', CLIPS);
  await playback.pausePlayback('panel');

  getCallbacks().onEnd();

  expect(player.startPlayback).toHaveBeenCalledTimes(1);
});

test('one control cannot pause the playback of another', async () => {
  const { playback } = createPlayback();
  await playback.playClips('panel', CLIPS);

  await playback.pausePlayback('excerpt');

  expect(playback.getValue().isPlaying).toBe(true);
});

test('a recording that cannot be loaded is reported', async () => {
  const { player, playback } = createPlayback();
  player.startPlayback.mockRejectedValue(new Error('network'));

  await playback.playClips('panel', CLIPS);

  expect(playback.getValue()).toMatchObject({ isPlaying: false, hasFailed: true });
});

test('a clip with an estimated end plays past it', async () => {
  const { playback, getCallbacks } = createPlayback();
  await playback.playClips('panel', [{ ...CLIPS[1], isEndEstimated: true }]);

  getCallbacks().onProgress({ positionSeconds: 6 });

  expect(playback.getValue()).toMatchObject({ isPlaying: true, positionSeconds: 6 });
});

test('playback is loading until the player has started', async () => {
  const { playback } = createPlayback();

  const start = playback.playClips('panel', CLIPS);
  expect(playback.getValue().isLoading).toBe(true);
  await start;

  expect(playback.getValue().isLoading).toBe(false);
});
