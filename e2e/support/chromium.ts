import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each starts a renderer for every new context, which costs more than loading the app.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's, which also turns off these sources of background requests.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions(...extraArguments: string[]) {
  return {
    executablePath: findChromium(),
    args: [`--disable-features=${DISABLED_FEATURES.join()}`, ...extraArguments],
  };
}

/** A touch phone in the school's locale and time zone. */
export const phoneContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  // A sliding sheet can move between the press and the release of a click.
  reducedMotion: 'reduce' as const,
  locale: 'es-CL',
  timezoneId: 'America/Santiago',
};
