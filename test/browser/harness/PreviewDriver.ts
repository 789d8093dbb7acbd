import type { Locator, Page } from '@playwright/test';

import type { LatLon } from '@core/models/geo';
import type { PreviewControls } from '@dev/preview/createPreviewControls';
import { PHONES, type PhoneSize } from '@dev/preview/phones';
import type { PreviewContext } from '@dev/preview/previewContext';

const ACTION_TIMEOUT_MS = 20_000;
/** Long enough for a development server to build its first bundle. */
const LOAD_TIMEOUT_MS = 240_000;
const LONG_PRESS_MS = 800;

/** Messages about the browser itself, which a phone does not print. */
const IGNORED_MESSAGE_PATTERNS = [
  /^Failed to load resource/,
  /WebGL/,
  /Reduced motion setting is enabled/,
  /`useNativeDriver` is not supported/,
];

export interface PreviewAddresses {
  previewUrl: string;
  /** Defaults to the address that the preview was built with. */
  serverUrl?: string;
}

type RemoteControls = {
  [Name in keyof PreviewControls]: (
    ...parameters: Parameters<PreviewControls[Name]>
  ) => Promise<Awaited<ReturnType<PreviewControls[Name]>>>;
};

function createRemoteControls(page: Page): RemoteControls {
  return new Proxy({} as RemoteControls, {
    get:
      (_target, name: keyof PreviewControls) =>
      (...parameters: unknown[]) =>
        page.evaluate(
          (call) => Reflect.apply(window.preview.controls[call.name], null, call.parameters),
          { name, parameters },
        ),
  });
}

/** Drives the browser preview. Time stands still, except in `walk`, `stand` and `advance`. */
export class PreviewDriver {
  /** The preview's controls, called in the page. */
  readonly controls: RemoteControls;
  /** The app's screen, without the controls around it. */
  readonly app: Locator;
  /** Warnings, errors and uncaught exceptions of the page. */
  readonly consoleMessages: string[] = [];

  static async attach(page: Page, addresses: PreviewAddresses): Promise<PreviewDriver> {
    // Metro's sockets stay unconnected, so that Fast Refresh cannot change a running page.
    await page.routeWebSocket(/./, () => undefined);
    // expo-router remounts its screens when the browser takes over 100 ms to go back, as it can
    // under load. A phone has no browser history, so the tests do without it.
    await page.addInitScript('history.go = () => undefined');
    return new PreviewDriver(page, addresses);
  }

  private constructor(
    readonly page: Page,
    private readonly addresses: PreviewAddresses,
  ) {
    this.controls = createRemoteControls(page);
    this.app = page.locator('#root');
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    page.on('pageerror', (error) => this.consoleMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = message.type() === 'warning' || message.type() === 'error';
      if (isProblem && !IGNORED_MESSAGE_PATTERNS.some((pattern) => pattern.test(message.text()))) {
        this.consoleMessages.push(message.text());
      }
    });
  }

  /** Launches the app on an empty phone. A reused page loads faster, as its code is compiled. */
  async reset(): Promise<void> {
    const { width, height } = PHONES['390x844'];
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.setViewportSize({ width, height });
    this.consoleMessages.length = 0;
    await this.loadPage('/?erase&timeMultiplier=0');
  }

  /** Restarts the app on the Map tab, with its stored data. */
  async launch(): Promise<void> {
    await this.loadPage('/');
  }

  private async loadPage(pathAndQuery: string): Promise<void> {
    const { previewUrl, serverUrl } = this.addresses;
    const url = new URL(pathAndQuery, previewUrl);
    if (serverUrl) url.searchParams.set('server', serverUrl);

    const bundleResponse = this.page.waitForResponse(
      (response) => response.request().resourceType() === 'script',
      { timeout: LOAD_TIMEOUT_MS },
    );
    const [response] = await Promise.all([
      bundleResponse,
      this.page.goto(url.href, { timeout: LOAD_TIMEOUT_MS }),
    ]);
    if (response.status() >= 400) {
      const reply = await this.page.request.get(response.url());
      throw new Error(`The bundle cannot be built: ${await reply.text()}`);
    }
    await this.page.waitForFunction(() => 'preview' in window);
    await this.app.getByRole('button').first().waitFor();
  }

  /** Runs `callback` in the page. It can use `argument`, and no other variable from its scope. */
  async evaluate<Result, Argument = undefined>(
    callback: (preview: PreviewContext, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const preview = await this.page.evaluateHandle(() => window.preview);
    return preview.evaluate(callback as (preview: PreviewContext) => Result, argument);
  }

  /** Presses the topmost control with this accessible name. A string must match all of it. */
  async press(
    name: string | RegExp,
    role: Parameters<Locator['getByRole']>[0] = 'button',
  ): Promise<void> {
    await this.app.getByRole(role, { name, exact: true }).last().click();
  }

  async fill(label: string | RegExp, text: string): Promise<void> {
    await this.app.getByRole('textbox', { name: label }).last().fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.app.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** `position` must be in the uncovered part of the map. */
  async pressMap(position: LatLon, durationMs = 0): Promise<void> {
    await this.waitUntilSettled();
    const { x, y } = await this.controls.projectPosition(position);
    await this.page.mouse.click(x, y, { delay: durationMs });
  }

  async longPressMap(position: LatLon): Promise<void> {
    await this.pressMap(position, LONG_PRESS_MS);
  }

  /** Loads the sample route, puts the hiker on it and presses Start. */
  async startSampleHike(distanceAlongM = 0): Promise<void> {
    await this.controls.loadSampleRoute();
    await this.controls.placeHikerOnSelectedRoute(distanceAlongM);
    await this.press('Start');
    await this.app.getByRole('button', { name: /^Stop/ }).waitFor();
  }

  async setPhoneSize(phoneSize: PhoneSize): Promise<void> {
    const { width, height } = PHONES[phoneSize];
    await this.controls.setConditions({ phoneSize });
    await this.page.setViewportSize({ width, height });
  }

  /** Waits for the layout, and for every map to load its tiles. */
  async waitUntilSettled(): Promise<void> {
    await this.controls.waitForStableLayout();
    await this.page.waitForFunction(() => window.preview.controls.areMapsIdle());
    await this.controls.waitForStableLayout();
  }
}
