import { pollUntil } from '../poll-until';

export interface MailMessage {
  id: string;
  recipient: string;
  subject: string;
  text: string;
}

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

/** Reads the mail catcher over HTTP, from Node or from the browser. */
export class Mailbox {
  private readonly readMessageIds = new Set<string>();

  constructor(readonly url: string) {}

  /** Newest first. Without `recipient`, returns the messages of every account. */
  async listMessages(recipient?: string): Promise<MailMessage[]> {
    const messages: MailMessage[] = await (await fetch(this.url)).json();
    return messages.filter((message) => !recipient || message.recipient === recipient);
  }

  async markAllRead(recipient: string): Promise<void> {
    for (const { id } of await this.listMessages(recipient)) this.readMessageIds.add(id);
  }

  /** Returns the newest unread message whose text matches `pattern`, and marks it read. */
  async waitForMessage(recipient: string, pattern: RegExp): Promise<MailMessage> {
    const message = await pollUntil(`mail to ${recipient} matching ${pattern}`, async () => {
      const messages = await this.listMessages(recipient);
      return messages.find(({ id, text }) => !this.readMessageIds.has(id) && pattern.test(text));
    });
    this.readMessageIds.add(message.id);
    return message;
  }

  async waitForSignInCode(recipient: string): Promise<string> {
    const { text } = await this.waitForMessage(recipient, SIGN_IN_CODE_PATTERN);
    return String(SIGN_IN_CODE_PATTERN.exec(text));
  }
}
