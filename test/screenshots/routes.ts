import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { listFibers } from './fibers';

const routesUrl = new URL(
  '../../client/src/navigation/routes.ts',
  import.meta.url,
);

/** Returns the keys of the route parameter types, which are the only capitalised properties in that file. */
export const listDeclaredRoutes = () =>
  readFileSync(routesUrl, 'utf8').match(/(?<=^ {2})[A-Z]\w*(?=:)/gm);

/** Returns the name of the focused route in each nested navigator. */
export async function listFocusedRoutes(page: Page) {
  return (await listFibers(page)).evaluate(fibers =>
    fibers
      .map(fiber => fiber.memoizedProps)
      .filter(props => props?.route && props.navigation?.isFocused())
      .map(props => props.navigation.getState())
      .map(({ routes, index }) => routes[index].name),
  );
}
