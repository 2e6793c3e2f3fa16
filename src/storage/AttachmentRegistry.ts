import { z } from 'zod';
import type { ErrorHandler } from './Emitter';
import { getRebuiltAttachmentPrefix } from './records/keys';
import type { RecordStore } from './records/RecordStore';
import type { ScriptAttachment, Unsubscribe } from './types';

export class AttachmentRegistry {
  private readonly attachments = new Map<string, ScriptAttachment>();

  constructor(
    private readonly records: RecordStore,
    private readonly onError: ErrorHandler,
  ) {}

  register(attachment: ScriptAttachment): Unsubscribe {
    this.attachments.set(attachment.name, attachment);
    this.restoreRebuiltValues(attachment).catch(this.onError);
    return () => {
      if (this.attachments.get(attachment.name) === attachment) {
        this.attachments.delete(attachment.name);
      }
    };
  }

  /** An attachment that fails is left out, so that the text is still copied. */
  async captureValues(scriptId: string): Promise<Record<string, unknown>> {
    const values: Record<string, unknown> = {};
    for (const attachment of this.attachments.values()) {
      try {
        values[attachment.name] = await attachment.capture?.(scriptId);
      } catch (error) {
        this.onError(error);
      }
    }
    return values;
  }

  /** A value whose attachment is not registered yet is kept until it is. */
  async restoreValues(
    scriptId: string,
    values: Record<string, unknown>,
  ): Promise<void> {
    for (const [name, value] of Object.entries(values)) {
      const attachment = this.attachments.get(name);
      if (!attachment) {
        this.records.set(getRebuiltAttachmentPrefix(name) + scriptId, value);
      } else if (value !== undefined) {
        await attachment.restore?.(scriptId, value);
      }
    }
  }

  async purgeValues(scriptId: string): Promise<void> {
    for (const attachment of this.attachments.values()) {
      await attachment.purge?.(scriptId);
    }
  }

  private async restoreRebuiltValues(
    attachment: ScriptAttachment,
  ): Promise<void> {
    const prefix = getRebuiltAttachmentPrefix(attachment.name);
    for (const key of this.records.listKeys(prefix)) {
      const [value] = await this.records.getIntact([key], z.unknown());
      if (value !== undefined) {
        await attachment.restore?.(key.slice(prefix.length), value);
        this.records.remove(key);
      }
    }
  }
}
