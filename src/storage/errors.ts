export class DamagedDataError extends Error {
  name = 'DamagedDataError';
}

export class ScriptNotFoundError extends Error {
  name = 'ScriptNotFoundError';

  constructor(scriptId: string) {
    super(`No script has id ${scriptId}`);
  }
}

export class ScriptTooLongError extends Error {
  name = 'ScriptTooLongError';

  constructor(length: number, maxLength: number) {
    super(`Script length ${length} exceeds ${maxLength} code units`);
  }
}

export class InvalidTitleError extends Error {
  name = 'InvalidTitleError';

  constructor(maxLength: number) {
    super(`title must have 1 to ${maxLength} code points`);
  }
}

export class UnsupportedSchemaError extends Error {
  name = 'UnsupportedSchemaError';

  constructor(version: number) {
    super(`Stored schema version ${version} is newer than this app supports`);
  }
}
