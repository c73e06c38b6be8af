const { existsSync } = require('node:fs');
const { createServer } = require('node:http');
const sirv = require('sirv');

/** Serves the browser build on this computer only. Port 0 takes any free port. */
function serve(port = 0) {
  if (!existsSync('dist/index.html'))
    throw new Error('There is no browser build. Run `npm run build:web` first.');
  const server = createServer(sirv('dist', { dev: true })).listen(port, '127.0.0.1');
  return new Promise((resolve) =>
    server.on('listening', () =>
      resolve({ url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() }),
    ),
  );
}

module.exports = { serve };
