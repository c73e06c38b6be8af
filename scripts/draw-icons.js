// Draws the icon and the splash image into assets/.
const { chromium } = require('@playwright/test');

const { launchOptions } = require('../browser/chromium');

/** Three rising bars under a dot: the snapshots, and today's figure. */
const mark = (scale) => `<g fill="#fff" transform="translate(50 50) scale(${scale}) translate(-50 -50)">
  <rect x="22" y="58" width="15" height="20" rx="4.5" opacity=".7" />
  <rect x="42.5" y="45" width="15" height="33" rx="4.5" opacity=".85" />
  <rect x="63" y="38" width="15" height="40" rx="4.5" />
  <circle cx="70.5" cy="27" r="7.5" />
</g>`;

const tile = (radius) => `<linearGradient id="coral" x2="1" y2="1">
  <stop stop-color="#D66A4E" /><stop offset="1" stop-color="#8C3D29" />
</linearGradient><rect width="100" height="100" rx="${radius}" fill="url(#coral)" />${mark(1)}`;

const IMAGES = {
  icon: [1024, tile(0)],
  'icon-foreground': [1024, mark(0.72)],
  splash: [512, tile(50)],
  favicon: [48, tile(22)],
  'notification-icon': [96, mark(1.5)],
};

(async () => {
  const browser = await chromium.launch(launchOptions);
  for (const [name, [size, shapes]] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
})();
