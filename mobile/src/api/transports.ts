import type { ClientOptions } from '@open-house/contract/core/client';
import { Platform } from 'react-native';

export type Transport = NonNullable<ClientOptions['transport']>;

/** A phone refuses the session cookie, which would be a copy of its token outside the keychain. */
export const fetchTransport: Transport = (url, request) =>
  fetch(url, { ...request, credentials: Platform.OS === 'web' ? 'same-origin' : 'omit' });

/** Takes the share that has been sent, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** `fetch` cannot report how much of a body has gone, so uploads use XMLHttpRequest. */
export function uploadTransport(onProgress?: OnProgress): Transport {
  return (url, { method = 'POST', headers = {}, body, signal }) =>
    new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open(method, url);
      for (const [name, value] of Object.entries(headers))
        request.setRequestHeader(name, String(value));
      request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
      request.onload = () =>
        resolve(new Response(request.responseText || null, { status: request.status }));
      request.onerror = request.onabort = () => reject(new Error('The upload did not finish.'));
      signal?.addEventListener('abort', () => request.abort());
      request.send(body as FormData);
    });
}
