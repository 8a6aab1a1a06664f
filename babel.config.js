module.exports = (api) => {
    const isWeb = api.caller((caller) => caller?.platform === 'web');
    return {
        presets: [['babel-preset-expo', isWeb ? { worklets: false, reanimated: false } : {}]],
        plugins: [
            // Bundles only the Paper components that the app uses.
            ...(api.env('production') ? ['react-native-paper/babel'] : []),
            // A browser has no second thread to send each worklet's source text to.
            ...(isWeb ? [['react-native-worklets/plugin', { omitNativeOnlyData: true }]] : []),
        ],
    };
};
