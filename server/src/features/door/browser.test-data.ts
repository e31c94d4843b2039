/** A phone's browser at the door: it keeps cookies and follows redirects, and runs no script. */
export function browserOf(server, { keepsCookies = true } = {}) {
  const cookies = {};

  async function send(url, options = {}) {
    const reply = await server.app.inject({ url, cookies, ...options });
    if (keepsCookies) for (const { name, value } of reply.cookies) cookies[name] = value;
    if (reply.statusCode === 303) return send(reply.headers.location);
    const { statusCode: status, body: html } = reply;
    const ticket = /name="ticket" value="([^"]+)"/.exec(html)?.[1] ?? '';
    const submit = (fields) =>
      send(url, {
        method: 'POST',
        headers: { 'content-type': 'application/x-www-form-urlencoded' },
        payload: String(new URLSearchParams({ ticket, ...fields })),
      });
    return { url, status, html, ticket, submit, guestToken: /\/guest\/([\w-]+)/.exec(url)?.[1] };
  }

  return {
    open: (url) => send(url),
    checkIn: async (event, fields = ANONYMOUSLY) => (await send(event.checkInUrl)).submit(fields),
    async visitsOfferedTo({ token }) {
      const headers = { authorization: `Bearer ${token}` };
      return JSON.parse((await send('/api/guest-visits', { headers })).html).visits;
    },
    post: async (path, payload) =>
      JSON.parse((await send(`/api${path}`, { method: 'POST', payload })).html),
  };
}

export const ANONYMOUSLY = { anonymous: 'true', represented: 'false' };
export const BY_NAME = { anonymous: 'false', guestName: 'Gus Guest', represented: 'false' };

/** To compare two loads of a guest's page, whose message form has a new id each time. */
export const withoutMessageId = ({ html }) => html.replace(/name="id" value="[\w-]+"/, '');
