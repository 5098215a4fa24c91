import type { Page } from '@playwright/test';

/** Returns a handle to an array of every mounted React fiber. Fibers hold the props that never reach the DOM. */
export const listFibers = (page: Page) =>
  page.evaluateHandle(() => {
    const container = document.querySelector('main');
    const rootKey = Object.keys(container).find(key =>
      key.startsWith('__reactContainer$'),
    );
    const fibers = [container[rootKey].stateNode.current];
    for (const fiber of fibers) {
      for (let child = fiber.child; child; child = child.sibling) {
        fibers.push(child);
      }
    }
    return fibers;
  });
