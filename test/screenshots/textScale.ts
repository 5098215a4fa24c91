import type { Page } from '@playwright/test';
import { readSnapshot } from '../support/player';
import { listFibers } from './fibers';

/** Runs in the page. Makes every mounted `useWindowDimensions` return `fontScale`. */
function setFontScale(fibers, fontScale: number) {
  for (const fiber of fibers) {
    for (let hook = fiber.memoizedState; hook; hook = hook.next) {
      if (hook.queue?.dispatch && hook.memoizedState?.fontScale === 1) {
        hook.queue.dispatch({ ...hook.memoizedState, fontScale });
      }
    }
  }
}

/** Runs in the page. Applies `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit` as a phone does. */
function scaleTextElements(fibers, textScale: number) {
  document.adoptedStyleSheets = [];
  const texts = fibers
    .filter(({ stateNode }) =>
      stateNode?.matches?.('[dir=auto], input, textarea'),
    )
    .map(fiber => {
      const props = {};
      for (
        let ancestor = fiber.return;
        typeof ancestor.type !== 'string';
        ancestor = ancestor.return
      ) {
        Object.assign(props, { ...ancestor.memoizedProps, ...props });
      }
      const { fontSize, lineHeight } = getComputedStyle(fiber.stateNode);
      return { element: fiber.stateNode, props, fontSize, lineHeight };
    });

  const styleSheet = new CSSStyleSheet();
  document.adoptedStyleSheets = [styleSheet];
  texts.forEach(({ element, props, fontSize, lineHeight }, index) => {
    const maxScale =
      props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier;
    element.dataset.textIndex = index;
    element.style.setProperty(
      '--scale',
      Math.min(textScale, maxScale ?? Infinity),
    );
    styleSheet.insertRule(`[data-text-index="${index}"] {
      font-size: calc(${fontSize} * var(--scale)) !important;
      line-height: calc(${lineHeight} * var(--scale)) !important;
    }`);
  });

  for (const { element, props } of texts) {
    let scale = Number(element.style.getPropertyValue('--scale'));
    while (
      props.adjustsFontSizeToFit &&
      scale > 1 &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight * 1.1)
    ) {
      scale -= 0.05;
      element.style.setProperty('--scale', scale);
    }
  }
}

/** Emulates the system font scale, which react-native-web ignores, for everything that is currently mounted. */
export async function applyTextScale(page: Page, textScale: number) {
  await (await listFibers(page)).evaluate(setFontScale, textScale);
  await readSnapshot(page);
  await (await listFibers(page)).evaluate(scaleTextElements, textScale);
}
