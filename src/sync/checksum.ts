import type { Text } from '@codemirror/state';
import { buf as computeCrc32 } from 'crc-32';

/* eslint-disable no-bitwise -- CRC arithmetic is defined on bits. */

/** Polynomials over GF(2) are bit-reflected: bit 31 is the constant term. */
const CRC_POLYNOMIAL = 0xedb88320 | 0;
const X_TO_THE_0 = 0x80000000 | 0;
const X_TO_THE_8 = 0x00800000;

interface Digest {
  crc: number;
  /** x^(8 × byte length): moves a preceding CRC past these bytes. */
  shift: number;
}

function multiplyPolynomials(left: number, right: number): number {
  let product = 0;
  let term = right;
  for (let bits = left; bits !== 0; bits <<= 1) {
    if (bits < 0) {
      product ^= term;
    }
    term = term & 1 ? (term >>> 1) ^ CRC_POLYNOMIAL : term >>> 1;
  }
  return product;
}

function digestString(value: string): Digest {
  const bytes = new TextEncoder().encode(value);
  let shift = X_TO_THE_0;
  let square = X_TO_THE_8;
  for (let exponent = bytes.length; exponent > 0; exponent >>>= 1) {
    if (exponent & 1) {
      shift = multiplyPolynomials(shift, square);
    }
    square = multiplyPolynomials(square, square);
  }
  return { crc: computeCrc32(bytes), shift };
}

function concatenateDigests(first: Digest, second: Digest): Digest {
  return {
    crc: multiplyPolynomials(second.shift, first.crc) ^ second.crc,
    shift: multiplyPolynomials(first.shift, second.shift),
  };
}

/**
 * Computes the unsigned CRC-32 of a text in UTF-8. An edit shares most tree
 * nodes with the previous text, so only the changed nodes are read again.
 */
export class ChecksumCache {
  private readonly digests = new WeakMap<Text, Digest>();
  private readonly newlineDigest = digestString('\n');

  getChecksum(text: Text): number {
    return this.getDigest(text).crc >>> 0;
  }

  private getDigest(node: Text): Digest {
    const digest = this.digests.get(node) ?? this.computeDigest(node);
    this.digests.set(node, digest);
    return digest;
  }

  private computeDigest(node: Text): Digest {
    if (node.children === null) {
      return digestString(node.toString());
    }
    return node.children
      .map(child => this.getDigest(child))
      .reduce((first, second) =>
        concatenateDigests(
          concatenateDigests(first, this.newlineDigest),
          second,
        ),
      );
  }
}
