import type { SpeechRecognizer } from '../../src/types/capabilities/media';
import type { Scenario } from '../scenario';

const SPOKEN_WORDS = 'two does came down the ridge at first light'.split(' ');
const WORD_INTERVAL_MS = 300;

/** Recognises one word of a fixed sentence at a time, until stopped. */
export function createFakeSpeechRecognizer(scenario: Scenario): SpeechRecognizer {
  return {
    async recognizeSpeech({ allowsOnline, stopSignal, onPartialTranscript }) {
      if (scenario.speech === 'unavailable') return { status: 'unavailable' };
      if (scenario.speech === 'online' && !allowsOnline) return { status: 'needsOnlineConsent' };
      if (scenario.permissions === 'denied') return { status: 'denied' };
      if (scenario.speech === 'silent') return { status: 'noSpeech' };

      let wordCount = 0;
      const getTranscript = (): string => SPOKEN_WORDS.slice(0, wordCount).join(' ');
      const intervalId = setInterval(() => {
        wordCount += 1;
        onPartialTranscript(getTranscript());
      }, WORD_INTERVAL_MS);
      await new Promise(resolve => stopSignal.addEventListener('abort', resolve));
      clearInterval(intervalId);
      return wordCount === 0
        ? { status: 'noSpeech' }
        : { status: 'transcribed', transcript: getTranscript() };
    },
  };
}
