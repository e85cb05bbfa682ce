import type { ComponentType } from 'react';
import type { RouteName, ScreenProps } from '../params';

/** The screen and the URL path of each route in `Params`. */
export type RouteTable<Params> = {
  [Name in keyof Params & RouteName]?: { path: string; screen: ComponentType<ScreenProps<Name>> };
};
