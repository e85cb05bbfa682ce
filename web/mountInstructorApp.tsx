import { App } from '../App';
import { createWebPlatform } from '../src/platform/web';
import { mountRoot } from './mountRoot';
import { registerServiceWorker } from './registerServiceWorker';

export function mountInstructorApp(): void {
  mountRoot(<App platform={createWebPlatform()} />);
  registerServiceWorker();
}
