import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import appConfig from '../app.json';
import { App } from './App';
import type { AppDependencies } from './types/dependencies';

export function registerPhoneApp(dependencies: AppDependencies): void {
  function PhoneRoot(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App dependencies={dependencies} />
      </SafeAreaProvider>
    );
  }
  AppRegistry.registerComponent(appConfig.name, () => PhoneRoot);
}
