const { createHash } = require('node:crypto');

const { transformSync, version } = require('esbuild');

/** For code that needs nothing of Babel under Jest. It compiles that ten times as fast. */
module.exports = {
    getCacheKey: (source, path) =>
        createHash('sha1')
            .update(version + path + source)
            .digest('hex'),
    process: (source, path) => ({
        code: transformSync(source, {
            loader: path.endsWith('.ts') ? 'ts' : path.endsWith('.tsx') ? 'tsx' : 'jsx',
            format: 'cjs',
            jsx: 'automatic',
            target: 'node20',
        }).code,
    }),
};
