export const settings = {
  title: 'Settings',
  health: {
    title: 'Home health',
    attention_zero: 'Nothing needs attention',
    attention_one: '{{count}} thing needs attention',
    attention_other: '{{count}} things need attention',
  },
  temperature: {
    title: 'Temperature unit',
    system: 'System',
    celsius: '°C',
    fahrenheit: '°F',
    hint: 'System follows this device’s setting.',
  },
  about: {
    title: 'About',
    version: 'Version',
    footer: 'Porchlight has no account and no server, and collects nothing.',
  },
  privacy: {
    title: 'Privacy',
    summary:
      'Porchlight has no account, no server, no analytics and no adverts. We collect nothing.',
    sections: {
      home: {
        title: 'Your home',
        body: 'With your permission, Porchlight reads and controls your home through HomeKit. Apple may sync your home through iCloud, and may pass commands through your home hub when you are away. None of it reaches us.',
      },
      storage: {
        title: 'What stays on this device',
        body: 'Favourites, scene folders, sensor history and settings are kept on this device, and in its own backup. Widgets, Siri and your Apple Watch receive the names and states of your favourites and scenes.',
      },
      codes: {
        title: 'Setup codes and the camera',
        body: 'Setup codes are kept in the keychain, and shown only after Face ID, Touch ID or your passcode. The camera only reads QR codes, and no picture is saved.',
      },
      backups: {
        title: 'Backup files',
        body: 'A backup goes only where you send it. It includes setup codes only if you choose that, and anyone who has the file can then read them.',
      },
      purchases: {
        title: 'Purchases',
        body: 'The App Store handles payment, and is the only service that Porchlight contacts. We never see your name or payment details.',
      },
      deletion: {
        title: 'Deleting your data',
        body: 'Deleting the app removes its data from this device. The keychain can keep setup codes afterwards, so delete them in the Vault first. Rooms, scenes and automations stay in Apple Home.',
      },
    },
  },
  terms: {
    title: 'Terms',
    summary:
      'Porchlight is licensed to you under Apple’s Standard Licensed Application End User Licence Agreement, and these terms.',
    sections: {
      plans: {
        title: 'Free and Pro',
        body: 'The free plan controls one accessory, which you can change once every 7 days. Pro controls every accessory, and is sold as a weekly subscription, an annual subscription or a lifetime purchase.',
      },
      subscriptions: {
        title: 'Subscriptions',
        body: 'Your Apple Account is charged when you confirm the purchase. A subscription renews automatically at the price shown, unless you cancel at least 24 hours before the period ends. Cancel with Manage subscription in Settings, and you keep Pro until the period ends.',
      },
      lifetime: {
        title: 'Lifetime',
        body: 'Lifetime is one payment and does not expire. Buying it does not cancel a subscription that you already have.',
      },
      refunds: {
        title: 'Refunds',
        body: 'Apple handles refunds, at reportaproblem.apple.com. A refund ends the plan that it paid for. Your statutory rights are not affected.',
      },
      safety: {
        title: 'Safety',
        body: 'Accessories, hubs and networks can fail, and Porchlight shows changes only while it is open. Do not rely on it for alarms, or as your only way into your home.',
      },
    },
  },
} as const;
