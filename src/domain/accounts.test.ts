import openApi from '../../server/openapi.json';
import {
  extractSignInCode,
  getInitials,
  isEmailAddress,
  MIN_PASSWORD_LENGTH,
  parseSignInLink,
} from './accounts';

const CODE = 'ABCD-EFGH-JKLM-NPQR';

it('reads only the code of a deep link', () => {
  const url = `trunnion://sign-in?code=${CODE}&server=https://other.example.com`;

  expect(parseSignInLink(url)).toBe(CODE);
});

it.each(['trunnion://sign-in', `trunnion://other?code=${CODE}`, ''])(
  'finds no code in "%s"',
  url => {
    expect(parseSignInLink(url)).toBeNull();
  },
);

it.each([
  ` ${CODE}\n`,
  `https://cm.example.com/auth/magic/open?language=en#${CODE}`,
])('extracts the code from pasted text %j', text => {
  expect(extractSignInCode(text)).toBe(CODE);
});

it.each([
  [' Night.Shift+cm@mill.example.com ', true],
  ['shift@mill', false],
  ['ana ruiz@example.com', false],
  ['shift@example.com, day@example.com', false],
])('classifies "%s" as an e-mail address: %s', (text, expected) => {
  expect(isEmailAddress(text)).toBe(expected);
});

it.each([
  ['Night Shift Lead', 'NL'],
  ['planning', 'P'],
])('abbreviates %s as %s', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

it('requires the same password length as the server', () => {
  const {newPassword} = openApi.components.schemas.PasswordChange.properties;

  expect(MIN_PASSWORD_LENGTH).toBe(newPassword.minLength);
});
