/** What Expo generates and links for a phone build. It is all text, so no SDK is needed. */
const { XML } = require('expo/config-plugins');
const { execFileSync } = require('node:child_process');
const { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const root = join(__dirname, '../..');
let copy;

const node = (...args) =>
  execFileSync(process.execPath, args, {
    cwd: copy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1' },
  });
const textOf = (path) => readFileSync(join(copy, path), 'utf8');
const androidXml = (path) => XML.parseXMLAsync(textOf(`android/app/src/main/${path}`));
const attributes = (elements = []) => elements.map((element) => element.$);

function autolinked(platform, command = 'resolve') {
  return JSON.parse(node(require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'));
}

const linked = {};
const linkedModule = (platform, name) => linked[platform].find(({ packageName }) => packageName === name);

// In a copy, because prebuild also rewrites package.json.
beforeAll(() => {
  copy = mkdtempSync(join(tmpdir(), 'net-worth-prebuild-'));
  for (const path of ['app.json', 'package.json', 'assets', 'modules', 'plugins', 'scripts/expo.js']) {
    cpSync(join(root, path), join(copy, path), { recursive: true });
  }
  symlinkSync(join(root, 'node_modules'), join(copy, 'node_modules'), 'junction');
  node('scripts/expo.js', 'prebuild', '--no-install');
  for (const platform of ['apple', 'android']) linked[platform] = autolinked(platform).modules;
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true, force: true }));

describe('iOS', () => {
  test('has no entitlement, so none for push', () => {
    expect(textOf('ios/NetWorth/NetWorth.entitlements')).toMatch(/<plist version="1.0">\s*<dict\/>/);
  });

  test('asks only for Face ID, and for no background mode or file sharing', () => {
    const info = textOf('ios/NetWorth/Info.plist');
    expect(info.match(/\w+UsageDescription/g)).toEqual(['NSFaceIDUsageDescription']);
    expect(info).not.toMatch(/UIBackgroundModes|UIFileSharingEnabled/);
  });

  test('adopts the scene life cycle, without which iOS 27 stops the app at launch', () => {
    expect(textOf('ios/NetWorth/Info.plist')).toMatch(/UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/);
    const delegate = textOf('ios/NetWorth/AppDelegate.swift');
    expect(delegate).toMatch(/class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    expect(delegate).not.toMatch('UIWindow(frame');
  });

  test('under it, the cover still hears when the app stops and starts being active', () => {
    const forwarder = textOf('node_modules/expo/ios/AppDelegates/SceneEventForwarder.swift');
    const heard = textOf('modules/device-privacy/ios/AppSwitcherCover.swift').match(/(?<=public func )\w+/g);
    expect(heard).toHaveLength(3);
    for (const event of heard) expect(forwarder).toContain(`.${event}(`);
  });

  test('links both local modules and the app switcher cover', () => {
    expect(linkedModule('apple', 'store-billing')).toMatchObject({
      pods: [{ podName: 'StoreBilling' }],
      modules: [{ class: 'StoreBillingModule' }],
    });
    expect(linkedModule('apple', 'device-privacy')).toMatchObject({
      pods: [{ podName: 'DevicePrivacy' }],
      modules: [{ class: 'DevicePrivacyModule' }],
      appDelegateSubscribers: ['AppSwitcherCover'],
    });
  });
});

describe('Android', () => {
  const permissionsIn = ({ manifest }) => attributes(manifest['uses-permission']);
  const nameOf = (permission) => permission['android:name'];
  const isRemoval = (permission) => permission['tools:node'] === 'remove';
  const EVERY_DOMAIN = ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    domain,
    path: '.',
  }));

  test('keeps six permissions of all that the app and its linked packages declare', async () => {
    const own = permissionsIn(await androidXml('AndroidManifest.xml'));
    const folders = [
      ...linked.android.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
      ...Object.values(autolinked('android', 'react-native-config').dependencies).map(
        ({ platforms }) => platforms.android.sourceDir,
      ),
    ];
    const paths = folders.map((folder) => join(folder, 'src/main/AndroidManifest.xml')).filter(existsSync);
    const manifests = await Promise.all(paths.map((path) => XML.parseXMLAsync(readFileSync(path, 'utf8'))));
    const removed = own.filter(isRemoval).map(nameOf);
    const declared = new Set([...own, ...manifests.flatMap(permissionsIn)].map(nameOf));

    expect([...declared].filter((name) => !removed.includes(name)).sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ]);
  });

  test('removes what the template and Gradle’s own downloads would add', async () => {
    expect(
      permissionsIn(await androidXml('AndroidManifest.xml'))
        .filter(isRemoval)
        .map(nameOf),
    ).toEqual(
      expect.arrayContaining([
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.VIBRATE',
        'android.permission.WAKE_LOCK',
        'android.permission.READ_APP_BADGE',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
      ]),
    );
  });

  test('names the backup rules, and starts neither Firebase nor updates', async () => {
    const [application] = (await androidXml('AndroidManifest.xml')).manifest.application;
    expect(application.$).toMatchObject({
      // Off, it would stop the transfer to a new phone too.
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    });
    for (const name of ['firebase_messaging_auto_init_enabled', 'expo.modules.updates.ENABLED']) {
      expect(attributes(application['meta-data'])).toContainEqual({
        'android:name': name,
        'android:value': 'false',
      });
    }
  });

  test('keeps the payment screen while the user is in their bank’s app', async () => {
    const [{ activity }] = (await androidXml('AndroidManifest.xml')).manifest.application;
    expect(attributes(activity)).toMatchObject([{ 'android:launchMode': 'singleTop' }]);
  });

  test('is never laid out from right to left, nor is iOS', () => {
    expect(textOf('android/app/src/main/res/values/strings.xml')).toMatch(
      /ExpoLocalization_supportsRTL[^>]*>false</,
    );
    expect(textOf('ios/NetWorth/Info.plist')).toMatch(/ExpoLocalization_supportsRTL<\/key>\s*<false/);
  });

  test('from 12, gives the cloud nothing and a new phone the database', async () => {
    const rules = (await androidXml('res/xml/data_extraction_rules.xml'))['data-extraction-rules'];
    expect(rules['cloud-backup']).toEqual([{ exclude: EVERY_DOMAIN.map(($) => ({ $ })) }]);
    expect(rules['device-transfer']).toEqual([{ include: [{ $: { domain: 'file', path: 'SQLite' } }] }]);
  });

  test('from 9 to 11, backs up only in a direct transfer', async () => {
    const rules = (await androidXml('res/xml-v28/backup_rules.xml'))['full-backup-content'];
    expect(attributes(rules.include)).toEqual([
      { domain: 'file', path: 'SQLite', requireFlags: 'deviceToDeviceTransfer' },
    ]);
  });

  test('before 9, backs up nothing', async () => {
    const rules = (await androidXml('res/xml/backup_rules.xml'))['full-backup-content'];
    expect(rules).toEqual({ exclude: EVERY_DOMAIN.map(($) => ({ $ })) });
  });

  test('links both local modules and the recent apps cover', () => {
    expect(linkedModule('android', 'store-billing').projects).toMatchObject([
      { modules: [{ classifier: 'expo.modules.storebilling.StoreBillingModule' }] },
    ]);
    expect(linkedModule('android', 'device-privacy').projects).toMatchObject([
      { packages: ['expo.modules.deviceprivacy.DevicePrivacyPackage'] },
    ]);
  });
});
