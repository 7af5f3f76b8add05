export interface SmsSender {
  /** `phone` is E.164. Rejects with an error that contains neither `phone` nor `code`. */
  sendCode(phone: string, code: string): Promise<void>;
}
