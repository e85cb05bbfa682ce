import { App } from '../../App';
import { createWebPlatform } from '../../src/platform/web';
import { mountRoot } from '../../web/mountRoot';
import { registerServiceWorker } from '../../web/registerServiceWorker';
import { addStandIns } from '../addStandIns';
import { DevTools } from '../DevTools';

export function mountDevApp(): void {
  registerServiceWorker();
  mountRoot(
    <App platform={addStandIns(createWebPlatform())}>
      <DevTools />
    </App>,
  );
}
