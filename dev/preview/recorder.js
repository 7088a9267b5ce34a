import { writeBlob } from './files';

const METERING_INTERVAL_MS = 100;
const WRITE_INTERVAL_MS = 500;
const MIN_DECIBELS = -160;
const FORMAT = { extension: 'webm', contentType: 'audio/webm' };
// Voice processing would change the level of a test's audio.
const AUDIO_CONSTRAINTS = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};

function startMetering(stream, onMetering) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const startTime = performance.now();

  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const peakDecibels = 20 * Math.log10(Math.max(...samples.map(Math.abs)));
    onMetering({
      positionMs: performance.now() - startTime,
      decibels: Math.max(peakDecibels, MIN_DECIBELS),
    });
  }, METERING_INTERVAL_MS);

  return function stopMetering() {
    clearInterval(timer);
    context.close();
  };
}

function startWriting(stream, path) {
  const mediaRecorder = new MediaRecorder(stream, { mimeType: FORMAT.contentType });
  const chunks = [];
  let lastWrite;
  mediaRecorder.ondataavailable = ({ data }) => {
    chunks.push(data);
    lastWrite = writeBlob(path, new Blob(chunks, { type: FORMAT.contentType }));
  };
  mediaRecorder.start(WRITE_INTERVAL_MS);
  const stopEvent = new Promise(resolve => mediaRecorder.addEventListener('stop', resolve));

  return async function stopWriting() {
    mediaRecorder.stop();
    await stopEvent;
    await lastWrite;
  };
}

let recording;

export const recorder = {
  format: FORMAT,
  async startRecording(path, onMetering) {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: AUDIO_CONSTRAINTS });
    recording = {
      stream,
      stopWriting: startWriting(stream, path),
      stopMetering: startMetering(stream, onMetering),
    };
  },
  checkIsRecording: async () => recording.stream.active,
  async stopRecording() {
    recording.stopMetering();
    await recording.stopWriting();
    recording.stream.getTracks().forEach(track => track.stop());
  },
};
