import './src/platform/native/polyfills';
import './global.css';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from './App';
import { name as appName } from './app.json';
import { createNativePlatform } from './src/platform/native';
import { NativeRoot } from './src/platform/native/NativeRoot';

if (!Config.SERVER_URL)
  throw new Error('SERVER_URL is not set; copy .env.example to .env and rebuild');
const platform = createNativePlatform(Config.SERVER_URL);

function PhoneApp() {
  return (
    <NativeRoot>
      <App platform={platform} />
    </NativeRoot>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
