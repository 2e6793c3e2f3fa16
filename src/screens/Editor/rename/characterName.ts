import { z } from 'zod';
import { countGraphemes } from '../../../text/graphemes';

export const MAX_NAME_LENGTH = 60;

export type NameError = 'empty' | 'reservedCharacter' | 'tooLong';

/** Each issue's message is a `NameError`. */
export const characterNameSchema = z
  .string()
  .transform(name => name.trim().replace(/\s+/g, ' '))
  .refine(name => name !== '', 'empty')
  .refine(name => !/[()[\]@^]/.test(name), 'reservedCharacter')
  .refine(name => countGraphemes(name) <= MAX_NAME_LENGTH, 'tooLong');
