module.exports = (api) => {
    api.cache(true);
    return {
        presets: ['babel-preset-expo'],
        plugins: [
            ['inline-import', { extensions: ['.sql'] }],
            // It also takes every file that imports Unistyles; the others keep the plain components.
            ['react-native-unistyles/plugin', { root: 'src/routes' }],
        ],
        // Leaves Paper's unused components out of the bundle.
        env: { production: { plugins: ['react-native-paper/babel'] } },
    };
};
