import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createDocument } from '@dev/stand-ins/StandInDocuments';

import type { TestApp } from '../renderApp';

/** Presses the topmost button with this accessible name, and waits for its effects. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons[buttons.length - 1]!));
}

/** Presses Import GPX on the Routes tab, and picks a file with `content`. */
export async function importFile(app: TestApp, fileName: string, content: string): Promise<void> {
  app.services.documents.nextPick = createDocument(fileName, content);
  await pressButton('Import GPX');
}
