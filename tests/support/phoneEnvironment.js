const { TestEnvironment } = require('jest-environment-node');
const initSqlJs = require('sql.js');

/** Node with a phone's export conditions, plus what a sandboxed test cannot do for itself. */
module.exports = class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.sqlJs = await initSqlJs();
    // A test's `process.env` is a copy; only the real one moves the clock's zone.
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    process.env.TZ = 'UTC';
  }

  /** A worker reports in JSON, so a failure that held its `bigint`s would lose its message. */
  handleTestEvent({ name, error }) {
    if (name === 'test_fn_failure' && error) delete error.matcherResult;
  }
};
