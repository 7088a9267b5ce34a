import { setImmediate } from 'node:timers/promises';
import { PLATFORMS, resetPlatform } from '../../../../dev/testing/native/platform';
import { mockSoundModule } from '../../../../dev/testing/native/sound';

/** Return while the native player is still loading the audio. */
async function beginPlayback(platform, options = {}) {
  resetPlatform(platform);
  const sounds = mockSoundModule(platform);
  const { player } = require('../player');
  const playback = player.startPlayback('https://media.example.com/1', options);
  await setImmediate();
  return { playback, player, sound: sounds[0], sounds };
}

describe.each(PLATFORMS)('on %s', platform => {
  test('audio that is stopped while it loads does not play', async () => {
    const { playback, player, sound } = await beginPlayback(platform);

    await player.stopPlayback();
    sound.finishLoading();
    await playback;

    expect(sound.isPlaying).toBe(false);
  });

  test('audio that is paused while it loads does not play', async () => {
    const { playback, player, sound } = await beginPlayback(platform);

    await player.pausePlayback();
    sound.finishLoading();
    await playback;

    expect(sound.isPlaying).toBe(false);
  });

  test('a second playback stops the first', async () => {
    const { playback, player, sound } = await beginPlayback(platform);
    sound.finishLoading();
    await playback;

    player.startPlayback('https://media.example.com/2', {});

    expect(sound.isPlaying).toBe(false);
  });
});

test('positions are converted between seconds and milliseconds', async () => {
  const onProgress = jest.fn();
  const { playback, sound } = await beginPlayback('ios', { startSeconds: 1.5, onProgress });

  sound.finishLoading();
  await playback;
  sound.progressListener({ currentPosition: 1600, duration: 30_000 });

  expect(sound.seekToPlayer).toHaveBeenCalledWith(1500);
  expect(onProgress).toHaveBeenCalledWith({ positionSeconds: 1.6, durationSeconds: 30 });
});

test('audio that fails to load rejects', async () => {
  const { playback, sound } = await beginPlayback('android');

  sound.failLoading(new Error('MediaPlayer error'));

  await expect(playback).rejects.toThrow('MediaPlayer error');
});

test('paused audio plays again without loading, even under a new signature', async () => {
  const { playback, player, sound, sounds } = await beginPlayback('ios');
  sound.finishLoading();
  await playback;
  await player.pausePlayback();

  await player.startPlayback('https://media.example.com/1?signature=2', { startSeconds: 4 });

  expect(sounds).toMatchObject([{ isPlaying: true }]);
});

test('audio is silent while it seeks', async () => {
  const { sound } = await beginPlayback('ios', { startSeconds: 4 });
  sound.seekToPlayer.mockReturnValue(new Promise(() => {}));

  sound.finishLoading();
  await setImmediate();

  expect(sound.isPlaying).toBe(false);
});

test('audio that failed to load is loaded again', async () => {
  const { playback, player, sound, sounds } = await beginPlayback('ios');
  sound.failLoading(new Error('offline'));
  await Promise.allSettled([playback]);

  player.startPlayback('https://media.example.com/1', {});

  expect(sounds).toHaveLength(2);
});
