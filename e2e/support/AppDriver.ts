import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, type Locator, type Page } from '@playwright/test';

import type { SamplePictureName } from '../../dev/sampleData/writeSamplePictures';
import { API_URL, OUTPUT_DIRECTORY } from './environment';

/** A sample picture's name, or a JPEG. */
export type Picture = SamplePictureName | Buffer;

export async function readPicture(picture: Picture): Promise<Buffer> {
  return typeof picture === 'string'
    ? readFile(join(OUTPUT_DIRECTORY, 'sample-pictures', picture))
    : picture;
}

/** Operates the preview as a user would. Locators see only the screen that is in front. */
export class AppDriver {
  /** The method and path of every request to the backend. */
  readonly apiRequests: string[] = [];

  constructor(
    readonly page: Page,
    private readonly cameraFeedPath: string,
  ) {
    page.on('request', (request) => {
      if (!request.url().startsWith(API_URL)) return;
      this.apiRequests.push(`${request.method()} ${new URL(request.url()).pathname}`);
    });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getBestOffer(): Locator {
    return this.page.getByRole('link', { name: /\bBest\b/ });
  }

  /** History's rows end with the time of the scan. */
  getHistoryRows(): Locator {
    return this.getButton(/\d:\d\d\s[AP]M/);
  }

  /** Takes effect when the camera next starts. */
  async setCameraPicture(picture: Picture): Promise<void> {
    // A running camera has the file mapped into memory, so it is replaced and not overwritten.
    await writeFile(`${this.cameraFeedPath}.next`, await readPicture(picture));
    await rename(`${this.cameraFeedPath}.next`, this.cameraFeedPath);
  }

  async openScanner(picture: Picture = 'empty-table.jpg'): Promise<void> {
    await this.setCameraPicture(picture);
    await this.page.goto('/');
  }

  async selectMode(name: 'Code' | 'Product photo' | 'Text' | 'Coins'): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async waitForCamera(): Promise<void> {
    await expect(this.page.locator('video')).toHaveJSProperty('readyState', 4);
  }

  async takePhoto(): Promise<void> {
    await this.waitForCamera();
    await this.getButton('Take photo').click();
  }

  async choosePhoto(picture: Picture): Promise<void> {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.getButton('Choose a photo').click();
    const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await readPicture(picture) };
    await (await chooserPromise).setFiles(file);
  }

  async typeBarcode(digits: string): Promise<void> {
    await this.getButton('Type a barcode').click();
    await this.getField('Barcode number').fill(digits);
    await this.getButton('Look up').click();
  }

  async selectOption(name: string | RegExp): Promise<void> {
    await this.page.getByRole('radio', { name }).click();
  }

  async goBack(): Promise<void> {
    await this.page.getByRole('link', { name: /back/i }).click();
  }

  async closeSheet(): Promise<void> {
    await this.getButton('Close').click();
    await expect(this.getButton('Close')).toBeHidden();
  }

  async swipeLeft(row: Locator, distance: number): Promise<void> {
    const box = await row.boundingBox();
    if (box === null) throw new Error('swipeLeft requires a visible row.');
    const startX = box.x + box.width - 10;
    const y = box.y + box.height / 2;
    await this.page.mouse.move(startX, y);
    await this.page.mouse.down();
    await this.page.mouse.move(startX - distance, y, { steps: 12 });
    await this.page.mouse.up();
  }

  readClipboard(): Promise<string> {
    return this.page.evaluate(() => navigator.clipboard.readText());
  }

  /** Lists the paths in the preview's stand-in for the document directory. */
  listStoredFiles(): Promise<string[]> {
    return this.page.evaluate(
      () =>
        new Promise<string[]>((resolve) => {
          const openRequest = indexedDB.open('siskin-files');
          openRequest.onsuccess = () => {
            const keysRequest = openRequest.result
              .transaction('files')
              .objectStore('files')
              .getAllKeys();
            keysRequest.onsuccess = () => resolve(keysRequest.result.map(String));
          };
        }),
    );
  }
}
