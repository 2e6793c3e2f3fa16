import type { Recorder, RecordingListener } from '../../src/platform/recorder';
import type { Files } from '../../src/platform/types';
import { SerialQueue } from '../../src/storage/SerialQueue';

const PROGRESS_INTERVAL_MS = 100;
const WRITE_INTERVAL_MS = 1_000;
const BITS_PER_SECOND = 64_000;

type Stop = () => Promise<void>;

function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false },
  });
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

function reportProgress(
  stream: MediaStream,
  listener: RecordingListener,
): Stop {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  const startTime = performance.now();
  context.createMediaStreamSource(stream).connect(analyser);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const peak = Math.max(...samples.map(Math.abs));
    listener.onProgress(performance.now() - startTime, 20 * Math.log10(peak));
  }, PROGRESS_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return context.close();
  };
}

/** Writes the file as it grows, so that a closed tab leaves audio, as a killed app does. */
function recordToFile(stream: MediaStream, files: Files, path: string): Stop {
  const recorder = new MediaRecorder(stream, {
    audioBitsPerSecond: BITS_PER_SECOND,
  });
  const chunks: Blob[] = [];
  const writes = new SerialQueue();
  const writeChunks = (): Promise<void> =>
    writes.runTask(async () =>
      files.writeBytes(
        path,
        new Uint8Array(await new Blob(chunks).arrayBuffer()),
      ),
    );
  const stopped = new Promise(resolve => (recorder.onstop = resolve));
  recorder.ondataavailable = ({ data }) => {
    chunks.push(data);
    writeChunks().catch(console.error);
  };
  recorder.start(WRITE_INTERVAL_MS);
  return async () => {
    recorder.stop();
    await stopped;
    await writes.waitUntilIdle();
  };
}

/** Records from the computer's microphone, as Opus in WebM. */
export function createBrowserRecorder(files: Files): Recorder {
  const player = new Audio();
  let stopCurrentRecording: Stop | undefined;

  async function readBlob(path: string): Promise<Blob> {
    return new Blob([new Uint8Array(await files.readBytes(path))]);
  }

  return {
    async hasPermission() {
      const status = await navigator.permissions.query({ name: 'microphone' });
      return status.state === 'granted';
    },

    async requestPermission() {
      const status = await navigator.permissions.query({ name: 'microphone' });
      if (status.state !== 'prompt') {
        return status.state === 'granted';
      }
      return openMicrophone().then(
        stream => {
          closeMicrophone(stream);
          return true;
        },
        () => false,
      );
    },

    async startRecording(path, listener) {
      const stream = await openMicrophone();
      const stopFile = recordToFile(stream, files, path);
      const stopProgress = reportProgress(stream, listener);
      stream.getAudioTracks()[0].onended = () => listener.onInterrupted();
      stopCurrentRecording = async () => {
        await Promise.all([stopProgress(), stopFile()]);
        closeMicrophone(stream);
      };
    },

    async stopRecording() {
      await stopCurrentRecording?.();
      stopCurrentRecording = undefined;
    },

    async startPlayback(path, listener) {
      player.src = URL.createObjectURL(await readBlob(path));
      player.ontimeupdate = () =>
        listener.onProgress(player.currentTime * 1000);
      player.onended = () => listener.onEnded();
      await player.play();
    },

    async stopPlayback() {
      player.ontimeupdate = null;
      player.pause();
      URL.revokeObjectURL(player.src);
    },

    async appendAudio(form, fieldName, path) {
      form.append(fieldName, await readBlob(path), 'memo.webm');
    },
  };
}
