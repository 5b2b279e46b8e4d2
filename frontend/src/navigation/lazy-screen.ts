import { type ComponentType, lazy } from 'react';

/** A screen that the web build downloads when it is first opened. */
export function createLazyScreen<Props extends object>(
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return lazy(async () => ({ default: await loadScreen() }));
}
