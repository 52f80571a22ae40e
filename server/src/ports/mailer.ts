export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects if the mail server does not accept the mail within the adapter's timeout. */
  send(mail: Mail): Promise<void>;
}
