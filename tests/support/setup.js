import fc from 'fast-check';

import './hermes';

fc.configureGlobal({ seed: 20270106 });

afterEach(() => globalThis.setTimeZone('UTC'));
