module.exports = {
    name: 'Treadmill Companion',
    slug: 'treadmill-running-companion',
    version: require('./package.json').version,
    scheme: 'treadmill-companion',
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    experiments: { typedRoutes: true, reactCompiler: true },
    web: { output: 'single' },
    plugins: [['expo-router', { root: './src/routes' }], 'expo-sqlite', 'expo-localization'],
};
