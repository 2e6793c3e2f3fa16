export const beats = {} as const;
