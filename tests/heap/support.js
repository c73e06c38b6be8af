const { execFileSync } = require('node:child_process');

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Reads a `csv` or a `backup` in a process with this much heap, and gives how that ended. */
const endingUnderHeap = (megabytes, format, input) =>
  execFileSync(
    process.execPath,
    [`--max-old-space-size=${megabytes}`, require.resolve('./readFile'), format],
    { input, encoding: 'utf8' },
  );

module.exports = { endingUnderHeap, times };
