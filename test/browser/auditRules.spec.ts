import { expect } from '@playwright/test';

import { test } from './harness/previewTest';

const BUTTON = 'role="button" tabindex="0"';

/** Markup that breaks one rule, and the violation that the audit must report for it. */
const FAULTY_MARKUP: [html: string, violation: string][] = [
  ['<p style="font-size: 19px">Small</p>', '"Small" is 19px'],
  ['<p style="color: gray">Grey</p>', '"Grey" has the color rgb(128, 128, 128)'],
  ['<p style="opacity: 0.5">Faded</p>', '"Faded" is translucent'],
  ['<p style="background: navy">Filled</p>', '"Filled" is on the fill rgb(0, 0, 128)'],
  ['<div style="height: 600px; background: navy"></div>A', 'A background is rgb(0, 0, 128)'],
  [`<div ${BUTTON} style="width: 80px; height: 44px">Go</div>`, 'The control "Go" is 80 x 44'],
  [`<div ${BUTTON} style="height: 56px"></div>`, 'The control at 0, 100 has no label'],
  ['<div tabindex="0" style="height: 56px">Go</div>', 'The control "Go" has no role'],
  ['<p style="margin-left: 370px">Outside</p>', '"Outside" is clipped'],
  [
    '<p style="width: 30px; overflow: hidden; text-overflow: ellipsis">12.4&nbsp;km</p>',
    '"12.4\u00a0km" is clipped',
  ],
  [
    '<p style="width: 50px; overflow-wrap: anywhere">Settings</p>',
    'The word "Settings" is split across lines',
  ],
  ['<div style="height: 4px">Above</div><div>Below</div>', '"Above" overlaps "Below"'],
  ['<p style="margin-top: -90px">High</p>', '"High" is under the status bar'],
  ['<p style="margin-top: 712px">Low</p>', '"Low" is under the home indicator'],
];

test('the audit reports each kind of violation', async ({ preview }) => {
  const dialog = await preview.app.evaluateHandle((screen) => {
    const element = screen.appendChild(document.createElement('div'));
    element.ariaModal = 'true';
    element.style.cssText = 'position: absolute; inset: 100px 0 0; color: white; font-size: 20px';
    return element;
  });

  for (const [html, violation] of FAULTY_MARKUP) {
    await dialog.evaluate((element, markup) => (element.innerHTML = markup), html);
    expect.soft(await preview.controls.auditScreen()).toEqual([violation]);
  }
});
