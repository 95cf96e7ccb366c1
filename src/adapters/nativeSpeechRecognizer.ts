import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type {
  SpeechFailure,
  SpeechRecognizer,
  SpeechRequest,
  SpeechResult,
} from '../types/capabilities/media';

type SpeechModule = typeof ExpoSpeechRecognitionModule;

interface SpeechDevice {
  platform: string;
  /** Returns the device's BCP 47 locale. */
  getLocale(): string;
}

const DEFAULT_LOCALE = 'en-US';

const FAILURE_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'denied',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  aborted: 'noSpeech',
};

/** Returns a locale for which recognition is certain to stay on the device. */
async function findOnDeviceLocale(speech: SpeechModule, device: SpeechDevice): Promise<string | undefined> {
  if (!speech.supportsOnDeviceRecognition()) return undefined;
  // Android lists no locale before API 33, and rejects when its recognition service cannot list them.
  const installedLocales = await speech.getSupportedLocales({}).then(
    support => support.installedLocales,
    (): string[] => [],
  );
  const deviceLocale = device.getLocale();
  // iOS lists every locale as installed, and its support check covers only the device's locale.
  const candidateLocales =
    device.platform === 'ios'
      ? [deviceLocale]
      : [deviceLocale, DEFAULT_LOCALE, ...installedLocales.filter(locale => locale.startsWith('en-'))];
  return candidateLocales.find(locale => installedLocales.includes(locale));
}

function runRecognition(
  speech: SpeechModule,
  options: { lang: string; requiresOnDeviceRecognition: boolean },
  { stopSignal, onPartialTranscript }: SpeechRequest,
): Promise<SpeechResult> {
  return new Promise(resolve => {
    // In continuous mode a partial result replaces the current segment, and a final result closes it.
    let closedSegments = '';
    let transcript = '';
    const stopRecognition = (): void => speech.stop();
    const subscriptions = [
      speech.addListener('result', ({ results, isFinal }) => {
        const segment = results[0]?.transcript.trim();
        if (segment) transcript = `${closedSegments} ${segment}`.trim();
        if (isFinal) closedSegments = transcript;
        onPartialTranscript(transcript);
      }),
      // When iOS cannot create the recognizer, no end event follows the error event.
      speech.addListener('error', ({ error }) =>
        settleRequest(FAILURE_BY_ERROR_CODE[error] ?? 'unavailable'),
      ),
      speech.addListener('end', () => settleRequest('noSpeech')),
    ];

    /** `failure` applies only while `transcript` is empty. */
    function settleRequest(failure: SpeechFailure): void {
      subscriptions.forEach(subscription => subscription.remove());
      stopSignal.removeEventListener('abort', stopRecognition);
      resolve(transcript ? { status: 'transcribed', transcript } : { status: failure });
    }

    stopSignal.addEventListener('abort', stopRecognition);
    speech.start({
      ...options,
      interimResults: true,
      addsPunctuation: true,
      // Android beeps at the start and the end unless continuous is set.
      continuous: true,
    });
  });
}

export function createNativeSpeechRecognizer(speech: SpeechModule, device: SpeechDevice): SpeechRecognizer {
  return {
    async recognizeSpeech(request) {
      const onDeviceLocale = await findOnDeviceLocale(speech, device);
      if (!onDeviceLocale && !speech.isRecognitionAvailable()) return { status: 'unavailable' };
      if (!onDeviceLocale && !request.allowsOnline) return { status: 'needsOnlineConsent' };
      if (!(await speech.requestPermissionsAsync()).granted) return { status: 'denied' };
      if (request.stopSignal.aborted) return { status: 'noSpeech' };
      // iOS applies requiresOnDeviceRecognition where `lang` supports it, and ignores it elsewhere.
      const requiresOnDeviceRecognition = onDeviceLocale !== undefined || device.platform === 'ios';
      const lang = onDeviceLocale ?? DEFAULT_LOCALE;
      return runRecognition(speech, { lang, requiresOnDeviceRecognition }, request);
    },
  };
}
