/** The time prefix makes ids ascend, so SQLite appends to the primary key index. */
export function createId(now: Date): string {
  return `${now.getTime().toString(36)}${Math.random().toString(36).slice(2)}`;
}
