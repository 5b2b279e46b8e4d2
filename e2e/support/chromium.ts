import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** A touch phone in the school's locale and time zone. */
export const phoneContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'es-CL',
  timezoneId: 'America/Santiago',
};
