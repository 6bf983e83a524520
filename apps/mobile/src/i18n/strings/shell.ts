export const shell = {
  tabs: {
    dashboard: 'Dashboard',
    rooms: 'Rooms',
    scenes: 'Scenes',
    sensors: 'Sensors',
    vault: 'Vault',
    settings: 'Settings',
  },
  tabRole: 'tab',
  notFound: {
    title: 'This page is not here',
    message: 'The link may be out of date.',
    action: 'Go to Dashboard',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your home and your saved data are not affected.',
  },
} as const;
