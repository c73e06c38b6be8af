export const purchases = {
  locked: {
    unlock: 'Unlock Full Access',
    charts: {
      title: 'Charts come with Full Access',
      body: 'See your net worth, assets and debts over time.',
    },
    compare: { title: 'Compare comes with Full Access', body: 'Put any two snapshots side by side.' },
    reminders: { title: 'Reminders come with Full Access', body: 'Get a nudge each week, month or quarter.' },
  },
  plan: {
    free: 'Free plan',
    freeBody: 'Up to {{accounts}} accounts and your {{snapshots}} newest snapshots.',
    full: 'Full Access',
    lifetime: 'Lifetime. It never expires.',
    renews: '{{plan}}. Renews {{date}}.',
    renewsAbout: '{{plan}}. Renews about {{date}}.',
    expires: '{{plan}}. Expires {{date}}.',
    expiresAbout: '{{plan}}. Expires about {{date}}.',
    awaitingRenewal: '{{plan}}. Active while the store confirms the renewal.',
    details: 'Details',
    manage: 'Manage subscription',
    restore: 'Restore purchases',
  },
  paywall: {
    subtitle: 'Your whole history, with nothing held back.',
    accountLimit:
      'The free plan holds {{limit}} active accounts, and archiving one frees a place. What you entered is still there when you go back.',
    features: {
      accounts: 'Unlimited accounts',
      snapshots: 'All your snapshots',
      charts: 'Trend and comparison charts',
      reminders: 'Snapshot reminders',
    },
    products: { weekly: 'Weekly', yearly: 'Yearly', lifetime: 'Lifetime' },
    periods: { weekly: 'per week', yearly: 'per year', lifetime: 'once' },
    buy: 'Buy',
    buyLabel: 'Buy {{plan}}, {{price}} {{period}}',
    sandbox: 'Sandbox store: nothing is charged.',
    renewal:
      'A subscription renews at the price shown, each week or year, until you cancel it in your store account at least 24 hours before the period ends. Lifetime is one payment. If access ends, all your data is kept.',
    lifetimeTitle: 'Your subscription will keep running',
    lifetimeBody:
      'Buying Lifetime does not cancel it. Cancel it in your store account so that you are not charged again.',
    lifetimeYes: 'Buy Lifetime',
  },
  storeMessages: {
    offline: 'Store unavailable offline',
    unavailable: 'The store is unavailable. Try again later.',
    failed: 'The purchase failed. Try again.',
    cancelled: 'Purchase cancelled. Nothing was charged.',
    pending: 'Your purchase is pending. Full Access unlocks as soon as the store approves it.',
    unconfirmed: 'The store has not confirmed your purchase yet. Tap Restore purchases in a moment.',
    purchased: 'Full Access is unlocked',
    restored: 'Full Access restored',
    nothingToRestore: 'This store account has no purchase to restore.',
  },
  legal: {
    publisher: 'Who we are',
    publishedBy: 'This app is published by {{publisher}}.',
    contact: 'Write to {{contact}} with any question about it or your data.',
    privacy: {
      title: 'Privacy',
      sections: [
        {
          heading: 'We collect nothing',
          body: 'There is no account, server, advertising or analytics. The app makes no network request of its own.',
        },
        {
          heading: 'Your data stays on this device',
          body: 'Accounts, snapshots and settings are kept in the app’s own storage, and left out of iCloud and Google backups. Android’s direct phone-to-phone transfer does carry them. Reminders are made on the device and never show an amount.',
        },
        {
          heading: 'Files you export',
          body: 'A backup or CSV file goes only where you send it. It is not encrypted, so keep it somewhere private.',
        },
        {
          heading: 'The lock',
          body: 'If you switch it on, the app uses the permission for Face ID or biometrics to ask your phone whether it is you. It learns only yes or no, and never your face, fingerprint or passcode.',
        },
        {
          heading: 'Purchases',
          body: 'Apple or Google handles payment under its own privacy policy. The app learns only which plan you own and when it ends.',
        },
        {
          heading: 'Erasing',
          body: 'Erase all data in Settings, or removing the app, deletes your data from this device. We hold no copy and cannot bring it back.',
        },
      ],
    },
    terms: {
      title: 'Terms of use',
      sections: [
        {
          heading: 'What the app is',
          body: 'It adds up the figures that you enter. It gives no financial, tax or legal advice, and is provided as is, as far as the law allows.',
        },
        {
          heading: 'Full Access',
          body: 'It is sold as a weekly or yearly subscription, or as one lifetime payment, charged to your store account. A subscription renews until you cancel it there, at least 24 hours before the period ends. Refunds follow the store’s rules, and the store’s standard licence terms apply.',
        },
        {
          heading: 'When access ends',
          body: 'All your data is kept, and backup and restore stay free. Only the limits of the free plan return.',
        },
        {
          heading: 'Your data',
          body: 'It belongs to you and exists only on your device. Keep a backup file in case the device is lost.',
        },
      ],
    },
  },
} as const;
