import type { ConfigPlugin, ExportedConfig } from 'expo/config-plugins';

import withoutBackgroundFetch from './withoutBackgroundFetch';
import withoutPushEntitlement from './withoutPushEntitlement';
import withoutRepeatedDocumentIntent from './withoutRepeatedDocumentIntent';

type Mods<Contents> = Record<string, (config: object) => Promise<{ modResults: Contents }>>;

/** Applies the plugin's change to the given contents of one native file. */
async function runMod<Contents>(
  plugin: ConfigPlugin,
  [platform, modName]: ['ios' | 'android', string],
  modResults: Contents,
): Promise<Contents | undefined> {
  const config: ExportedConfig = plugin({ name: 'Duskline', slug: 'duskline' });
  const mod = (config.mods?.[platform] as Mods<Contents>)[modName];
  return (await mod?.({ ...config, modResults, modRequest: {} }))?.modResults;
}

describe('withoutPushEntitlement', () => {
  it('removes aps-environment and keeps the other entitlements', async () => {
    const entitlements = { 'aps-environment': 'development', 'com.example.other': true };

    const result = await runMod(withoutPushEntitlement, ['ios', 'entitlements'], entitlements);

    expect(result).toEqual({ 'com.example.other': true });
  });
});

describe('withoutBackgroundFetch', () => {
  it('removes the fetch mode and keeps the location mode', async () => {
    const infoPlist = { UIBackgroundModes: ['fetch', 'location'] };

    const result = await runMod(withoutBackgroundFetch, ['ios', 'infoPlist'], infoPlist);

    expect(result).toEqual({ UIBackgroundModes: ['location'] });
  });
});

describe('withoutRepeatedDocumentIntent', () => {
  const MAIN_ACTIVITY = `
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(null)
  }`;

  async function patchActivity(contents = MAIN_ACTIVITY): Promise<string | undefined> {
    const result = await runMod(withoutRepeatedDocumentIntent, ['android', 'mainActivity'], {
      contents,
    });
    return result?.contents;
  }

  it('clears the intent before the libraries read it in super.onCreate', async () => {
    expect(await patchActivity()).toMatch(/fun onCreate.*intent\.data = null.*super\.onCreate/s);
  });

  it('changes nothing in a second prebuild', async () => {
    const patchedSource = await patchActivity();

    expect(await patchActivity(patchedSource)).toBe(patchedSource);
  });

  it('fails when the activity has no onCreate', async () => {
    await expect(patchActivity('class MainActivity')).rejects.toThrow('Failed to match');
  });
});
