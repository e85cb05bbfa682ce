import '../../src/platform/native/polyfills';
import '../../global.css';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createNativePlatform } from '../../src/platform/native';
import { NativeRoot } from '../../src/platform/native/NativeRoot';
import { addStandIns } from '../addStandIns';
import { DevTools } from '../DevTools';

const platform = addStandIns(
  createNativePlatform(Config.DEV_SERVER_URL ?? 'http://localhost:5173'),
);

function DevPhoneApp() {
  return (
    <NativeRoot>
      <App platform={platform}>
        <DevTools />
      </App>
    </NativeRoot>
  );
}

AppRegistry.registerComponent(appName, () => DevPhoneApp);
