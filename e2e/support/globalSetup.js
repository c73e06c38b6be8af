const { serve } = require('../../scripts/serve');

module.exports = async () => {
  const { url, close } = await serve();
  process.env.APP_URL = url;
  return close;
};
