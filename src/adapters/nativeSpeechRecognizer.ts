import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type {
  SpeechFailure,
  SpeechRecognizer,
  SpeechRequest,
  SpeechResult,
} from '../types/capabilities/media';

type SpeechModule = typeof ExpoSpeechRecognitionModule;

const PREFERRED_LOCALE = 'en-US';

const FAILURE_BY_ERROR_CODE: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFailure>> = {
  'not-allowed': 'denied',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
  aborted: 'noSpeech',
};

/** Android reports no installed locale before API 33, where it cannot enforce on-device recognition. */
async function findOnDeviceLocale(speech: SpeechModule): Promise<string | undefined> {
  if (!speech.supportsOnDeviceRecognition()) return undefined;
  const { installedLocales } = await speech.getSupportedLocales({});
  return installedLocales.includes(PREFERRED_LOCALE)
    ? PREFERRED_LOCALE
    : installedLocales.find(locale => locale.startsWith('en'));
}

function runRecognition(
  speech: SpeechModule,
  onDeviceLocale: string | undefined,
  { stopSignal, onPartialTranscript }: SpeechRequest,
): Promise<SpeechResult> {
  return new Promise(resolve => {
    // In continuous mode a partial result replaces the current segment, and a final result closes it.
    let closedSegments = '';
    let transcript = '';
    let failure: SpeechFailure = 'noSpeech';
    const stopRecognition = (): void => speech.stop();
    const subscriptions = [
      speech.addListener('result', ({ results, isFinal }) => {
        const segment = results[0]?.transcript.trim();
        if (segment) transcript = `${closedSegments} ${segment}`.trim();
        if (isFinal) closedSegments = transcript;
        onPartialTranscript(transcript);
      }),
      speech.addListener('error', ({ error }) => {
        failure = FAILURE_BY_ERROR_CODE[error] ?? 'unavailable';
      }),
      speech.addListener('end', () => {
        subscriptions.forEach(subscription => subscription.remove());
        stopSignal.removeEventListener('abort', stopRecognition);
        resolve(transcript ? { status: 'transcribed', transcript } : { status: failure });
      }),
    ];
    stopSignal.addEventListener('abort', stopRecognition);
    speech.start({
      lang: onDeviceLocale ?? PREFERRED_LOCALE,
      requiresOnDeviceRecognition: onDeviceLocale !== undefined,
      interimResults: true,
      addsPunctuation: true,
      // Android beeps at the start and the end unless continuous is set.
      continuous: true,
    });
  });
}

export function createNativeSpeechRecognizer(speech: SpeechModule): SpeechRecognizer {
  return {
    async recognizeSpeech(request) {
      const onDeviceLocale = await findOnDeviceLocale(speech);
      if (!onDeviceLocale && !speech.isRecognitionAvailable()) return { status: 'unavailable' };
      if (!onDeviceLocale && !request.allowsOnline) return { status: 'needsOnlineConsent' };
      if (!(await speech.requestPermissionsAsync()).granted) return { status: 'denied' };
      if (request.stopSignal.aborted) return { status: 'noSpeech' };
      return runRecognition(speech, onDeviceLocale, request);
    },
  };
}
