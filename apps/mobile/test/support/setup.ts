import 'react-native-gesture-handler/jestSetup';

jest.mock('../../global.css', () => ({}));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// These have no usable stock mock.
jest.mock('expo-audio', () => ({
  ...require('../mocks/audioPlayback'),
  ...require('../mocks/audioPlayer'),
  ...require('../mocks/audioRecording'),
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-file-system', () => require('../mocks/fileSystem'));
jest.mock('expo-secure-store', () => require('../mocks/secureStore'));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
