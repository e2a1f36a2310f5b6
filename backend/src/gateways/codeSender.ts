export interface CodeSender {
  /** Resolves once the code has been handed over for delivery to the 10-digit `phone`. */
  sendCode: (phone: string, code: string) => Promise<void>;
}
