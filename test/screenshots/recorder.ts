import type { Browser, Locator, Page } from '@playwright/test';
import { ownNetwork } from '../../backend/test/support/client';
import { findAccessibilityViolations } from '../support/axe';
import { screenSizes } from '../support/chromium';
import { collectConsoleProblems } from '../support/console';
import { holdClock, readSnapshot } from '../support/player';
import { listFocusedRoutes } from './routes';
import { findTextLayoutProblems } from './textLayout';
import { applyTextScale } from './textScale';

/** A resize needs one pass for the window, one for `onLayout`, and one for the animated styles that follow. */
const LAYOUT_PASS_COUNT = 3;
const FRAME_MS = 16;
const MAX_FULL_PAGE_HEIGHT = 2000;

export interface RecorderOptions {
  locale: string;
  sizes: string[];
  textScale: number;
  /** Extends each screenshot to the height of the scrollable content. */
  fullPage: boolean;
}

export interface Shot {
  caption: string;
  imagesBySize: Record<string, Buffer>;
  routes: string[];
}

export type Recorder = Awaited<ReturnType<typeof createRecorder>>;

async function waitForLayout(page: Page) {
  for (let pass = 0; pass < LAYOUT_PASS_COUNT; pass++) {
    // The paused clock withholds animation frames, but a new observer fires on the next rendered frame.
    await page.evaluate(
      () =>
        new Promise(resolve =>
          new ResizeObserver((_, observer) =>
            resolve(observer.disconnect()),
          ).observe(document.body),
        ),
    );
    await page.clock.runFor(FRAME_MS);
    await readSnapshot(page);
  }
}

const measureScrollOverflow = (page: Page) =>
  page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter(element => getComputedStyle(element).overflowY === 'auto')
        .filter(element => !element.closest('[aria-hidden=true], [inert]'))
        .map(element => element.scrollHeight - element.clientHeight),
    ),
  );

const scrollToTop = (locator: Locator) =>
  locator.evaluate(element => {
    // Clears the page header's rounded corners.
    element.style.scrollMarginTop = '44px';
    element.scrollIntoView();
  });

/** Opens a page with a paused clock. Each `capture` records it at every size and checks its accessibility and text layout. */
export async function createRecorder(
  browser: Browser,
  { locale, sizes, textScale, fullPage }: RecorderOptions,
) {
  const page = await browser.newPage({
    baseURL: process.env.PREVIEW_URL,
    viewport: screenSizes[sizes[0]],
    locale,
    hasTouch: true,
    extraHTTPHeaders: ownNetwork(),
  });
  const shots: Shot[] = [];
  const problems: string[] = [];
  // The tours provoke every kind of API error, to capture the error states.
  collectConsoleProblems(page.context(), problems, () => true);
  await holdClock(page);

  async function resizePage({ width, height }) {
    const current = page.viewportSize();
    if (current.width !== width || current.height !== height) {
      await page.setViewportSize({ width, height });
      await waitForLayout(page);
    }
    if (textScale !== 1) {
      await applyTextScale(page, textScale);
      await waitForLayout(page);
    }
  }

  async function takeScreenshot(size: string, scrollTarget?: Locator) {
    const { width, height } = screenSizes[size];
    await resizePage({ width, height });
    const overflow = fullPage ? await measureScrollOverflow(page) : 0;
    if (overflow > 0) {
      await resizePage({
        width,
        height: Math.min(height + overflow, MAX_FULL_PAGE_HEIGHT),
      });
    }
    if (scrollTarget) {
      await scrollToTop(scrollTarget);
    }
    return page.screenshot();
  }

  async function capture(caption: string, scrollTarget?: Locator) {
    const imagesBySize = {};
    // Ends on the smallest size, which is the hardest case for the checks and for the next tap.
    for (const size of sizes.toReversed()) {
      imagesBySize[size] = await takeScreenshot(size, scrollTarget);
    }
    const violations = [
      ...(await findAccessibilityViolations(page)),
      ...(await findTextLayoutProblems(page)),
    ];
    problems.push(...violations.map(violation => `${caption}: ${violation}`));
    shots.push({
      caption,
      imagesBySize,
      routes: await listFocusedRoutes(page),
    });
  }

  return { page, locale, sizes, shots, problems, capture };
}
