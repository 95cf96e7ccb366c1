import type { Billing } from './capabilities/billing';
import type {
  Clock,
  DateTimePickerView,
  NetworkMonitor,
  PositionProvider,
  SystemSettings,
} from './capabilities/device';
import type { FileCapabilities } from './capabilities/files';
import type { MapHostView } from './capabilities/mapHost';
import type { PhotoSource, SpeechRecognizer } from './capabilities/media';
import type { KeyValueStore, SqlDriver } from './capabilities/storage';
import type { WeatherSource } from './capabilities/weather';

/** Everything that the app needs from the platform. An entry point creates it and passes it to `App`. */
export interface AppDependencies extends FileCapabilities {
  sqlDriver: SqlDriver;
  keyValueStore: KeyValueStore;
  clock: Clock;
  positionProvider: PositionProvider;
  networkMonitor: NetworkMonitor;
  systemSettings: SystemSettings;
  photoSource: PhotoSource;
  speechRecognizer: SpeechRecognizer;
  /** Null when the build has no `weatherBaseUrl`. */
  weatherSource: WeatherSource | null;
  billing: Billing;
  DateTimePicker: DateTimePickerView;
  MapHost: MapHostView;
}
