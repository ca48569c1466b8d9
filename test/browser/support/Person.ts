import type { CDPSession, Locator, Page } from '@playwright/test';

export type XY = readonly [x: number, y: number];
export type Upload = string | { name: string; mimeType: string; buffer: Buffer };

/** Uses the app by touch. "Picture" points are the working picture's pixels. */
export class Person {
  readonly page: Page;
  private readonly input: CDPSession;

  private constructor(page: Page, input: CDPSession) {
    this.page = page;
    this.input = input;
  }

  static async at(page: Page): Promise<Person> {
    return new Person(page, await page.context().newCDPSession(page));
  }

  button(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Taps buttons, one after another. */
  async press(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.button(name).tap();
  }

  choose(name: string): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).tap();
  }

  type(field: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: field, exact: true }).fill(text);
  }

  async pick(button: string, file: Upload): Promise<void> {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(button);
    await (await chooser).setFiles(file);
  }

  /** Raw fingers, in page points. They keep their fractions, unlike Playwright's own tap. */
  async touch(type: 'touchStart' | 'touchMove' | 'touchEnd', ...fingers: XY[]): Promise<void> {
    const touchPoints = fingers.map(([x, y], id) => ({ x, y, id }));
    await this.input.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  async tapScreen(...points: XY[]): Promise<void> {
    for (const point of points) {
      await this.touch('touchStart', point);
      await this.touch('touchEnd');
    }
  }

  /** Slides any number of fingers together. With `lift: false` they stay down. */
  async slide(from: XY[], to: XY[], { lift = true, steps = 4 } = {}): Promise<void> {
    await this.touch('touchStart', ...from);
    for (let step = 1; step <= steps; step++) {
      const part = step / steps;
      const fingers = from.map(([x, y], at): XY => [
        x + (to[at][0] - x) * part,
        y + (to[at][1] - y) * part,
      ]);
      await this.touch('touchMove', ...fingers);
    }
    if (lift) await this.touch('touchEnd');
  }

  /** Converts the pixels of a picture that is `widthPx` wide to page points, as it is shown now. */
  async pictureToPage(widthPx: number): Promise<(point: XY) => XY> {
    const backdrop = this.page.getByTestId('backdrop');
    await (await backdrop.elementHandle())?.waitForElementState('stable');
    const box = await backdrop.boundingBox();
    if (!box) throw new Error('The picture is not shown');
    return ([x, y]) => [box.x + (x * box.width) / widthPx, box.y + (y * box.width) / widthPx];
  }

  async tapPicture(widthPx: number, ...points: XY[]): Promise<void> {
    await this.tapScreen(...points.map(await this.pictureToPage(widthPx)));
  }

  async dragPicture(widthPx: number, from: XY, to: XY, { lift = true } = {}): Promise<void> {
    const toPage = await this.pictureToPage(widthPx);
    await this.slide([toPage(from)], [toPage(to)], { lift });
  }
}
