import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { getErrorCode } from '../api/errors';
import type { StreamPlacement, TextRange } from '../editor/protocol';
import type { EditorHandle } from '../editor/types';
import { FountainDocument } from '../fountain';
import type { DocumentChange, ScriptDocument } from '../storage/types';
import { ChunkBuffer } from './ChunkBuffer';
import { getPlacement } from './placement';
import { getCharacterNames, getContext } from './scriptContext';
import type {
  GenerationMode,
  GenerationRequest,
  StreamEnd,
  StreamOptions,
} from './types';

export interface GenerationResult {
  text: string;
  /** `keptBoth`: a rewrite did not replace its original. */
  kind: 'added' | 'stopped' | 'truncated' | 'replaced' | 'keptBoth';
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
    options: StreamOptions,
  ): Promise<StreamEnd>;
  onError(error: unknown): void;
  /** A request has ended, so the allowance may have changed. */
  onSettled(): void;
}

/** What the writer asked for, and where in the script. */
interface GenerationInput {
  mode: GenerationMode;
  prompt: string;
  range: TextRange;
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
  /** Its range is mapped through every change, so that a retry finds the same passage. */
  private lastInput: GenerationInput | null = null;
  private isRetryPending = false;

  constructor(private readonly options: AssistantOptions) {}

  /** Watches the script. The returned function stops watching and generating. */
  connect(): () => void {
    const { document, editor } = this.options;
    const subscriptions = [
      document.subscribe(change => this.handleChange(change)),
      editor.store.subscribe((state, previousState) => {
        // A reloaded page has no undo history.
        if (state.loadCount !== previousState.loadCount) {
          this.isRetryPending = false;
          this.dismissResult();
        }
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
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
    this.isRetryPending = true;
    this.dismissResult();
    this.options.editor.undo();
  }

  generate(): Promise<void> {
    const { mode, prompt } = this.store.getState();
    const range = this.options.editor.getSelection();
    return this.runGeneration({ mode, prompt, range });
  }

  private handleChange({ changes, origin }: DocumentChange): void {
    const input = this.lastInput;
    if (input === null) {
      return;
    }
    const { from, to } = input.range;
    input.range = { from: changes.mapPos(from, -1), to: changes.mapPos(to, 1) };
    if (origin === 'remote') {
      return;
    }
    this.dismissResult();
    if (this.isRetryPending) {
      this.isRetryPending = false;
      // The editor is still delivering this change.
      setTimeout(() => this.runGeneration(input), 0);
    }
  }

  private async runGeneration(input: GenerationInput): Promise<void> {
    if (this.store.getState().isGenerating) {
      return;
    }
    const parsed = this.getParsedScript();
    const placement = getPlacement(parsed, input.range, input.mode);
    if (!placement) {
      this.openPanel();
      return;
    }
    const { offset, target } = placement;
    this.lastInput = {
      ...input,
      range: target ?? { from: offset, to: offset },
    };
    this.store.setState({ isGenerating: true, result: null });
    const request = this.createRequest(input, placement);
    const result = await this.streamIntoEditor(request, placement);
    this.store.setState({ isGenerating: false, result });
    this.options.onSettled();
  }

  private createRequest(
    { mode, prompt }: GenerationInput,
    { offset, target }: StreamPlacement,
  ): GenerationRequest {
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
    request: GenerationRequest,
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

    let end: StreamEnd = 'stopped';
    try {
      end = await this.options.streamText(request, {
        signal: controller.signal,
        onText: chunk => buffer.addChunk(chunk),
      });
    } catch (error) {
      this.reportError(error);
    }
    buffer.flush();
    if (end === 'complete') {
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
    return { text, kind: end === 'complete' ? 'added' : end };
  }

  private reportError(error: unknown): void {
    if (getErrorCode(error) === 'daily_limit_reached') {
      this.store.setState({ isPanelOpen: true, isLimitReached: true });
    } else {
      this.options.onError(error);
    }
  }
}
