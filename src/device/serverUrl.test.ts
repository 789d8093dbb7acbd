import { getServerUrl } from './serverUrl';

const mockConfig: { hostUri?: string } = {};

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return mockConfig;
  },
}));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  delete mockConfig.hostUri;
});

describe('getServerUrl', () => {
  it('returns EXPO_PUBLIC_API_URL without a trailing slash', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://maps.example.org/';

    expect(getServerUrl()).toBe('https://maps.example.org');
  });

  it("falls back to Metro's host", () => {
    mockConfig.hostUri = 'laptop.example:8081';

    expect(getServerUrl()).toBe('http://laptop.example:8080');
  });

  it('throws with neither', () => {
    expect(getServerUrl).toThrow('EXPO_PUBLIC_API_URL must be set');
  });
});
