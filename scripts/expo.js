// Runs Expo's command line with its telemetry off and no call to Expo's servers, on any shell.
process.env.EXPO_NO_TELEMETRY ??= '1';
process.env.EXPO_OFFLINE ??= '1';
require('expo/bin/cli');
