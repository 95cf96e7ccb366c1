import { createReleaseDependencies } from './src/adapters/createReleaseDependencies';
import { registerPhoneApp } from './src/registerPhoneApp';

registerPhoneApp(createReleaseDependencies());
