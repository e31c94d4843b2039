import cookie from '@fastify/cookie';
import { NOT_FOUND, refuse } from '@open-house/contract/core/errors';
import { text } from '@open-house/contract/core/fields';
import Fastify from 'fastify';
import { h } from 'preact';
import { expect, test } from 'vitest';
import { object } from 'yup';
import { validate } from '../http/read-request';
import { systemClock } from '../services';
import { definePages } from './define-pages';
import { Form, TextField } from './form';
import { Layout } from './layout';

const app = Fastify().register(cookie);
definePages({
  path: '/notes/:name',
  async show({ params }) {
    if (params.name === 'missing') refuse(NOT_FOUND);
    const field = h(TextField, { name: 'note', label: 'Note', kind: 'paragraph' });
    return h(Layout, { title: params.name }, h(Form, { submitLabel: 'Send' }, field));
  },
  async submit(_, form) {
    validate(object({ note: text(5) }), form);
    return '/thanks';
  },
})(app, { clock: systemClock });

const post = (note, headers = {}) =>
  app.inject({
    method: 'POST',
    url: '/notes/mine',
    headers: { 'content-type': 'application/x-www-form-urlencoded', ...headers },
    payload: String(new URLSearchParams({ note })),
  });

test('an accepted form leads on, and its new lines count as one character each', async () => {
  expect(await post('a\r\nb\r\nc')).toMatchObject({
    statusCode: 303,
    headers: { location: '/thanks' },
  });
});

test('a refused form comes back with its error and with what was typed, as text', async () => {
  const { statusCode, body } = await post('</textarea><b>too long');
  expect(statusCode).toBe(400);
  expect(body).toContain('&lt;/textarea>&lt;b>too long</textarea>');
  expect(body).toContain('Use at most 5 characters.');
});

test("another site's form, a huge one and one that is no form are each refused with a page", async () => {
  const replies = await Promise.all([
    post('hi', { 'sec-fetch-site': 'cross-site' }),
    post('x'.repeat(200_000)),
    post('hi', { 'content-type': 'application/json' }),
    app.inject('/notes/missing'),
  ]);
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([403, 413, 415, 404]);
  for (const { body } of replies) expect(body).toMatch(/^<!doctype html>/);
  expect(replies[1].body).toContain('Back button to return to what you entered');
});

test('a page is compressed for a browser that accepts it', async () => {
  const reply = await app.inject({ url: '/notes/mine', headers: { 'accept-encoding': 'gzip' } });
  expect(reply.headers['content-encoding']).toBe('gzip');
});
