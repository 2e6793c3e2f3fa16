const FLUSH_INTERVAL_MS = 50;

/** Passes the first chunk on at once, and joins later ones so that a fast model cannot flood the editor. */
export class ChunkBuffer {
  private pendingText = '';
  private timer: ReturnType<typeof setTimeout> | null = null;

  constructor(private readonly onText: (text: string) => void) {}

  addChunk(chunk: string): void {
    this.pendingText += chunk;
    if (this.timer === null) {
      this.flush();
    }
  }

  flush(): void {
    clearTimeout(this.timer ?? undefined);
    this.timer = null;
    if (this.pendingText !== '') {
      this.onText(this.pendingText);
      this.pendingText = '';
      this.timer = setTimeout(() => this.flush(), FLUSH_INTERVAL_MS);
    }
  }
}
