import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { getErrorCode } from '../api/errors';
import type { StreamPlacement } from '../editor/protocol';
import type { EditorHandle } from '../editor/types';
import { FountainDocument } from '../fountain';
import type { ScriptDocument } from '../storage/types';
import { ChunkBuffer } from './ChunkBuffer';
import { getPlacement } from './placement';
import { getCharacterNames, getContext } from './scriptContext';
import type { GenerationMode, GenerationRequest } from './types';

export interface GenerationResult {
  text: string;
  /** `keptBoth`: a rewrite did not replace its original. */
  kind: 'added' | 'stopped' | 'replaced' | 'keptBoth';
}

export interface AssistantState {
  isPanelOpen: boolean;
  mode: GenerationMode;
  prompt: string;
  isGenerating: boolean;
  /** The server refused the last request because the allowance is used up. */
  isLimitReached: boolean;
  /** Set only while the generated text is the editor's latest undo step. */
  result: GenerationResult | null;
}

export interface AssistantOptions {
  editor: EditorHandle;
  document: ScriptDocument;
  streamText(
    request: GenerationRequest,
    options: { signal: AbortSignal; onText(text: string): void },
  ): Promise<void>;
  onError(error: unknown): void;
  /** A request has ended, so the allowance may have changed. */
  onSettled(): void;
}

/** Runs the generations of one open script, one at a time. */
export class Assistant {
  readonly store = createStore<AssistantState>(() => ({
    isPanelOpen: false,
    mode: 'continue',
    prompt: '',
    isGenerating: false,
    isLimitReached: false,
    result: null,
  }));

  private controller: AbortController | null = null;
  private parsed: FountainDocument | null = null;

  constructor(private readonly options: AssistantOptions) {}

  /** Watches the script. The returned function stops watching and generating. */
  connect(): () => void {
    const unsubscribe = this.options.document.subscribe(({ origin }) => {
      if (origin !== 'remote') {
        this.dismissResult();
      }
    });
    return () => {
      unsubscribe();
      this.stop();
    };
  }

  getParsedScript(): FountainDocument {
    const text = this.options.document.getText();
    if (this.parsed?.text !== text) {
      this.parsed = FountainDocument.parse(text);
    }
    return this.parsed;
  }

  getPlacement(mode: GenerationMode): StreamPlacement | null {
    return getPlacement(
      this.getParsedScript(),
      this.options.editor.getSelection(),
      mode,
    );
  }

  openPanel(): void {
    this.options.editor.blur();
    this.store.setState({ isPanelOpen: true, isLimitReached: false });
  }

  closePanel(): void {
    this.store.setState({ isPanelOpen: false });
  }

  dismissResult(): void {
    if (this.store.getState().result) {
      this.store.setState({ result: null });
    }
  }

  stop(): void {
    this.controller?.abort();
  }

  /** Undoes the last result, then repeats its request on the restored text. */
  retry(): void {
    const { editor, document } = this.options;
    const unsubscribe = document.subscribe(() => {
      unsubscribe();
      // The editor publishes its selection after the change.
      setTimeout(() => this.generate(), 0);
    });
    this.dismissResult();
    editor.undo();
  }

  async generate(): Promise<void> {
    const { mode, isGenerating } = this.store.getState();
    if (isGenerating) {
      return;
    }
    const placement = this.getPlacement(mode);
    if (!placement) {
      this.openPanel();
      return;
    }
    this.store.setState({ isGenerating: true, result: null });
    const result = await this.streamIntoEditor(placement);
    this.store.setState({ isGenerating: false, result });
    this.options.onSettled();
  }

  private createRequest({
    offset,
    target,
  }: StreamPlacement): GenerationRequest {
    const { mode, prompt } = this.store.getState();
    const parsed = this.getParsedScript();
    return {
      id: createUuid(),
      scriptId: this.options.document.scriptId,
      mode,
      prompt,
      context: getContext(parsed.text, target?.from ?? offset),
      characterNames: getCharacterNames(parsed),
      selection: target && parsed.text.sliceString(target.from, target.to),
    };
  }

  private async streamIntoEditor(
    placement: StreamPlacement,
  ): Promise<GenerationResult | null> {
    const controller = new AbortController();
    this.controller = controller;
    const stream = this.options.editor.startStream(placement);
    const pendingOutcome = stream.outcome.finally(() => controller.abort());
    let text = '';
    const buffer = new ChunkBuffer(chunk => {
      if (text === '') {
        this.closePanel();
      }
      text += chunk;
      stream.append(chunk);
    });

    let isComplete = false;
    try {
      await this.options.streamText(this.createRequest(placement), {
        signal: controller.signal,
        onText: chunk => buffer.addChunk(chunk),
      });
      isComplete = !controller.signal.aborted;
    } catch (error) {
      this.reportError(error);
    }
    buffer.flush();
    if (isComplete) {
      stream.complete();
    } else {
      stream.stop();
    }

    const outcome = await pendingOutcome;
    if (text === '' || outcome === 'interrupted') {
      return null;
    }
    if (placement.target) {
      return { text, kind: outcome === 'replaced' ? 'replaced' : 'keptBoth' };
    }
    return { text, kind: isComplete ? 'added' : 'stopped' };
  }

  private reportError(error: unknown): void {
    if (getErrorCode(error) === 'daily_limit_reached') {
      this.store.setState({ isPanelOpen: true, isLimitReached: true });
    } else {
      this.options.onError(error);
    }
  }
}
