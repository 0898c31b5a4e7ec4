import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const names = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's Chromium, or `undefined` for Playwright's own. */
export function findChromium(): string | undefined {
  const onPath = (process.env.PATH ?? '').split(delimiter).flatMap((folder) => names.map((name) => join(folder, name)));
  return process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
}

// Chromium would draw a hidden address-bar popup for every window, which takes a second each. This switch
// replaces Playwright's own, so the second line repeats what matters of that.
const disabledFeatures = [
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI,WebUIReloadButton,PreloadTopChromeWebUI',
  'DestroyProfileOnBrowserClose,HttpsUpgrades,LensOverlay,MediaRouter,PaintHolding,OptimizationHints,NetworkTimeServiceQuerying',
];

export const chromiumOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic', `--disable-features=${disabledFeatures.join()}`, '--use-fake-device-for-media-stream'],
};

export const phoneScreen = {
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Zurich',
};
