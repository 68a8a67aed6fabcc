export interface PushMessage {
  /** Showing an id again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  /** Null for a summary of several alerts. */
  caseId: string | null;
  silent: boolean;
}

export interface ScheduledMessage extends PushMessage {
  /** By the device's clock. */
  at: number;
}

/** No vendor is involved: the server's alerts are relayed as local notifications. */
export interface PushGateway {
  /** Asks for permission. Null means that it was refused. */
  register(): Promise<string | null>;
  /** Calls back once for each notification that the user taps, also one that launched the app. */
  onMessage(handler: (message: Pick<PushMessage, 'caseId'>) => void): () => void;
  show(message: PushMessage): Promise<void>;
  /** Replaces everything that was scheduled before. */
  schedule(messages: ScheduledMessage[]): Promise<void>;
  /** Removes what is shown and what is scheduled. */
  clear(): Promise<void>;
}
