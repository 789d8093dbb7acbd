import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { DEFAULT_SETTINGS } from '@core/models/settings';
import { summarizeSession } from '@core/session/session';
import { computeNavigationStatus } from '@core/session/status';
import { StandInFiles } from '@dev/stand-ins/StandInFiles';
import { StandInStorage } from '@dev/stand-ins/StandInStorage';
import { mutateText } from '@test/routes/mutations';

import { createSessionRepository, type StoredSession } from './sessionRepository';

const FILE_NAMES = ['snapshot.json', 'hike.journal', 'hike.track', 'hike.route'];
const NOW_MS = Date.parse('2027-09-12T08:03:00Z');

function readFixture(fileName: string): string {
  return readFileSync(path.join(__dirname, '../../test/fixtures/session-v1', fileName), 'utf8');
}

/** Loads the fixture, with the text of the files in `replacements` replaced. */
function loadSessions(
  replacements: Record<string, string> = {},
  files = new StandInFiles(),
): Promise<StoredSession[]> {
  const storage = new StandInStorage();
  for (const fileName of FILE_NAMES) {
    const text = replacements[fileName] ?? readFixture(fileName);
    if (fileName === 'snapshot.json') storage.entries.set('session/hike', text);
    else files.entries.set(`sessions/${fileName}`, text);
  }
  return createSessionRepository(storage, files).loadAll();
}

function getStatus({ session }: StoredSession) {
  const context = { nowMs: NOW_MS, settings: DEFAULT_SETTINGS, huts: [], wasWarningActive: false };
  return computeNavigationStatus(session, context);
}

describe('session repository', () => {
  it('restores a version 1 session from its snapshot, track, route and journal', async () => {
    const [stored] = await loadSessions();

    expect(stored).toMatchObject({
      unreadablePart: null,
      session: { name: 'Marmot Trail', snowType: 'packed' },
    });
    expect(getStatus(stored!)).toMatchObject({
      movingTimeS: expect.closeTo(180, 0),
      walkedM: expect.closeTo(200, 0),
      route: { remainingM: expect.closeTo(800, 0) },
    });
  });

  it('restores a session when the files of another one cannot be read', async () => {
    const files = new StandInFiles();
    const { readText } = files;
    files.entries.set('sessions/old.journal', '');
    files.readText = (filePath, byteOffset) =>
      filePath.includes('old')
        ? Promise.reject(new Error('I/O error'))
        : readText(filePath, byteOffset);

    expect(await loadSessions({}, files)).toMatchObject([
      { session: { id: 'hike' }, unreadablePart: null },
      { session: { id: 'old' }, unreadablePart: 'everything' },
    ]);
  });

  it.each(FILE_NAMES)('restores a usable session from any corruption of %s', async (fileName) => {
    const property = fc.asyncProperty(mutateText(readFixture(fileName)), async (text) => {
      const sessions = await loadSessions({ [fileName]: text });

      expect(sessions.map(({ session }) => session.id)).toContain('hike');
      for (const stored of sessions) {
        const { walkedM, route } = getStatus(stored);
        expect(Number.isFinite(walkedM + (route?.etaMs ?? 0))).toBe(true);
        expect(summarizeSession(stored.session, NOW_MS).track.geometry.length).toBeGreaterThan(0);
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 150 });
  });
});
