const randomPart = (): string => Math.random().toString(36).slice(2, 10);

/** Unique on one device, which is as far as an id travels. Not a secret. */
export const newId = (): string => randomPart() + randomPart();
