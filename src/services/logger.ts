export interface Logger {
  /** `operation` is a fixed identifier. Neither parameter may carry a name or label of the user's. */
  logError(operation: string, cause: unknown): void;
}
