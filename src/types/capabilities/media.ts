export type PhotoOrigin = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; paths: string[] } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoSource {
  /** The picked files are temporary copies, which the caller deletes. `maxCount` is at least 1. */
  pickPhotos(origin: PhotoOrigin, maxCount: number): Promise<PhotoPickResult>;
  /** Writes an upright JPEG without EXIF to a temporary file. Rejects when `path` is not a readable image. */
  resizePhoto(path: string, maxSidePx: number): Promise<{ path: string; width: number; height: number }>;
}

export type SpeechFailure = 'noSpeech' | 'denied' | 'unavailable' | 'needsOnlineConsent';
export type SpeechResult = { status: 'transcribed'; transcript: string } | { status: SpeechFailure };

export interface SpeechRequest {
  /** Permits the system's online recogniser on a phone that has no on-device one. */
  allowsOnline: boolean;
  /** Aborting ends the recording; the request then resolves with what was heard. */
  stopSignal: AbortSignal;
  /** Receives the whole transcript so far. */
  onPartialTranscript(transcript: string): void;
}

export interface SpeechRecognizer {
  recognizeSpeech(request: SpeechRequest): Promise<SpeechResult>;
}
