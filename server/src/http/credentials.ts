import { ACCOUNT_HEADER, type Credentials } from '@open-house/contract/core/client';
import { API_PREFIX } from '@open-house/contract/core/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SESSION_LIFETIME } from '../access/sessions';

export const SESSION_COOKIE = 'session';

export function readCredentials({
  headers,
  cookies,
  method,
  routeOptions,
}: FastifyRequest): Credentials {
  const accountId = headers[ACCOUNT_HEADER]?.toString();
  const bearer = /^Bearer (.+)$/i.exec(headers.authorization ?? '')?.[1];
  const opensPage = method === 'GET' && !routeOptions.url?.startsWith(API_PREFIX);
  // Another site, or a guest at a kiosk's address bar, can send the cookie but not a header of ours.
  const trustsCookie = opensPage || accountId !== undefined;
  return { accountId, token: bearer ?? (trustsCookie ? cookies[SESSION_COOKIE] : undefined) };
}

interface CookieJar {
  response: FastifyReply;
  publicUrl: string;
}

export function setPrivateCookie(
  { response, publicUrl }: CookieJar,
  name: string,
  value: string,
  lifetime: number,
): void {
  response.setCookie(name, value, {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: publicUrl.startsWith('https:'),
    maxAge: lifetime / 1000,
  });
}

export function setSessionCookie(jar: CookieJar, token: string): void {
  setPrivateCookie(jar, SESSION_COOKIE, token, SESSION_LIFETIME);
}

export function clearSessionCookie(jar: CookieJar): void {
  setPrivateCookie(jar, SESSION_COOKIE, '', 0);
}
