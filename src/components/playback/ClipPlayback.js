import { ObservableValue } from '../../utils/ObservableValue';

export const IDLE_PLAYBACK = {
  ownerId: null,
  isPlaying: false,
  isLoading: false,
  positionSeconds: 0,
  hasFailed: false,
};

const getClipDuration = clip => (clip.endSeconds ?? clip.startSeconds) - clip.startSeconds;

export const sumClipDurations = clips =>
  clips.reduce((sum, clip) => sum + getClipDuration(clip), 0);

function findClipIndex(clips, positionSeconds) {
  let elapsedSeconds = 0;
  const index = clips.findIndex(clip => {
    elapsedSeconds += getClipDuration(clip);
    return clip.endSeconds === null || elapsedSeconds > positionSeconds;
  });
  return index === -1 ? clips.length : index;
}

/**
 * Plays a list of clips (`{ url, startSeconds, endSeconds }`) as one recording. The device has one
 * player, so `ownerId` names the control that is using it. `endSeconds` is null if unknown.
 * A clip with `isEndEstimated` plays to the end of its file.
 */
export class ClipPlayback extends ObservableValue {
  #player;
  // Incremented on each start and pause, so that the callbacks of an earlier clip are ignored.
  #requestNumber = 0;

  constructor(player) {
    super(IDLE_PLAYBACK);
    this.#player = player;
  }

  /** `positionSeconds` counts from the start of the first clip. */
  playClips(ownerId, clips, positionSeconds = 0) {
    const index = findClipIndex(clips, positionSeconds);
    this.setValue({ ...IDLE_PLAYBACK, ownerId, isPlaying: true, positionSeconds });
    return this.#playClip(clips, index, positionSeconds - sumClipDurations(clips.slice(0, index)));
  }

  async pausePlayback(ownerId) {
    const state = this.getValue();
    if (state.isPlaying && state.ownerId === ownerId) {
      await this.#pausePlayer({ ...state, isPlaying: false, isLoading: false });
    }
  }

  async #playClip(clips, index, offsetSeconds) {
    if (index === clips.length) {
      await this.#pausePlayer(IDLE_PLAYBACK);
      return;
    }
    const clip = clips[index];
    const elapsedSeconds = sumClipDurations(clips.slice(0, index));
    this.#requestNumber += 1;
    const requestNumber = this.#requestNumber;
    const isCurrent = () => requestNumber === this.#requestNumber;
    const updateState = changes => isCurrent() && this.setValue({ ...this.getValue(), ...changes });
    const playNextClip = () => isCurrent() && this.#playClip(clips, index + 1, 0);

    updateState({ isLoading: true });
    try {
      await this.#player.startPlayback(clip.url, {
        startSeconds: clip.startSeconds + offsetSeconds,
        onEnd: playNextClip,
        onProgress: ({ positionSeconds }) =>
          !clip.isEndEstimated && positionSeconds >= (clip.endSeconds ?? Infinity)
            ? playNextClip()
            : updateState({
                positionSeconds: elapsedSeconds + Math.max(0, positionSeconds - clip.startSeconds),
              }),
      });
    } catch {
      updateState({ isPlaying: false, hasFailed: true });
    }
    updateState({ isLoading: false });
  }

  #pausePlayer(state) {
    this.#requestNumber += 1;
    this.setValue(state);
    return this.#player.pausePlayback();
  }
}
