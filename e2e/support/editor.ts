import { expect, type Locator, type Page } from '@playwright/test';
import { createAccount, type ProfileFields } from './accounts';
import type { Device } from './Device';

/** The part of CodeMirror's `EditorView` that the tests use. */
interface ContentElement extends HTMLElement {
  cmTile: {
    root: {
      view: {
        state: {
          doc: { toString(): string };
          selection: { main: { head: number } };
        };
        dispatch(spec: object): void;
      };
    };
  };
}

/** Drives the Editor screen that is open on `page`. */
export class ScriptEditor {
  readonly content: Locator;
  readonly suggestions: Locator;

  constructor(readonly page: Page) {
    this.content = page
      .frameLocator('iframe[title="Editor"]')
      .getByRole('textbox', { name: 'Script text' });
    this.suggestions = page
      .getByRole('toolbar', { name: 'Suggestions' })
      .getByRole('button');
  }

  /** Only the lines near the visible ones are in the DOM. */
  getLine(text: string | RegExp): Locator {
    return this.content.locator('.cm-line', { hasText: text });
  }

  getText(): Promise<string> {
    return this.content.evaluate((element: ContentElement) =>
      element.cmTile.root.view.state.doc.toString(),
    );
  }

  getCaretOffset(): Promise<number> {
    return this.content.evaluate(
      (element: ContentElement) =>
        element.cmTile.root.view.state.selection.main.head,
    );
  }

  async expectText(expected: string): Promise<void> {
    await expect.poll(() => this.getText()).toBe(expected);
  }

  /** Waits until the host has the last edit and has saved it. */
  async waitUntilSaved(): Promise<void> {
    await this.waitForBridge();
    await expect(this.page.getByText(/^Saved locally/)).toBeVisible();
  }

  /** Focuses the text and selects from `anchor` to `head`. */
  async select(anchor: number, head = anchor): Promise<void> {
    await this.content.focus();
    await this.content.evaluate(
      (element: ContentElement, selection) =>
        element.cmTile.root.view.dispatch({ selection, scrollIntoView: true }),
      { anchor, head },
    );
    await this.waitForBridge();
  }

  /** Puts the caret after the first occurrence of `text`, or at the end. */
  async moveCaretAfter(text?: string): Promise<void> {
    const script = await this.getText();
    expect(script).toContain(text ?? '');
    await this.select(
      text === undefined ? script.length : script.indexOf(text) + text.length,
    );
  }

  /** Types at the caret, key by key. `\n` presses Enter, so its rules apply. */
  async type(text: string): Promise<void> {
    await this.content.focus();
    await this.page.keyboard.type(text);
  }

  async press(key: string): Promise<void> {
    await this.content.press(key);
  }

  /** Inserts `text` at the caret unchanged, as a paste does. */
  async paste(text: string): Promise<void> {
    await this.content.focus();
    await this.content.evaluate((element, value) => {
      const clipboardData = new DataTransfer();
      clipboardData.setData('text/plain', value);
      element.dispatchEvent(
        new ClipboardEvent('paste', {
          clipboardData,
          bubbles: true,
          cancelable: true,
        }),
      );
    }, text);
    await this.waitForBridge();
  }

  /** Shows each of `steps` in turn as the keyboard's uncommitted text. */
  async startComposition(steps: readonly string[]): Promise<void> {
    await this.content.focus();
    const session = await this.page.context().newCDPSession(this.page);
    for (const text of steps) {
      await session.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
    }
    await session.detach();
  }

  /** Composes `word` one code point at a time, then commits it. */
  async compose(word: string): Promise<void> {
    const codePoints = [...word];
    await this.startComposition(
      codePoints.map((_, index) => codePoints.slice(0, index + 1).join('')),
    );
    await this.page.keyboard.insertText(word);
  }

  /** Taps a toolbar button, a suggestion or a More item by its exact name. */
  async tap(name: string): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
    await this.waitForBridge();
  }

  /** Shows the bottom bar in place of the typing rows. */
  async hideKeyboard(): Promise<void> {
    const button = this.page.getByRole('button', { name: 'Hide keyboard' });
    if (await this.suggestions.first().isVisible()) {
      await this.tap('More');
    }
    await button.click();
  }

  /** Messages are delivered in order, before the next frame of each side. */
  private async waitForBridge(): Promise<void> {
    const waitForFrame = () => new Promise(requestAnimationFrame);
    await this.content.evaluate(waitForFrame);
    await this.page.evaluate(waitForFrame);
  }
}

/** From the Library, creates "Untitled" and pastes `text` into it. */
export async function createScript(
  { page }: Device,
  text = '',
): Promise<ScriptEditor> {
  await page.getByRole('button', { name: 'New Script' }).first().click();
  const editor = new ScriptEditor(page);
  await expect(editor.content).toBeFocused();
  if (text !== '') {
    await editor.paste(text);
  }
  return editor;
}

/** Signs in to a new account and opens a new script that holds `text`. */
export async function openNewScript(
  device: Device,
  text = '',
  profile: ProfileFields = {},
): Promise<ScriptEditor> {
  await device.signIn(await createAccount(profile));
  return createScript(device, text);
}
