export const FEEDBACK_TYPES = ['idea', 'problem'] as const;
export const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;
const MAX_EMAIL_LENGTH = 254;

/** One plain address, so that it cannot add a recipient or a header to a mail. The domain may have accents. */
const EMAIL_PATTERN = /^[\w%'+-]+(\.[\w%'+-]+)*@([\p{L}\d-]+\.)+\p{L}[\p{L}\d-]+$/u;

export interface FeedbackInput {
  type: (typeof FEEDBACK_TYPES)[number];
  message: string;
  email: string | null;
}

/** In code points, after trimming. */
export function getMessageLength(message: string): number {
  return [...message.trim()].length;
}

export function getMessageError(message: string): 'tooShort' | 'tooLong' | null {
  const length = getMessageLength(message);
  if (length < MIN_MESSAGE_LENGTH) return 'tooShort';
  return length > MAX_MESSAGE_LENGTH ? 'tooLong' : null;
}

/** The address is optional, so blank text is valid. */
export function isEmailValid(email: string): boolean {
  const address = email.trim();
  return address === '' || (address.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(address));
}

/** Trims both texts. A blank `email` becomes `null`. */
export function normalizeFeedback({ type, message, email }: FeedbackInput): FeedbackInput {
  return { type, message: message.trim(), email: email?.trim() || null };
}
