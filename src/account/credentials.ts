import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 256;

// Catches typing mistakes in any script. The server applies the full rules.
const emailSchema = z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@.]+$/ });

export function isEmailAddress(text: string): boolean {
  return emailSchema.safeParse(text.trim()).success;
}
