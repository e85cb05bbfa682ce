import { App } from '../../App';
import { createWebPlatform } from '../../src/platform/web';
import { mountRoot } from '../../web/mountRoot';
import { addStandIns } from '../addStandIns';
import { DevTools } from '../DevTools';

export function mountDevApp(): void {
  mountRoot(
    <App platform={addStandIns(createWebPlatform())}>
      <DevTools />
    </App>,
  );
}
