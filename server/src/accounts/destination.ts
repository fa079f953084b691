import { domainToASCII } from 'node:url';

import { isSupportedCountry, parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/max';
import { z } from 'zod';

import { Refusal } from '../http/errors';

export type Channel = 'email' | 'sms';

export interface Destination {
  channel: Channel;
  /** The one spelling under which the account is kept, and to which codes go. */
  address: string;
}

/** Direction marks and zero-width characters, which come along when a contact is pasted. */
const INVISIBLE = /\p{Cf}/gu;
const GMAIL = /^(gmail|googlemail)\.com$/;

function emailAddress(typed: string): string | undefined {
  const bare = (/<([^<>]+)>$/.exec(typed)?.[1] ?? typed).replace(/^mailto:/i, '').toLowerCase();
  const at = bare.lastIndexOf('@');
  const [name, domain] = [bare.slice(0, at), domainToASCII(bare.slice(at + 1))];
  if (at < 1 || !z.regexes.html5Email.test(`${name}@${domain}`) || !domain.includes('.')) return undefined;
  // Gmail ignores dots and tags. Elsewhere they may tell two people apart, so they stay.
  return GMAIL.test(domain) ? `${name.replace(/\+.*|\./g, '')}@gmail.com` : `${name}@${domain}`;
}

/** Countries where one mobile number is commonly written in two ways. */
function withMobilePrefix({ number, countryCallingCode, nationalNumber }: PhoneNumber): string {
  if (countryCallingCode === '54' && nationalNumber.length === 10) return `+549${nationalNumber}`;
  if (countryCallingCode === '52' && /^1\d{10}$/.test(nationalNumber)) return `+52${nationalNumber.slice(1)}`;
  if (countryCallingCode === '55' && /^\d\d[6-9]\d{7}$/.test(nationalNumber)) {
    return `+55${nationalNumber.slice(0, 2)}9${nationalNumber.slice(2)}`;
  }
  return number;
}

function phoneNumber(typed: string, country = ''): string | undefined {
  const region = country.toUpperCase();
  const home = isSupportedCountry(region) ? region : undefined;
  // Without a country, a national number is refused: guessing would send the code to a stranger.
  const parsed = parsePhoneNumberFromString(typed.replace(/^00(?=[1-9])/, home ? '00' : '+'), home);
  const canonical = parsed && parsePhoneNumberFromString(withMobilePrefix(parsed));
  return canonical?.isValid() ? canonical.number : undefined;
}

/** One person is one account, however they type their number or address. */
export function readDestination(input: { destination: string; country?: string }): Destination {
  const typed = input.destination.normalize('NFKC').replace(INVISIBLE, '').trim();
  if (typed.includes('@')) {
    const address = emailAddress(typed);
    if (!address) throw new Refusal(422, 'invalid_email', 'That is not an e-mail address.');
    return { channel: 'email', address };
  }
  const address = phoneNumber(typed, input.country);
  if (!address)
    throw new Refusal(422, 'invalid_phone', 'That is not a phone number. Start with + and the country code.');
  return { channel: 'sms', address };
}
