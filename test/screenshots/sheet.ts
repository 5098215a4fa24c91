import type { Browser } from '@playwright/test';

export interface Shot {
  caption: string;
  image: Buffer;
}

/** Lays shots side by side in one picture. */
export async function saveSheet(
  browser: Browser,
  name: string,
  shots: Shot[],
  columns: number,
) {
  const page = await browser.newPage({
    viewport: { width: columns * 260, height: 200 },
  });
  await page.setContent(`
    <body style="margin:0;display:grid;grid-template-columns:repeat(${columns},1fr);background:#d9dee7;font:13px sans-serif">
      ${shots
        .map(
          ({ caption, image }) =>
            `<figure style="margin:6px">${caption}<img style="width:100%;border-radius:12px" src="data:image/png;base64,${image.toString('base64')}"></figure>`,
        )
        .join('')}
    </body>`);
  const path = `screenshots/${name}.png`;
  await page.screenshot({ path, fullPage: true });
  await page.close();
  console.log(path);
}
