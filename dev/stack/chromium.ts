import which from 'which';

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    which.sync('chromium', {nothrow: true}) ??
    which.sync('chromium-browser'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

export const PHONE_OPTIONS = {
  viewport: {width: 390, height: 844},
  locale: 'en-GB',
} as const;
