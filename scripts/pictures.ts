import { readFileSync, writeFileSync } from 'node:fs';
import { icons } from '@iconify-json/fluent-emoji-flat';
import { drawnPictures } from '@unaga/core/pictures/drawn';
import { fluentPictures } from '@unaga/core/pictures/fluent';
import { optimize } from 'svgo';

const assets = new URL('../client/assets/', import.meta.url);

const fluentSource = (name: string) =>
  `<svg viewBox="0 0 ${icons.width} ${icons.height}">${icons.icons[name].body}</svg>`;
const drawnSource = (name: string) =>
  readFileSync(new URL(`drawings/${name}.svg`, assets), 'utf8');
const shrink = (svg: string) =>
  optimize(svg, {
    floatPrecision: 2,
    plugins: ['preset-default', 'removeXMLNS'],
  }).data;

const pictures = [
  ...fluentPictures.map(name => [name, shrink(fluentSource(name))]),
  ...drawnPictures.map(name => [name, shrink(drawnSource(name))]),
].sort(([first], [second]) => first.localeCompare(second, 'en'));

writeFileSync(
  new URL('pictures.json', assets),
  `${JSON.stringify(Object.fromEntries(pictures), null, 1)}\n`,
);
console.log(`Wrote ${pictures.length} pictures.`);
