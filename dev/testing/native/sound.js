/** Mock the hybrid object of react-native-nitro-sound. All its positions are in milliseconds. */
class MockSound {
  isRecording = false;
  isLoaded = false;
  isPlaying = false;
  setSubscriptionDuration = jest.fn();
  seekToPlayer = jest.fn(async () => 'Seek completed');
  stopRecorder = jest.fn(async () => 'recorder already stopped');
  resumeRecorder = jest.fn(async () => {
    this.isRecording = true;
  });

  constructor(platform, fileSystem) {
    this.platform = platform;
    this.fileSystem = fileSystem;
  }

  /** Needs a bare path in an existing directory. */
  async startRecorder(path, audioSettings, isMeteringEnabled) {
    this.fileSystem.writeEntry(path, 'audio');
    Object.assign(this, { audioSettings, isMeteringEnabled, isRecording: true });
    return `file://${path}`;
  }

  async pauseRecorder() {
    if (!this.isRecording) {
      throw new Error('Recorder is not recording');
    }
    this.isRecording = false;
  }

  emitMetering(currentPosition, decibels) {
    const currentMetering = this.isMeteringEnabled ? decibels : 0;
    this.recordListener?.({ isRecording: true, currentPosition, currentMetering });
  }

  /** Stays pending until the test calls `finishLoading` or `failLoading`. */
  startPlayer(uri) {
    return new Promise((resolve, reject) => {
      this.failLoading = reject;
      this.finishLoading = resolve;
    }).then(() => {
      Object.assign(this, { isLoaded: true, isPlaying: true });
      return uri;
    });
  }

  pausePlayer = async () => this.setIsPlaying(false);
  resumePlayer = async () => this.setIsPlaying(true);

  setIsPlaying(isPlaying) {
    if (!this.isLoaded) {
      throw new Error('No player instance');
    }
    this.isPlaying = isPlaying;
  }

  async stopPlayer() {
    Object.assign(this, { isLoaded: false, isPlaying: false });
    if (this.platform === 'android') {
      this.failLoading?.(new Error('Player start was superseded'));
    }
  }

  addRecordBackListener = listener => (this.recordListener = listener);
  removeRecordBackListener = () => (this.recordListener = null);
  addPlayBackListener = listener => (this.progressListener = listener);
  removePlayBackListener = () => (this.progressListener = null);
  addPlaybackEndListener = listener => (this.endListener = listener);
  removePlaybackEndListener = () => (this.endListener = null);
}

/** Return the list to which each Sound is added when the library creates it. */
export function mockSoundModule(platform, fileSystem) {
  const sounds = [];
  function createHybridObject() {
    sounds.push(new MockSound(platform, fileSystem));
    return sounds.at(-1);
  }
  jest.doMock('react-native-nitro-modules', () => ({ NitroModules: { createHybridObject } }));
  return sounds;
}
