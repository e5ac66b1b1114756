import 'react-native-gesture-handler/jestSetup';
import 'react-native-unistyles/mocks';

// The library's own mock lacks what bottom-sheet calls; the real module runs well enough in Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// Screens use one runtime, so each test file gets one phone. See open-app.tsx.
jest.mock('@/runtime/platform-parts', () => ({
    createPlatformParts: () => jest.requireActual('./shared-phone').phone.parts(),
}));
