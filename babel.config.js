module.exports = (api) => {
    api.cache(true);
    return {
        presets: ['babel-preset-expo'],
        plugins: [
            ['inline-import', { extensions: ['.sql'] }],
            ['react-native-unistyles/plugin', { root: 'src' }],
        ],
        // Leaves Paper's unused components out of the bundle.
        env: { production: { plugins: ['react-native-paper/babel'] } },
    };
};
