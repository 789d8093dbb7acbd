import Constants from 'expo-constants';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

function getDatabaseFile(): File {
  if (Platform.OS === 'android') return new File(Paths.document, 'mbgl-offline.db');
  const bundleId = Constants.expoConfig?.ios?.bundleIdentifier;
  return new File(
    Paths.document.parentDirectory,
    `Library/Application Support/${bundleId}/.mapbox/cache.db`,
  );
}

/**
 * Returns the size of MapLibre's database, which holds every pack and the ambient cache, or `null`
 * when it is not at its default path. MapLibre's API has only the size of each pack, and their sum
 * counts shared tiles and glyphs several times.
 */
export function getDatabaseBytes(): number | null {
  try {
    const file = getDatabaseFile();
    return file.exists ? file.size : null;
  } catch {
    return null;
  }
}
