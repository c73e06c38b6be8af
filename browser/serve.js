const { existsSync } = require('node:fs');
const { createServer } = require('node:http');
const sirv = require('sirv');

/** Serves the browser build on this computer only, at any free port. */
function serve(folder = 'dist') {
  if (!existsSync(`${folder}/index.html`))
    throw new Error(`There is no browser build in ${folder}. Run \`npm run build:web\` first.`);
  const server = createServer(sirv(folder, { dev: true })).listen(0, '127.0.0.1');
  return new Promise((resolve) =>
    server.on('listening', () =>
      resolve({ url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() }),
    ),
  );
}

module.exports = { serve };
