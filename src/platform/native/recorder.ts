import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import {
  OutputFormatAndroidType,
  createSound,
  type AudioSet,
} from 'react-native-nitro-sound';
import { PERMISSIONS, RESULTS, check, request } from 'react-native-permissions';
import type { Recorder } from '../recorder';

const MICROPHONE =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MICROPHONE
    : PERMISSIONS.ANDROID.RECORD_AUDIO;

/**
 * Mono AAC at 64 kbit/s. Unlike MPEG-4, ADTS has no index that a crash would
 * leave unwritten. iOS selects ADTS by the `.aac` extension of the path.
 */
const AUDIO_SETTINGS: AudioSet = {
  AudioQuality: 'low',
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
};
const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -160;
const WATCHDOG_INTERVAL_MS = 500;
const MAX_MISSED_TICK_COUNT = 3;

export function createNativeRecorder(): Recorder {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  let watchdog: ReturnType<typeof setInterval> | undefined;

  return {
    hasPermission: async () => (await check(MICROPHONE)) === RESULTS.GRANTED,
    requestPermission: async () =>
      (await request(MICROPHONE)) === RESULTS.GRANTED,

    async startRecording(path, listener) {
      await sound.startRecorder(path, AUDIO_SETTINGS, true);
      activateKeepAwake();
      // The library reports no interruption: on iOS its progress events just end.
      // Ticks are counted, not time, so a busy JavaScript thread is no interruption.
      let missedTickCount = 0;
      sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
        missedTickCount = 0;
        listener.onProgress(
          currentPosition,
          currentMetering ?? SILENCE_DECIBELS,
        );
      });
      watchdog = setInterval(() => {
        missedTickCount += 1;
        if (missedTickCount > MAX_MISSED_TICK_COUNT) {
          clearInterval(watchdog);
          listener.onInterrupted();
        }
      }, WATCHDOG_INTERVAL_MS);
    },

    async stopRecording() {
      clearInterval(watchdog);
      sound.removeRecordBackListener();
      deactivateKeepAwake();
      await sound.stopRecorder();
    },

    async startPlayback(path, listener) {
      sound.addPlayBackListener(({ currentPosition }) =>
        listener.onProgress(currentPosition),
      );
      sound.addPlaybackEndListener(() => listener.onEnded());
      await sound.startPlayer(path);
    },

    async stopPlayback() {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    },

    async appendAudio(form, fieldName, path) {
      // The native networking layer reads the file; its bytes never enter JavaScript.
      const file = {
        uri: `file://${encodeURI(path)}`,
        name: 'memo.aac',
        type: 'audio/aac',
      };
      // The DOM's types, which tests are checked with, lack this form of a part.
      form.append(fieldName, file as unknown as Blob);
    },
  };
}
