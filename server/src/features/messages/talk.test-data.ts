import { randomUUID } from 'node:crypto';
import { messagesApi } from '@open-house/contract/messages/endpoints';
import { renderPdf } from '../../pdf/pdf';
import { plainPicture } from '../photos/pictures.test-data';

export const say = (person, { threadId }, text, more = {}) =>
  person.call(messagesApi.send, { id: randomUUID(), threadId, text, ...more });

export const sayAboutVisit = (person, visit, text) =>
  person.call(messagesApi.sendAboutVisit, { id: randomUUID(), visitId: visit.id, text });

/** Oldest first. */
export async function heardBy(person, { threadId }) {
  const { items } = await person.call(messagesApi.list, { threadId });
  return items.map(({ text }) => text).reverse();
}

export const threadsOf = async (person) => (await person.call(messagesApi.inbox)).items;

export const sendFile = (person, { threadId }, kind, file) =>
  person.call(messagesApi.sendFile, { id: randomUUID(), threadId, kind, file });

/** Gives the path parameters of the two downloads. */
export async function sendPhotoAndPdf(person, thread) {
  const photo = await sendFile(
    person,
    thread,
    'photo',
    new File([await plainPicture().png().toBuffer()], 'a.png'),
  );
  const quote = await renderPdf({ title: 'Quote' }, (page) => page.write('A new roof'));
  const pdf = await sendFile(person, thread, 'pdf', new File([quote], 'Roof quote.pdf'));
  return { photoMessageId: photo.id, size: 'small', pdfMessageId: pdf.id };
}
