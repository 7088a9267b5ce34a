// Draws the images in assets/ from the brand mark. Afterwards, run `npm run generate:native`.
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { buildLaunchOptions } = require('../../e2e/support/browser');
const { subpaths, viewBox } = require('../../src/theme/brandMark.json');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');
const LIGHT_ACCENT = '#0067DA';
const DARK_ACCENT = '#00E592';

const IMAGES = [
  { name: 'icon', size: 1024, scale: 0.8, color: 'white', background: LIGHT_ACCENT },
  // Launchers crop an adaptive icon to as little as the central 61%.
  { name: 'adaptive-icon', size: 1024, scale: 0.54, color: 'white' },
  { name: 'notification-icon', size: 96, scale: 1.12, color: 'white' },
  { name: 'splash-light', size: 1024, scale: 1, color: LIGHT_ACCENT },
  { name: 'splash-dark', size: 1024, scale: 1, color: DARK_ACCENT },
];

const buildSvg = ({ size, scale, color, background = 'none' }) => `
  <svg width="${size}" height="${size}" viewBox="${viewBox}">
    <rect width="100%" height="100%" fill="${background}" />
    <path d="${subpaths.join('')}" fill="${color}" fill-rule="evenodd"
      transform="scale(${scale})" transform-origin="center" />
  </svg>`;

async function renderIcons() {
  const browser = await chromium.launch(buildLaunchOptions());
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await page.setContent(buildSvg(image));
    const outputPath = path.join(OUTPUT_DIRECTORY, `${image.name}.png`);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

renderIcons();
