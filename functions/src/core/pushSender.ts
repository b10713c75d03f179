export interface PushMessage {
  /** A fixed sentence, without any member's name or text. */
  body: string;
  /** The deep link that a tap opens. */
  url: string;
}

/** Delivers push notifications through a vendor of the operator's choice, and keeps the device tokens. */
export interface PushSender {
  registerToken(userId: string, token: string): Promise<void>;
  /** Called when the account is deleted. */
  deleteTokens(userId: string): Promise<void>;
  sendToUser(userId: string, message: PushMessage): Promise<void>;
}
