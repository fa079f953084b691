import { closeApp } from './app';
import { resetPhone } from './phone';

// jest-expo mocks these first, so the files in __mocks__ have to be asked for by name.
jest.mock('expo-file-system', () => jest.requireActual('../../__mocks__/expo-file-system'));

afterEach(() => {
  closeApp();
  resetPhone();
});
