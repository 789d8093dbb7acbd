import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Output } from '@dev/stand-ins/OutputLog';

import type { PreviewContext } from '../previewContext';

function downloadFile(fileName: string, xml: string): void {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([xml], { type: 'application/gpx+xml' }));
  link.click();
  URL.revokeObjectURL(link.href);
}

function describeOutput(output: Output): { title: string; text: string } {
  switch (output.kind) {
    case 'notification':
      return { title: `Notification: ${output.title}`, text: output.body };
    case 'text':
      return { title: 'Shared text', text: output.message };
    case 'file':
      return { title: 'Shared file', text: output.fileName };
    case 'url':
      return { title: 'Opened link', text: output.url };
    case 'settings':
      return { title: 'Opened system settings', text: 'Change a permission in this page instead.' };
  }
}

function OutputEntry({ output }: { output: Output }): ReactElement {
  const { title, text } = describeOutput(output);
  return (
    <article>
      <strong>{title}</strong>
      <p>{text}</p>
      {output.kind === 'file' && (
        <button onClick={() => downloadFile(output.fileName, output.xml)}>Download</button>
      )}
    </article>
  );
}

export function OutputSection({ services }: Pick<PreviewContext, 'services'>): ReactElement {
  const { outputs } = useStore(services.outputs.state);
  return (
    <section role="log" aria-label="From the app">
      <h2>From the app</h2>
      {outputs.length === 0 && (
        <p className="hint">Notifications, shared text and shared files appear here.</p>
      )}
      {outputs.map((output, index) => <OutputEntry key={index} output={output} />).reverse()}
    </section>
  );
}
