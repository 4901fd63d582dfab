export interface Mail {
  to: string;
  subject: string;
  /** Plain text, so that nothing a user typed can become markup. */
  text: string;
}

export interface Mailer {
  /** Rejects if the mail should be tried again. */
  send(mail: Mail): Promise<void>;
}
