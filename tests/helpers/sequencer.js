const Sequencer = require('@jest/test-sequencer').default;

const isScreenTest = ({ path }) => /integration/.test(path);

/**
 * One small screen test goes first and compiles the app while the unit tests run. With an empty cache,
 * every worker would otherwise compile the same files at the same time.
 */
module.exports = class extends Sequencer {
    sort(tests) {
        const longestFirst = super.sort(tests);
        const screens = longestFirst.filter(isScreenTest);
        return [
            ...screens.splice(-1),
            ...longestFirst.filter((test) => !isScreenTest(test)),
            ...screens,
        ];
    }
};
