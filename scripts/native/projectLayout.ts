// Paths are relative to the repository root, which is the working directory of every npm script.
export const PLATFORMS = ['ios', 'android'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

export const APPLICATION_ID = 'app.tinemark.journal';
export const OUTPUT_DIRECTORY = 'build/native';
export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main';
export const IOS_APP_DIRECTORY = 'ios/Tinemark';
