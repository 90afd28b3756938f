import type {Schemas} from './records';

export type ManagedUser = Schemas['ManagedUser'];
export type AccountStatus = 'active' | 'invited' | 'deactivated';

export const MIN_PASSWORD_LENGTH = 10;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;
const SIGN_IN_LINK_PATTERN = /\btrunnion:\/\/sign-in\/?\?code=([A-Z\d-]+)/i;
const MAIL_LINK_PATTERN = /\/auth\/magic\/open\S*#([A-Z\d-]+)/i;

export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(text.trim());
}

export function isSameEmail(first: string, second: string): boolean {
  return first.trim().toLowerCase() === second.trim().toLowerCase();
}

export function isPasswordLongEnough(password: string): boolean {
  return [...password].length >= MIN_PASSWORD_LENGTH;
}

/** Returns the code in a deep link. Nothing else is read: a link must not choose the server. */
export function parseSignInLink(url: string): string | null {
  return SIGN_IN_LINK_PATTERN.exec(url)?.[1] ?? null;
}

/** Returns the code in pasted `text`, which is the code itself or the link of the mail. */
export function extractSignInCode(text: string): string {
  return MAIL_LINK_PATTERN.exec(text)?.[1] ?? text.trim();
}

export function getAccountStatus(user: ManagedUser): AccountStatus {
  if (!user.isActive) {
    return 'deactivated';
  }
  return user.isPending ? 'invited' : 'active';
}

export function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/);
  return [words[0], ...words.slice(1).slice(-1)]
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}
