import Fastify from 'fastify';
import { expect, test } from 'vitest';
import { SENT_PATH, sentPage } from './sent-page';
import { fakeSenders } from './stand-ins/fake-senders';

test('the page shows what each fake was given, newest first, with links that open', async () => {
  const [app, page] = [Fastify(), sentPage()];
  page.mount(app);
  const { codeSender, pushSender, messageSender } = fakeSenders(page.add);
  await codeSender.send({ channel: 'sms', to: '+16175550123', text: '123456 is your code' });
  await pushSender.send([{ deviceToken: 'phone', notification: { title: 'An offer', body: '' } }]);
  const email = { to: 'bea@example.test', text: 'See http://localhost/x', html: '<h1>Hi</h1>' };
  await messageSender.send({ channel: 'email', ...email });

  const { body } = await app.inject(SENT_PATH);
  expect(body).toMatch(/href="http:\/\/localhost\/x".*<iframe.*An offer.*123456/s);
  expect(body).not.toContain(email.html);
});
