import { checkInEndpoints } from '@reencuentro/contracts/check-ins';
import { eventEndpoints } from '@reencuentro/contracts/events';

import { implementEndpoints, type ServerModule } from '#http/routes';

import { createCalendarFile } from './calendar';
import { checkInByCode, checkInMember, undoCheckIn } from './check-ins';
import { exportGuests } from './guest-export';
import { countGuests, listGuests } from './guests';
import { sendEventReminderJob } from './notifications';
import { getEvent, listEvents } from './queries';
import { listAttendees, saveRsvp } from './rsvps';
import { cancelEvent, createEvent, deleteEvent, updateEvent } from './service';

const eventRoutes = implementEndpoints(eventEndpoints, {
  listEvents: (context, { query }) => listEvents(context, query),
  createEvent: (context, { body }) => createEvent(context, body),
  getEvent: (context, { params }) => getEvent(context, params.id),
  updateEvent: (context, { params, body }) => updateEvent(context, params.id, body),
  cancelEvent: (context, { params }) => cancelEvent(context, params.id),
  deleteEvent: (context, { params }) => deleteEvent(context, params.id),
  saveRsvp: (context, { params, body }) => saveRsvp(context, params.id, body.answer),
  listAttendees: (context, { params, query }) => listAttendees(context, params.id, query.cursor),
  getEventCalendar: (context, { params }) => createCalendarFile(context, params.id),
});

const checkInRoutes = implementEndpoints(checkInEndpoints, {
  listGuests: (context, { params, query }) => listGuests(context, params.id, query),
  countGuests: (context, { params }) => countGuests(context, params.id),
  exportGuests: (context, { params }, reply) => exportGuests(context, reply, params.id),
  checkInByCode: (context, { params, body }) => checkInByCode(context, params.id, body.code),
  checkInMember: (context, { params, body }) =>
    checkInMember(context, params.id, params.userId, body),
  undoCheckIn: (context, { params }) => undoCheckIn(context, params.id, params.userId),
});

export const eventsModule: ServerModule = {
  routes: [...eventRoutes, ...checkInRoutes],
  jobs: [sendEventReminderJob],
};
