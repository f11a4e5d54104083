// Imported first by each test file that runs the camera on the stand-in phone.
jest.mock('expo-file-system', () => jest.requireActual('./phone').fileSystem);
jest.mock('expo-image-manipulator', () => jest.requireActual('./phone').manipulator);
jest.mock('@react-native-ml-kit/text-recognition', () => jest.requireActual('./phone').mlKit);
jest.mock('expo-image', () => ({
  Image: Object.assign(() => null, jest.requireActual('./phone').imageLoader),
}));
jest.mock('@/lib/navigation');
