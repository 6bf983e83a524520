export const onboarding = {
  welcome: {
    title: 'Your home, at hand',
    message: 'Porchlight works with the HomeKit and Matter accessories you already have.',
    localTitle: 'Works on your own network',
    localMessage: 'No server of ours in between',
    accountTitle: 'No account',
    accountMessage: 'Nothing to sign up for',
    trackingTitle: 'No tracking',
    trackingMessage: 'We collect nothing',
    permissionHint: 'Next, allow access to your home data.',
    continue: 'Continue',
  },
  denied: {
    title: 'Allow access to your home',
    message:
      'Porchlight cannot see or control your accessories without it. Turn on Home Data in Settings, then come back.',
    openSettings: 'Open Settings',
    openFailed:
      'Settings could not be opened. Open it from your Home Screen and choose Porchlight.',
  },
  noHome: {
    title: 'No home found',
    message:
      'Create a home in the Apple Home app, or accept an invitation to one, then check again.',
    checkAgain: 'Check again',
    stillMissing: 'There is still no home on this device.',
  },
  failed: {
    title: 'Your home could not be loaded',
    message:
      'Nothing has been changed. Check that your home opens in the Apple Home app, then try again.',
    stillFailing: 'Your home still could not be loaded.',
  },
} as const;
