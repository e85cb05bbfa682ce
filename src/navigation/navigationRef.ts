import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootParams } from './params';

/** Lets app-wide overlays, which are outside the navigator, open a screen. */
export const navigationRef = createNavigationContainerRef<RootParams>();
