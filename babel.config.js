module.exports = (api) => ({
    presets: ['babel-preset-expo'],
    // Bundles only the Paper components that the app uses.
    plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
