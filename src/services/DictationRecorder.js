import { MAX_RECORDING_MS, MAX_SEGMENT_COUNT } from '../constants/captures';
import { createTaskQueue } from '../utils/createTaskQueue';
import { ObservableValue } from '../utils/ObservableValue';
import { getDurationMs } from './outbox/itemContent';
import { getItemPath, readByteCount } from './outbox/itemFiles';
import { RecordingWatchdog } from './RecordingWatchdog';

const LIMIT_WARNING_MS = MAX_RECORDING_MS - 60_000;
const CHECKPOINT_INTERVAL_MS = 2000;
// A working microphone in a silent room reads well above this.
const NO_SIGNAL_DECIBELS = -110;
const NO_SIGNAL_WARNING_MS = 3000;
// Some headsets gate silence to zero, so this must outlast a pause for thought.
const NO_SIGNAL_TIMEOUT_MS = 30_000;
const WAVEFORM_RANGE_DECIBELS = 55;
const WAVEFORM_LEVEL_COUNT = 36;

const isAtRecordingLimit = item =>
  getDurationMs(item) >= MAX_RECORDING_MS || item.media.length >= MAX_SEGMENT_COUNT;

const convertToLevel = decibels => Math.min(1, Math.max(0, 1 + decibels / WAVEFORM_RANGE_DECIBELS));

/**
 * Records a dictation straight into its outbox item. Every pause closes the current segment's file
 * and every resume opens the next, because the native resume can fail without reporting it.
 */
export class DictationRecorder {
  /** `status` is "starting", "recording", "paused" or "stopped". `notice` names a message for the user. */
  state = new ObservableValue({ status: 'stopped', notice: null });
  /** Changes ten times a second, so it is separate from `state`. Each level is from 0 to 1. */
  metering = new ObservableValue({ elapsedMs: 0, levels: Array(WAVEFORM_LEVEL_COUNT).fill(0) });
  #enqueueTask = createTaskQueue();
  #segment = null;
  #hasSignalGap = false;
  #services;
  #editor;

  /** @param {import('./outbox/CaptureEditor').CaptureEditor} editor */
  constructor(services, editor) {
    this.#services = services;
    this.#editor = editor;
  }

