export interface MailSender {
  sendMail(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface SmsSender {
  /** `to` is an E.164 number. */
  sendSms(message: { to: string; text: string }): Promise<void>;
}
