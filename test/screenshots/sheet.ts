import type { Browser } from '@playwright/test';
import type { Shot } from './recorder';

const COLUMN_COUNT = 6;
const COLUMN_WIDTH = 260;

/** Saves the `size` image of every shot as one grid at `path`. */
export async function saveSheet(
  browser: Browser,
  path: string,
  shots: Shot[],
  size: string,
) {
  const page = await browser.newPage({
    viewport: { width: COLUMN_COUNT * COLUMN_WIDTH, height: 200 },
  });
  const figures = shots.map(
    ({ caption, imagesBySize }) =>
      `<figure style="margin:6px">${caption}<img style="width:100%;border-radius:12px" src="data:image/png;base64,${imagesBySize[size].toString('base64')}"></figure>`,
  );
  await page.setContent(`
    <body style="margin:0;display:grid;grid-template-columns:repeat(${COLUMN_COUNT},1fr);background:#d9dee7;font:13px sans-serif">
      ${figures.join('')}
    </body>`);
  await page.screenshot({ path, fullPage: true });
  await page.close();
  console.log(path);
}
