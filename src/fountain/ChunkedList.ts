const CHUNK_SIZE = 512;

/** An immutable list. A replacement copies only the chunks that it touches. */
export class ChunkedList<Item> {
  private readonly chunkStarts: number[] = [];

  private constructor(private readonly chunks: readonly (readonly Item[])[]) {
    let start = 0;
    for (const chunk of chunks) {
      this.chunkStarts.push(start);
      start += chunk.length;
    }
  }

  static from<Item>(items: readonly Item[]): ChunkedList<Item> {
    return new ChunkedList(splitIntoChunks(items));
  }

  get(index: number): Item {
    const chunkIndex = this.findChunkIndex(index);
    return this.chunks[chunkIndex][index - this.chunkStarts[chunkIndex]];
  }

  /** Replaces the items from index `from` up to, and not including, `to`. */
  replace(from: number, to: number, items: readonly Item[]): ChunkedList<Item> {
    const { chunks, chunkStarts } = this;
    const first = this.findChunkIndex(from);
    const last = this.findChunkIndex(to);
    const touchedItems = chunks[first]
      .slice(0, from - chunkStarts[first])
      .concat(items, chunks[last].slice(to - chunkStarts[last]));
    return new ChunkedList(
      chunks
        .slice(0, first)
        .concat(splitIntoChunks(touchedItems), chunks.slice(last + 1)),
    );
  }

  private findChunkIndex(index: number): number {
    let low = 0;
    let high = this.chunkStarts.length - 1;
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.chunkStarts[middle] <= index) {
        low = middle;
      } else {
        high = middle - 1;
      }
    }
    return low;
  }
}

/** Splits evenly, so that repeated insertions leave no tiny chunks. */
function splitIntoChunks<Item>(items: readonly Item[]): Item[][] {
  const size = Math.ceil(items.length / Math.ceil(items.length / CHUNK_SIZE));
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += size) {
    chunks.push(items.slice(start, start + size));
  }
  return chunks;
}
