const { default: Sequencer } = require('@jest/test-sequencer');
const { sortBy } = require('es-toolkit');

/**
 * With an empty cache, every worker that renders the app transforms the same files. The entry test
 * therefore does so first, once for each platform, while the tests that render nothing run beside it.
 */
module.exports = class TestSequencer extends Sequencer {
  sort(tests) {
    return sortBy(super.sort(tests), [
      ({ path }) => !path.endsWith('index.test.tsx'),
      ({ path }) => path.endsWith('.tsx'),
    ]);
  }
};
