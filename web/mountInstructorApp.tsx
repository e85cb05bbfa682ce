import { App } from '../App';
import { createWebPlatform } from '../src/platform/web';
import { mountRoot } from './mountRoot';

export function mountInstructorApp(): void {
  mountRoot(<App platform={createWebPlatform()} />);
}
