/** A set of strings that lists a prefix without visiting the other keys. */
export class SortedKeySet {
  private readonly keys: string[];

  constructor(keys: Iterable<string>) {
    this.keys = [...new Set(keys)].sort();
  }

  has(key: string): boolean {
    return this.keys[this.findLowerBound(key)] === key;
  }

  add(key: string): void {
    if (!this.has(key)) {
      this.keys.splice(this.findLowerBound(key), 0, key);
    }
  }

  delete(key: string): void {
    if (this.has(key)) {
      this.keys.splice(this.findLowerBound(key), 1);
    }
  }

  listKeys(prefix: string): string[] {
    const start = this.findLowerBound(prefix);
    let end = start;
    while (this.keys[end]?.startsWith(prefix)) {
      end += 1;
    }
    return this.keys.slice(start, end);
  }

  private findLowerBound(key: string): number {
    let low = 0;
    let high = this.keys.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.keys[middle] < key) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}