  startRecording() {
    return this.#enqueueTask(async () => {
      if (this.#segment) {
        return;
      }
      if (isAtRecordingLimit(this.#editor.getItem())) {
        this.#setState('stopped', 'limitReached');
      } else {
        await this.#openSegment();
      }
    });
  }

  pauseRecording(notice = null) {
    return this.#enqueueTask(() => this.#segment && this.#closeSegment('paused', notice));
  }

  stopRecording(notice = null) {
    return this.#enqueueTask(() =>
      this.#segment ? this.#closeSegment('stopped', notice) : this.#setState('stopped', notice),
    );
  }

  discardRecording() {
    this.#hasSignalGap = false;
    this.#setState('stopped', null);
    return this.#editor.discardItem();
  }

  async #openSegment() {
    const { files, haptics, recorder, wakeLock } = this.#services;
    const { extension, contentType } = recorder.format;
    const item = this.#editor.getItem();
    const segment = {
      file: { fileName: this.#editor.generateFileName(extension), contentType },
      previousMedia: item.media,
      offsetMs: getDurationMs(item),
      positionMs: 0,
      lastSignalMs: 0,
      lastCheckpointMs: 0,
      hasWarnedOfNoSignal: false,
    };
    this.metering.setValue({ ...this.metering.getValue(), elapsedMs: segment.offsetMs });
    this.#setState('starting', null);

    // The manifest lists the file before it exists, so that a crash cannot orphan it.
    try {
      await this.#editor.saveChanges({ isRecording: true, media: listMedia(segment) });
    } catch {
      return this.#cancelSegment(segment, 'storageFull');
    }
    // iOS mutes haptics while it records.
    haptics.triggerTick();
    try {
      await recorder.startRecording(getItemPath(item.id, segment.file.fileName), metering =>
        this.#handleMetering(metering),
      );
    } catch {
      return this.#cancelSegment(segment, 'startFailed');
    }

    segment.watchdog = new RecordingWatchdog({
      readByteCount: () => readByteCount(files, item.id, segment.file.fileName),
      onStall: () => this.#enqueueTask(() => this.#pauseIfInterrupted(segment)),
    });
    this.#segment = segment;
    this.#setState('recording', null);
    await Promise.allSettled([wakeLock.acquireLock()]);
  }

  async #cancelSegment(segment, notice) {
    await this.#saveMedia(segment.previousMedia);
    this.#setState('stopped', notice);
  }

  async #closeSegment(status, notice) {
    const { haptics, recorder, wakeLock } = this.#services;
    const segment = this.#segment;
    this.#segment = null;
    segment.watchdog.stopChecking();
    // Android rejects the stop of a very short recording. Whatever reached the file is kept.
    await Promise.allSettled([recorder.stopRecording(), wakeLock.releaseLock()]);
    if (notice) {
      haptics.triggerWarning();
    } else {
      haptics.triggerTick();
    }
    await this.#saveMedia(listMedia(segment));
    this.#setState(status, notice);
  }

  /** The manifest on disk already lists each file, so a failed write loses no audio. */
  async #saveMedia(media) {
    await Promise.allSettled([this.#editor.saveChanges({ isRecording: false, media })]);
    await Promise.allSettled([this.#editor.pruneItem()]);
  }

  async #pauseIfInterrupted(segment) {
    if (segment === this.#segment && !(await this.#services.recorder.checkIsRecording())) {
      await this.#closeSegment('paused', 'interrupted');
    }
  }

  #handleMetering({ positionMs, decibels }) {
    const segment = this.#segment;
    if (!segment) {
      return;
    }
    segment.watchdog.reportMetering();
    segment.positionMs = Math.round(positionMs);
    if (decibels > NO_SIGNAL_DECIBELS) {
      segment.lastSignalMs = positionMs;
    }
    if (positionMs - segment.lastCheckpointMs >= CHECKPOINT_INTERVAL_MS) {
      this.#writeCheckpoint(segment);
    }

    const elapsedMs = segment.offsetMs + positionMs;
    const levels = [...this.metering.getValue().levels.slice(1), convertToLevel(decibels)];
    this.metering.setValue({ elapsedMs, levels });
    this.#enforceLimits(elapsedMs, positionMs - segment.lastSignalMs);
  }

  /** Saves the duration for recovery. The native recorder does not report a full disk, but this does. */
  #writeCheckpoint(segment) {
    segment.lastCheckpointMs = segment.positionMs;
    this.#editor
      .writeCheckpoint({ media: listMedia(segment) })
      .catch(() => this.pauseRecording('storageFull'));
  }

  #enforceLimits(elapsedMs, noSignalMs) {
    if (elapsedMs >= MAX_RECORDING_MS) {
      this.stopRecording('limitReached');
    } else if (noSignalMs >= NO_SIGNAL_TIMEOUT_MS) {
      this.pauseRecording('signalLost');
    } else if (noSignalMs >= NO_SIGNAL_WARNING_MS) {
      this.#warnOfNoSignal();
    } else {
      this.#setState('recording', elapsedMs >= LIMIT_WARNING_MS ? 'nearLimit' : null);
    }
  }

  /** Vibrates once in a segment, because a headset that gates silence has no signal in every pause. */
  #warnOfNoSignal() {
    if (!this.#segment.hasWarnedOfNoSignal) {
      this.#segment.hasWarnedOfNoSignal = true;
      this.#services.haptics.triggerWarning();
    }
    this.#hasSignalGap = true;
    this.#setState('recording', 'noSignal');
  }

  #setState(status, newNotice) {
    const notice = newNotice ?? (this.#hasSignalGap ? 'signalGap' : null);
    const state = this.state.getValue();
    if (state.status !== status || state.notice !== notice) {
      this.state.setValue({ status, notice });
    }
  }
}

function listMedia({ previousMedia, file, positionMs }) {
  return [...previousMedia, { ...file, durationMs: positionMs }];
}
