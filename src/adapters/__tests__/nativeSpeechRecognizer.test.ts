import { EventEmitter } from 'node:events';
import { setImmediate as waitForNextTask } from 'node:timers/promises';
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { createNativeSpeechRecognizer } from '../nativeSpeechRecognizer';

const DEFAULT_CONDITIONS = {
  platform: 'android',
  deviceLocale: 'en-US',
  supportsOnDevice: true,
  installedLocales: ['en-US'] as string[] | Error,
  isRecognitionAvailable: true,
  isPermissionGranted: true,
  allowsOnline: false,
};

function createFakeSpeechModule(conditions: typeof DEFAULT_CONDITIONS, events: EventEmitter) {
  return {
    supportsOnDeviceRecognition: () => conditions.supportsOnDevice,
    isRecognitionAvailable: () => conditions.isRecognitionAvailable,
    async getSupportedLocales() {
      if (conditions.installedLocales instanceof Error) throw conditions.installedLocales;
      return { installedLocales: conditions.installedLocales };
    },
    requestPermissionsAsync: async () => ({ granted: conditions.isPermissionGranted }),
    addListener(eventName: string, listener: () => void) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
    start: jest.fn(),
    stop: jest.fn(),
  };
}

/** Resolves once the recognizer has started listening or has declined to. */
async function startRecognition(
  overrides: Partial<typeof DEFAULT_CONDITIONS> = {},
  stopController = new AbortController(),
) {
  const conditions = { ...DEFAULT_CONDITIONS, ...overrides };
  const events = new EventEmitter();
  const speech = createFakeSpeechModule(conditions, events);
  const recognizer = createNativeSpeechRecognizer(speech as unknown as typeof ExpoSpeechRecognitionModule, {
    platform: conditions.platform,
    getLocale: () => conditions.deviceLocale,
  });
  const partialTranscripts: string[] = [];
  const result = recognizer.recognizeSpeech({
    allowsOnline: conditions.allowsOnline,
    stopSignal: stopController.signal,
    onPartialTranscript: transcript => partialTranscripts.push(transcript),
  });
  await waitForNextTask();

  function emitResult(transcript: string, { isFinal = false } = {}) {
    events.emit('result', { isFinal, results: [{ transcript }] });
  }
  return { speech, events, result, partialTranscripts, stopController, emitResult };
}

describe('choice of recognizer', () => {
  it.each(['ios', 'android'])(
    'requires on-device recognition on %s even when allowsOnline is true',
    async platform => {
      const { speech } = await startRecognition({ platform, allowsOnline: true });

      expect(speech.start.mock.lastCall).toMatchObject([
        { lang: 'en-US', requiresOnDeviceRecognition: true },
      ]);
    },
  );

  it('uses another installed English locale on Android when en-US is missing', async () => {
    const { speech } = await startRecognition({ installedLocales: ['de-DE', 'en-GB'] });

    expect(speech.start.mock.lastCall).toMatchObject([{ lang: 'en-GB', requiresOnDeviceRecognition: true }]);
  });

  it('uses the device locale on iOS, the only one that the support check covers', async () => {
    const { speech } = await startRecognition({
      platform: 'ios',
      deviceLocale: 'en-CA',
      installedLocales: ['en-CA', 'en-US'],
    });

    expect(speech.start.mock.lastCall).toMatchObject([{ lang: 'en-CA', requiresOnDeviceRecognition: true }]);
  });

  it.each([
    ['on-device recognition is unsupported', { supportsOnDevice: false }],
    ['Android has no installed locale', { installedLocales: [] }],
    ['Android cannot list its locales', { installedLocales: new Error('error_14') }],
    ['iOS has no recognizer for the device locale', { platform: 'ios', deviceLocale: 'en-DE' }],
  ])('asks for consent before recording when %s', async (_, conditions) => {
    const { speech, result } = await startRecognition(conditions);

    expect(speech.start).not.toHaveBeenCalled();
    expect(await result).toEqual({ status: 'needsOnlineConsent' });
  });

  it('uses the online recognizer on Android after consent', async () => {
    const { speech } = await startRecognition({ supportsOnDevice: false, allowsOnline: true });

    expect(speech.start.mock.lastCall).toMatchObject([{ requiresOnDeviceRecognition: false }]);
  });

  it('still sets requiresOnDeviceRecognition on iOS after consent', async () => {
    const { speech } = await startRecognition({ platform: 'ios', deviceLocale: 'en-DE', allowsOnline: true });

    expect(speech.start.mock.lastCall).toMatchObject([{ lang: 'en-US', requiresOnDeviceRecognition: true }]);
  });

  it('reports unavailable when the device has no recognizer', async () => {
    const { result } = await startRecognition({ supportsOnDevice: false, isRecognitionAvailable: false });

    expect(await result).toEqual({ status: 'unavailable' });
  });

  it('reports denied when the permission is refused', async () => {
    const { result } = await startRecognition({ isPermissionGranted: false });

    expect(await result).toEqual({ status: 'denied' });
  });
});

