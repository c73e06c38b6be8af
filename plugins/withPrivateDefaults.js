// @ts-check
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
} = require('expo/config-plugins');
const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

/** @typedef {import('expo/config-plugins').ConfigPlugin} ConfigPlugin */

/** What the template and the libraries ask for and the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  // NetInfo, for the Wi-Fi network's name.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-notifications: Firebase push, the install referrer, and each launcher's badge count.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

/** Nothing goes to Google's backup. From Android 9, a direct transfer to a new phone carries the database. */
const BACKUP_RULES = {
  'xml/backup_rules.xml': `<full-backup-content>${EXCLUDE_ALL}</full-backup-content>`,
  'xml-v28/backup_rules.xml': `<full-backup-content>
  <include domain="file" path="SQLite" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`,
  // Android 12 and later.
  'xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup>${EXCLUDE_ALL}</cloud-backup>
  <device-transfer><include domain="file" path="SQLite" /></device-transfer>
</data-extraction-rules>`,
};

/** @type {ConfigPlugin} */
const withBackupRuleFiles = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, xml] of Object.entries(BACKUP_RULES)) {
        const path = join(mod.modRequest.platformProjectRoot, 'app/src/main/res', name);
        mkdirSync(dirname(path), { recursive: true });
        writeFileSync(path, `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
      }
      return mod;
    },
  ]);

/** @type {ConfigPlugin} */
const withQuietManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    // expo-notifications links Firebase Messaging, which must never register this install.
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });

/**
 * Mods run last to first, so this plugin must be listed before expo-notifications, which adds the entitlement.
 * @type {ConfigPlugin}
 */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** @type {ConfigPlugin} */
module.exports = (config) =>
  withoutPush(
    withQuietManifest(
      withBackupRuleFiles(AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS)),
    ),
  );
