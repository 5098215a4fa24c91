import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { colors } from '../client/src/theme';

const ANDROID = 'client/android/app/src/main/res';
const IOS = 'client/ios/Unaga/Images.xcassets';
const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const HEAD_PIXELS = 1024;
const head = await sharp('client/assets/drawings/foal-head.svg')
  .resize(HEAD_PIXELS, HEAD_PIXELS)
  .png()
  .toBuffer();

/** Android tints these icons, keeping only their shape: so the dark features become holes inside a rim. */
async function stencilOf(picture: Buffer) {
  const shape = await sharp(picture).extractChannel('alpha').png().toBuffer();
  const [cover, depth, lightness] = await Promise.all(
    [sharp(shape), sharp(shape).blur(20), sharp(picture).removeAlpha()].map(
      image => image.greyscale().raw().toBuffer(),
    ),
  );
  const alpha = cover.map((value, pixel) =>
    depth[pixel] > 250 && lightness[pixel] < 90 ? 0 : value,
  );
  const size = { width: HEAD_PIXELS, height: HEAD_PIXELS };
  return sharp({ create: { ...size, channels: 3, background: 'white' } })
    .joinChannel(Buffer.from(alpha), { raw: { ...size, channels: 1 } })
    .png()
    .toBuffer();
}
const stencil = await stencilOf(head);

/** A layer that is `width` hundredths of the icon wide. */
function centred(picture: Buffer, width: number) {
  const margin = (100 - width) / 2;
  return `<image x="${margin}" y="${margin}" width="${width}" height="${width}" href="data:image/png;base64,${picture.toString('base64')}"/>`;
}

const ground = (cornerRadius = 0) =>
  `<radialGradient id="glow" cy=".42" r=".62"><stop stop-color="${colors.childTint}"/><stop offset="1" stop-color="${colors.child}"/></radialGradient>
  <rect width="100" height="100" rx="${cornerRadius}" fill="url(#glow)"/>`;

/** Drawn large and then shrunk, since the SVG renderer leaves a small embedded picture jagged. */
async function draw(pixels: number, layers: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1200" viewBox="0 0 100 100">${layers}</svg>`;
  return sharp(await sharp(Buffer.from(svg)).toBuffer()).resize(pixels);
}

async function save(file: string, image: Sharp) {
  mkdirSync(path.dirname(file), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(file);
}

// Android crops an adaptive icon and a launch mark to a circle of about 61 hundredths, and the ears must fit.
const androidImages: [
  type: string,
  name: string,
  dp: number,
  layers: string,
][] = [
  ['mipmap', 'ic_launcher', 48, ground(22) + centred(head, 76)],
  ['mipmap', 'ic_launcher_background', 108, ground()],
  ['mipmap', 'ic_launcher_foreground', 108, centred(head, 51)],
  ['mipmap', 'ic_launcher_monochrome', 108, centred(stencil, 46)],
  ['drawable', 'ic_notification', 24, centred(stencil, 96)],
  ['drawable', 'launch_mark', 288, centred(head, 50)],
];
for (const [density, scale] of Object.entries(densities)) {
  for (const [type, name, dp, layers] of androidImages) {
    await save(
      `${ANDROID}/${type}-${density}/${name}.png`,
      await draw(dp * scale, layers),
    );
  }
}

const describeSet = (set: string, images: object[]) =>
  writeFileSync(
    `${IOS}/${set}/Contents.json`,
    `${JSON.stringify({ images, info: { author: 'xcode', version: 1 } }, null, 2)}\n`,
  );

// The App Store refuses an icon with an alpha channel.
await save(
  `${IOS}/AppIcon.appiconset/icon.png`,
  (await draw(1024, ground() + centred(head, 76))).removeAlpha(),
);
describeSet('AppIcon.appiconset', [
  {
    filename: 'icon.png',
    idiom: 'universal',
    platform: 'ios',
    size: '1024x1024',
  },
]);

const launchMarks = [];
for (const scale of [1, 2, 3]) {
  const filename = `mark@${scale}x.png`;
  await save(
    `${IOS}/LaunchMark.imageset/${filename}`,
    await draw(144 * scale, centred(head, 100)),
  );
  launchMarks.push({ filename, idiom: 'universal', scale: `${scale}x` });
}
describeSet('LaunchMark.imageset', launchMarks);
console.log('Wrote the icons and launch marks.');
