/** A check passes when `actual` deeply equals `expected`. */
export type Check = { name: string; actual: unknown; expected: unknown };
