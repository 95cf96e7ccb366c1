import ImageResizer from '@bam.tech/react-native-image-resizer';
import { MainBundlePath } from '@dr.pogodin/react-native-fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import * as ImagePicker from 'react-native-image-picker';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import Permissions from 'react-native-permissions';
import { WebView } from 'react-native-webview';
import appConfig from '../../app.json';
import type { AppDependencies } from '../types/dependencies';
import { createNativeFileCapabilities } from './createNativeFileCapabilities';
import { createHttpWeatherSource } from './httpWeatherSource';
import { createAndroidDateTimePicker, createIosDateTimePicker } from './nativeDateTimePicker';
import { createNativeNetworkMonitor } from './nativeNetworkMonitor';
import { createNativePhotoSource } from './nativePhotoSource';
import { createNativePositionProvider } from './nativePositionProvider';
import { createNativeSpeechRecognizer } from './nativeSpeechRecognizer';
import { createNitroSqlDriver } from './nitroSqlDriver';
import { createUnconfiguredBilling } from './unconfiguredBilling';
import { createWebViewMapHost } from './webViewMapHost';

export function createReleaseDependencies(): AppDependencies {
  const isIos = Platform.OS === 'ios';
  const { weatherBaseUrl } = appConfig;
  return {
    ...createNativeFileCapabilities(),
    sqlDriver: createNitroSqlDriver(NitroSQLite),
    keyValueStore: AsyncStorage,
    clock: { getNow: () => new Date(), getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone },
    positionProvider: createNativePositionProvider(Geolocation, Permissions, Platform.OS),
    networkMonitor: createNativeNetworkMonitor(NetInfo),
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    photoSource: createNativePhotoSource(
      { picker: ImagePicker, resizer: ImageResizer, permissions: Permissions },
      Platform.OS,
    ),
    speechRecognizer: createNativeSpeechRecognizer(ExpoSpeechRecognitionModule, {
      platform: Platform.OS,
      getLocale: () => Intl.DateTimeFormat().resolvedOptions().locale,
    }),
    weatherSource: weatherBaseUrl ? createHttpWeatherSource({ baseUrl: weatherBaseUrl }) : null,
    billing: createUnconfiguredBilling(),
    DateTimePicker: isIos
      ? createIosDateTimePicker(SystemPicker)
      : createAndroidDateTimePicker(DateTimePickerAndroid),
    MapHost: createWebViewMapHost(
      WebView,
      isIos ? `file://${MainBundlePath}/map` : 'file:///android_asset/map',
    ),
  };
}
