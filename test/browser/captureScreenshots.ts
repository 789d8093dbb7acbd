import path from 'node:path';
import { parseArgs } from 'node:util';

import { chromium } from '@playwright/test';

import { PHONES } from '@dev/preview/phones';

import { CONTEXT_OPTIONS, getLaunchOptions } from './harness/chromium';
import { writeContactSheets, type Screenshot } from './harness/contactSheet';
import { PreviewDriver, type PreviewAddresses } from './harness/PreviewDriver';
import { startPreviewStack } from './harness/previewStack';
import { loadPreviewStates, type PreviewState } from './harness/previewState';
import { applyVariant, VARIANTS } from './harness/variants';

const { values: options } = parseArgs({
  options: {
    state: { type: 'string', default: '' },
    size: { type: 'string', default: '' },
    preview: { type: 'string' },
    server: { type: 'string' },
    scale: { type: 'string', default: '1' },
    output: { type: 'string', default: 'build/screenshots' },
  },
});
const states = loadPreviewStates().filter(({ name }) => new RegExp(options.state).test(name));
const variants = VARIANTS.filter(({ name }) => new RegExp(options.size).test(name));
const screenshotsByVariant = new Map(variants.map((variant) => [variant, [] as Screenshot[]]));

function getFilePath(directory: string, state: PreviewState): string {
  return path.join(options.output, directory, `${state.name.replace('/', '.')}.png`);
}

function reportProblems(label: string, problems: string[]): void {
  for (const problem of new Set(problems)) {
    console.log(`  ${label}: ${problem.slice(0, 600)}`);
    process.exitCode = 1;
  }
}

async function captureVariants(preview: PreviewDriver, state: PreviewState): Promise<void> {
  await preview.reset();
  await state.arrange(preview);
  for (const [variant, screenshots] of screenshotsByVariant) {
    await applyVariant(preview, variant);
    await preview.waitUntilSettled();
    const filePath = getFilePath(variant.name, state);
    await preview.page.screenshot({ path: filePath });
    screenshots.push({ caption: state.name, filePath });
    reportProblems(variant.name, await preview.controls.auditScreen());
  }
}

async function captureState(preview: PreviewDriver, state: PreviewState): Promise<void> {
  console.log(state.name);
  try {
    await captureVariants(preview, state);
  } catch (error) {
    const filePath = getFilePath('failed', state);
    await preview.page.screenshot({ path: filePath });
    reportProblems(`failed, see ${filePath}`, [String(error)]);
  }
  reportProblems('console', preview.consoleMessages);
}

async function captureStates(addresses: PreviewAddresses): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const deviceScaleFactor = Number(options.scale);
    const page = await browser.newPage({ ...CONTEXT_OPTIONS, deviceScaleFactor });
    const preview = await PreviewDriver.attach(page, addresses);
    for (const state of states) await captureState(preview, state);
  } finally {
    await browser.close();
  }
  for (const [{ name, phoneSize }, screenshots] of screenshotsByVariant) {
    const { width, height } = PHONES[phoneSize];
    const pathPrefix = path.join(options.output, `sheet-${name}`);
    for (const filePath of await writeContactSheets(screenshots, { width, height }, pathPrefix)) {
      console.log(`Contact sheet: ${filePath}`);
    }
  }
}

async function main(): Promise<void> {
  if (states.length === 0 || variants.length === 0) {
    throw new Error(`Nothing matches --state "${options.state}" and --size "${options.size}"`);
  }
  if (options.preview !== undefined) {
    await captureStates({ previewUrl: options.preview, serverUrl: options.server });
    return;
  }
  const stack = await startPreviewStack();
  try {
    await captureStates({ ...stack, serverUrl: options.server ?? stack.serverUrl });
  } finally {
    await stack.close();
  }
}

void main();
