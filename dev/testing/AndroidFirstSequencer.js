const { default: Sequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit');

/** Starts the Android project first. With an empty cache, its one file transforms the whole app. */
module.exports = class AndroidFirstSequencer extends Sequencer {
  sort(tests) {
    return partition(
      super.sort(tests),
      ({ context }) => context.config.haste.defaultPlatform === 'android',
    ).flat();
  }
};
