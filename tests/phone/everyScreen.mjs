import assert from 'node:assert/strict';
import { test } from 'node:test';

import { household, toBackup } from '../../browser/household.js';
import { tour } from '../../browser/tour.js';
import { createDevice } from '../../phone/device.mjs';
import { drive } from '../../phone/driver.mjs';
import { layoutFaults } from '../../phone/faults.mjs';

const SCREENS = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 320, height: 568, insets: { top: 20, bottom: 0 }, isRich: true },
  { width: 360, height: 740 },
  { width: 390, height: 844 },
];

/** Each platform has a file of its own, so that the two run side by side. */
export function testEveryScreen(platform) {
  for (const screen of SCREENS) {
    for (const fontScale of [1, 2]) {
      test(`every ${platform} screen is whole at ${screen.width} points and ${fontScale * 100}% text${screen.isRich ? ', with the largest balances' : ''}`, async () => {
        const device = createDevice({ platform, fontScale, ...screen });
        const app = drive(device);
        const data = household({ accounts: 10, snapshots: 24 });
        data.snapshots.splice(-3, 1);
        if (screen.isRich) for (const account of data.live) account.cents = 99_999_999_999_999;
        const faults = new Map();
        await device.launch();
        await tour(app, toBackup(data), (name) =>
          app.scrollThrough(() =>
            [...layoutFaults(device), ...device.errors].forEach(
              (fault) => faults.has(fault) || faults.set(fault, name),
            ),
          ),
        );
        assert.deepEqual(
          [...faults].map(([fault, name]) => `${name}: ${fault}`),
          [],
        );
      });
    }
  }
}
