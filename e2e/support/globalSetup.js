const { serve } = require('../../browser/serve');

module.exports = async () => {
  const { url, close } = await serve();
  process.env.APP_URL = url;
  return close;
};
