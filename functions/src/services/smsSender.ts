export interface SmsMessage {
  /** E.164. */
  phone: string;
  text: string;
}

export interface SmsSender {
  /** Rejects when the gateway did not accept the message. */
  send(message: SmsMessage): Promise<void>;
}
