import { isIos, nativeError, nativeHalf } from '../../test/native-halves';
import { randomUUID } from 'node:crypto';
import { HOUR } from '@open-house/contract/core/time';
import { Platform } from 'react-native';
import { calendarFile } from '../../../server/src/calendar/calendar-file';
import { shareSheet, textAt, viewer } from '../../test/file-halves';

let iPhone;
beforeEach(() => {
  iPhone = { version: '18.2', allows: true, taps: 'saved', hasAccess: false, events: [] };
});
jest.spyOn(Platform, 'Version', 'get').mockImplementation(() => iPhone.version);

function checkAccess() {
  if (!iPhone.hasAccess) throw nativeError('ERR_MISSION_PERMISSIONS');
}
const withAccess = (work) =>
  jest.fn(async (...args) => {
    checkAccess();
    return work(...args);
  });
const save = (event) => iPhone.events.push({ ...event, id: randomUUID() });

const eventKit = nativeHalf('ExpoCalendar', {
  requestCalendarPermissionsAsync: jest.fn(async () => {
    iPhone.hasAccess = iPhone.allows;
    return { granted: iPhone.hasAccess };
  }),
  async createEventInCalendarAsync(event) {
    if (parseInt(iPhone.version) < 17) checkAccess();
    if (iPhone.taps === 'saved') save(event);
    return { action: iPhone.taps };
  },
  getDefaultCalendarAsync: withAccess(() => ({ id: 'home' })),
  getEventsAsync: withAccess((from, to) =>
    iPhone.events.filter(({ startDate }) => from <= startDate && startDate <= to),
  ),
  saveEventAsync: withAccess(save),
  deleteEventAsync: withAccess(({ id }) => {
    iPhone.events = iPhone.events.filter((event) => event.id !== id);
  }),
});

const { calendar } = jest.requireActual('./calendar');

const fileOf = (entries) => calendarFile({ now: '2037-03-01T12:00:00.000Z' }, 'Dates', entries);

const OPEN_HOUSE = {
  id: 'open-house',
  title: 'Open house at 12 Côte Street; rear',
  start: '2037-03-07T18:00:00.000Z',
  end: '2037-03-07T20:00:00.000Z',
  location: '12 Côte Street, Cambridge, MA 02139',
  description: 'Hosted by Avery Agent',
  url: `https://homes.example/events/${randomUUID()}`,
  remindBefore: HOUR,
};

const closing = (days, url = 'https://homes.example/closings/elm') =>
  fileOf(Object.entries(days).map(([title, day]) => ({ id: title, title, day, url })));
const DATES = { Inspection: '2037-03-08', Appraisal: '2037-03-20', Closing: '2037-04-15' };

function describeIos() {
  test("one event opens in Calendar's editor, whole, with no question asked", async () => {
    expect(await calendar.add(fileOf([OPEN_HOUSE]))).toBe('added');
    const { title, location, url, start, end, description } = OPEN_HOUSE;
    expect(iPhone.events).toMatchObject([
      { title, location, url, startDate: start, endDate: end, notes: description, allDay: false },
    ]);
    expect(iPhone.events[0].alarms).toEqual([{ relativeOffset: -60 }]);
    expect(eventKit.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  });

  test.each([
    ['cancelled', { taps: 'canceled' }],
    ['added', { version: '16.7' }],
    ['denied', { version: '16.7', allows: false }],
  ])('an event is %s with %j', async (outcome, state) => {
    Object.assign(iPhone, state);
    expect(await calendar.add(fileOf([OPEN_HOUSE]))).toBe(outcome);
  });

  test("each of a closing's dates fills its one day in the phone's zone", async () => {
    expect(await calendar.add(closing(DATES))).toBe('added');
    expect(iPhone.events).toMatchObject(
      Object.entries(DATES).map(([title, day]) => {
        const midnight = new Date(`${day}T00:00`).toISOString();
        return { title, calendarId: 'home', allDay: true, startDate: midnight, endDate: midnight };
      }),
    );
  });

  test('adding them again moves and drops dates, and touches nothing else', async () => {
    save({ title: 'Dentist', startDate: '2037-03-09T15:00:00.000Z' });
    await calendar.add(closing(DATES, 'https://homes.example/closings/oak'));
    await calendar.add(closing(DATES));
    const untouched = iPhone.events.slice(0, -2);
    await calendar.add(closing({ Inspection: DATES.Inspection, Closing: '2037-05-01' }));
    expect(iPhone.events).toMatchObject([
      ...untouched,
      { title: 'Closing', startDate: expect.stringContaining('2037-05-01') },
    ]);
  });

  test('a refusal adds nothing, and a failed move loses nothing', async () => {
    iPhone.allows = false;
    expect(await calendar.add(closing(DATES))).toBe('denied');
    expect(iPhone.events).toEqual([]);

    iPhone.allows = true;
    await calendar.add(closing(DATES));
    eventKit.saveEventAsync.mockRejectedValueOnce(nativeError('ERR_UNEXPECTED'));
    expect(await calendar.add(closing({ ...DATES, Closing: '2037-05-01' }))).toBe('unavailable');
    expect(iPhone.events).toHaveLength(3);
  });
}

function describeAndroid() {
  test('the file goes to the app that views calendars', async () => {
    expect(await calendar.add(closing(DATES))).toBe('offered');
    const [uri, , mediaType] = viewer.mock.lastCall;
    expect(mediaType).toBe('text/calendar');
    expect(textAt(uri).match(/BEGIN:VEVENT/g)).toHaveLength(3);
  });

  test('with no calendar app it is shared, if it can be', async () => {
    viewer.mockRejectedValue(nativeError('UNABLE_TO_OPEN_FILE_TYPE'));
    expect(await calendar.add(fileOf([OPEN_HOUSE]))).toBe('offered');
    shareSheet.mockRejectedValueOnce(nativeError('ERR_SHARING_FAILED'));
    expect(await calendar.add(fileOf([OPEN_HOUSE]))).toBe('unavailable');
  });
}

describe(Platform.OS, isIos ? describeIos : describeAndroid);
