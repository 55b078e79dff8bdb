export const player = {
  addListener: () => ({ remove() {} }),
  play: jest.fn(),
  pause: jest.fn(),
  seekTo: jest.fn(async () => {}),
};

export const useAudioPlayer = () => player;
