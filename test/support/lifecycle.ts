import type { Page } from '@playwright/test';

/**
 * Runs what React Navigation's BackHandler listener runs on Android; react-native-web has no BackHandler.
 * Returns false if the app did not handle the press, in which case Android leaves the app.
 */
export const pressAndroidBack = (page: Page) =>
  page.evaluate(() => {
    const element = document.querySelector('[role="button"]');
    const fiberKey = Object.keys(element).find(key =>
      key.startsWith('__reactFiber'),
    );
    // The navigation container's ref is the value of a context provider above every screen.
    let fiber = element[fiberKey];
    while (!fiber.memoizedProps?.value?.getCurrentRoute) {
      fiber = fiber.return;
    }
    const navigation = fiber.memoizedProps.value;
    const isHandled = navigation.canGoBack();
    if (isHandled) {
      navigation.goBack();
    }
    return isHandled;
  });

/** react-native-web derives AppState from the document's visibility. */
export const setAppState = (page: Page, state: 'active' | 'background') =>
  page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    state === 'active' ? 'visible' : 'hidden',
  );
