import { createStore } from 'zustand/vanilla';

import type { LocalNotification } from '@services/notifications';

/** Something that the app handed to the operating system. */
export type Output =
  | ({ kind: 'notification' } & LocalNotification)
  | { kind: 'text'; message: string }
  | { kind: 'file'; fileName: string; xml: string }
  | { kind: 'url'; url: string }
  | { kind: 'settings' };

export type OutputOfKind<Kind extends Output['kind']> = Extract<Output, { kind: Kind }>;

/** Notifications, shares and opened links, oldest first. */
export class OutputLog {
  readonly state = createStore<{ outputs: Output[] }>(() => ({ outputs: [] }));

  add(output: Output): void {
    this.state.setState(({ outputs }) => ({ outputs: [...outputs, output] }));
  }

  getAll<Kind extends Output['kind']>(kind: Kind): OutputOfKind<Kind>[] {
    const { outputs } = this.state.getState();
    return outputs.filter((output): output is OutputOfKind<Kind> => output.kind === kind);
  }
}