describe('recording', () => {
  it('sets continuous, without which Android beeps', async () => {
    const { speech } = await startRecognition();

    expect(speech.start.mock.lastCall).toMatchObject([{ continuous: true }]);
  });

  it('resolves "two does" once for the results "two" and "two does"', async () => {
    const { emitResult, events, result } = await startRecognition();

    emitResult('two');
    emitResult('two does');
    emitResult('two does', { isFinal: true });
    events.emit('end');

    expect(await result).toEqual({ status: 'transcribed', transcript: 'two does' });
  });

  it('reports the whole transcript so far across segments', async () => {
    const { emitResult, partialTranscripts } = await startRecognition();

    emitResult('Two does.', { isFinal: true });
    emitResult(' One');
    emitResult(' One buck.');

    expect(partialTranscripts).toEqual(['Two does.', 'Two does. One', 'Two does. One buck.']);
  });

  it('keeps the transcript when the last final result is empty', async () => {
    const { emitResult, events, result } = await startRecognition();

    emitResult('two does');
    events.emit('result', { isFinal: true, results: [] });
    events.emit('end');

    expect(await result).toEqual({ status: 'transcribed', transcript: 'two does' });
  });

  it('keeps the transcript when an error interrupts the recording', async () => {
    const { emitResult, events, result } = await startRecognition();

    emitResult('two does');
    events.emit('error', { error: 'interrupted' });

    expect(await result).toEqual({ status: 'transcribed', transcript: 'two does' });
  });

  it.each([
    ['no-speech', 'noSpeech'],
    ['not-allowed', 'denied'],
    ['audio-capture', 'unavailable'],
  ])('reports the error %s as %s without waiting for an end event', async (error, expectedStatus) => {
    const { events, result } = await startRecognition();

    events.emit('error', { error });

    expect(await result).toEqual({ status: expectedStatus });
  });

  it('stops the recording when stopSignal aborts', async () => {
    const { speech, stopController } = await startRecognition();

    stopController.abort();

    expect(speech.stop).toHaveBeenCalledTimes(1);
  });

  it('includes a final result that arrives after stopSignal aborts', async () => {
    const { emitResult, events, result, stopController } = await startRecognition();

    stopController.abort();
    emitResult('two does', { isFinal: true });
    events.emit('end');

    expect(await result).toEqual({ status: 'transcribed', transcript: 'two does' });
  });

  it('does not start when stopSignal is already aborted', async () => {
    const stopController = new AbortController();
    stopController.abort();

    const { speech } = await startRecognition({}, stopController);

    expect(speech.start).not.toHaveBeenCalled();
  });

  it('removes its listeners at the end', async () => {
    const { events } = await startRecognition();

    events.emit('end');

    expect(events.eventNames()).toEqual([]);
  });
});
