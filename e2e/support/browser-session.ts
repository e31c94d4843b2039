import { accountsApi } from '@open-house/contract/accounts/endpoints';

/** A browser's cookie and storage as signing in leaves them. */
export async function signedInState(serverUrl, { token, call }) {
  const cookie = {
    name: 'session',
    value: token,
    domain: new URL(serverUrl).hostname,
    path: '/',
    expires: -1,
    httpOnly: true,
    secure: false,
    sameSite: 'Lax',
  };
  const localStorage = [
    { name: 'session:user', value: JSON.stringify(await call(accountsApi.me)) },
  ];
  return { cookies: [cookie], origins: [{ origin: serverUrl, localStorage }] };
}

/** Spares the page that Playwright's `storageState` opens only to fill the storage. */
export async function visitSignedIn(page, serverUrl, person, path) {
  const { cookies, origins } = await signedInState(serverUrl, person);
  await page.context().addCookies(cookies);
  const filling = await page.addInitScript(
    (items) => items.forEach(({ name, value }) => localStorage.setItem(name, value)),
    origins[0].localStorage,
  );
  await page.goto(path);
  // A reload must find the storage as the app left it.
  await filling.dispose();
}

/** Runs in the page. Notes each link to another app or site, in place of following it. */
export function catchOutgoingLinks() {
  window.outgoingLinks = [];
  document.addEventListener('click', (event) => {
    const href = event.target.closest?.('a')?.href;
    if (!href || href.startsWith(location.origin) || href.startsWith('blob:')) return;
    event.preventDefault();
    window.outgoingLinks.push(href);
  });
}

/** Runs in the page. A toast stays while a mouse rests on it, as a test's does after a click. */
export function keepMouseOffToasts() {
  const isToast = (element) => element?.closest?.('[data-sonner-toaster]');
  for (const type of ['mouseover', 'mouseout', 'mousemove'])
    addEventListener(
      type,
      (event) => [event.target, event.relatedTarget].some(isToast) && event.stopPropagation(),
      { capture: true },
    );
}
