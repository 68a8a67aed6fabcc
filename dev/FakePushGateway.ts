import { SECOND } from '../domain/dates';
import type { PushGateway, PushMessage, ScheduledMessage } from '../src/device/push';
import { createSignal } from '../src/signal';

/** Shows notifications as a banner on the page. A test can script one with `show` or `tap`. */
export class FakePushGateway implements PushGateway {
  readonly banner = createSignal<PushMessage | null>(null);
  private readonly handlers = new Set<(message: PushMessage) => void>();
  private scheduled: ScheduledMessage[] = [];

  constructor(private readonly isAllowed: () => boolean) {
    setInterval(() => this.showWhatIsDue(), SECOND);
  }

  async register() {
    return this.isAllowed() ? 'stand-in-token' : null;
  }

  onMessage(handler: (message: PushMessage) => void) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  async show(message: PushMessage) {
    if (this.isAllowed()) this.banner.set(message);
  }

  async schedule(messages: ScheduledMessage[]) {
    this.scheduled = messages;
  }

  async clear() {
    this.scheduled = [];
    this.banner.set(null);
  }

  tap(message: PushMessage) {
    this.banner.set(null);
    for (const handler of this.handlers) handler(message);
  }

  private showWhatIsDue() {
    const due = this.scheduled.filter(message => message.at <= Date.now());
    this.scheduled = this.scheduled.filter(message => !due.includes(message));
    for (const message of due) void this.show(message);
  }
}
