const ES_MODULES = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@gorhom',
    '@shopify',
    '@noble',
    'standard-navigation',
    'cborg',
    'nanoid',
    'victory',
];

const shared = {
    roots: ['<rootDir>/src', '<rootDir>/scripts', '<rootDir>/plugins', '<rootDir>/test'],
    moduleNameMapper: {
        '^@/(.*)$': '<rootDir>/src/$1',
        '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join('|')})`],
};

/** Tests that load React Native, with the platform's own files and its native modules mocked. */
const phone = (platform, testMatch) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`**/*.${platform}.test.ts`, '**/*.phone.test.ts', ...testMatch],
});

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            ...shared,
            displayName: 'logic',
            testMatch: ['**/*.test.ts'],
            testPathIgnorePatterns: ['\\.(android|ios|phone)\\.test\\.ts$'],
            setupFiles: ['<rootDir>/test/setup-logic.ts'],
        },
        phone('android', []),
        phone('ios', ['**/*.test.tsx']),
    ],
};
