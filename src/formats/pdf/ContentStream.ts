const INITIAL_CAPACITY = 8192;

/** Collects a page's operators as bytes, which spares joining many short strings. */
export class ContentStream {
  private bytes = new Uint8Array(INITIAL_CAPACITY);
  private length = 0;

  /** `operators` is a byte string. */
  write(operators: string): void {
    this.reserve(operators.length);
    const { bytes, length } = this;
    for (let index = 0; index < operators.length; index++) {
      bytes[length + index] = operators.charCodeAt(index);
    }
    this.length += operators.length;
  }

  /** Writes a character code inside a literal string, big-endian. */
  writeCode(code: number): void {
    this.reserve(2);
    this.bytes[this.length++] = Math.floor(code / 256);
    this.bytes[this.length++] = code % 256;
  }

  getBytes(): Uint8Array {
    return this.bytes.subarray(0, this.length);
  }

  private reserve(byteCount: number): void {
    if (this.length + byteCount > this.bytes.length) {
      const bytes = new Uint8Array(2 * (this.length + byteCount));
      bytes.set(this.bytes);
      this.bytes = bytes;
    }
  }
}
