export interface NetworkStatus {
  isOnline(): Promise<boolean>;
  /** Returns the function that unsubscribes. */
  subscribeToChanges(onChange: (isOnline: boolean) => void): () => void;
}
