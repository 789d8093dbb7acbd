import createAppConfig from '../app.config';

function setEnvironment(nodeEnv: 'development' | 'production' | 'test', serverUrl?: string): void {
  Object.assign(process.env, { NODE_ENV: nodeEnv, EXPO_PUBLIC_API_URL: serverUrl });
  if (serverUrl === undefined) delete process.env.EXPO_PUBLIC_API_URL;
}

afterEach(() => setEnvironment('test'));

describe('createAppConfig', () => {
  it.each([undefined, '', 'http://maps.example.org', 'maps.example.org', 'https://'])(
    'fails a release when EXPO_PUBLIC_API_URL is %p',
    (serverUrl) => {
      setEnvironment('production', serverUrl);

      expect(createAppConfig).toThrow('EXPO_PUBLIC_API_URL must be an HTTPS URL');
    },
  );

  it('accepts a release with an HTTPS URL', () => {
    setEnvironment('production', 'https://maps.example.org');

    expect(createAppConfig().name).toBe('Duskline');
  });

  it('needs no URL in development', () => {
    setEnvironment('development');

    expect(createAppConfig().name).toBe('Duskline');
  });
});
