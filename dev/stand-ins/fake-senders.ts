import { FakeCodeSender } from './fake-code-sender';
import { FakeMessageSender } from './fake-message-sender';
import { FakePushSender } from './fake-push-sender';
import type { OnSent } from './sent';

export interface FakeSenders {
  codeSender: FakeCodeSender;
  pushSender: FakePushSender;
  messageSender: FakeMessageSender;
}

export function fakeSenders(onSent?: OnSent): FakeSenders {
  return {
    codeSender: new FakeCodeSender(onSent),
    pushSender: new FakePushSender(onSent),
    messageSender: new FakeMessageSender(onSent),
  };
}
