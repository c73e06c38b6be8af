// Writes the JavaScript of each platform's release build, as Xcode and Gradle ask Metro for it.
const { execFileSync } = require('node:child_process');

for (const platform of process.argv.length > 2 ? process.argv.slice(2) : ['ios', 'android']) {
  const options = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.ts'];
  execFileSync(
    process.execPath,
    ['scripts/expo.js', 'export:embed', ...options, '--bundle-output', `.expo/phone/${platform}.js`],
    { stdio: 'inherit' },
  );
}
