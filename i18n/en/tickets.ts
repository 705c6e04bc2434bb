import type { tickets as arabic } from '@/i18n/ar/tickets';
import type { EnglishStrings } from '@/i18n/types';

export const tickets: EnglishStrings<typeof arabic> = {
  title: 'Support tickets',
  ticketTitle: 'Support ticket',
  open: 'New ticket',
  emptyTitle: 'How can we help?',
  emptyBody: 'Open a ticket, and our support team will reply here.',
  statuses: { open: 'With support', answered: 'Answered', closed: 'Closed' },
  statusNotes: {
    open: 'We have your message, and will notify you when we reply.',
    answered: 'If that solved it, close the ticket. If not, write back.',
    closed: 'This ticket is closed. A reply reopens it.',
  },
  openedOn: 'Opened on {{date}}',
  support: 'Mithaq support',
  you: 'You',
  subject: 'Subject',
  subjectPlaceholder: 'For example: My withdrawal has not arrived',
  details: 'Details',
  detailsPlaceholder: 'What happened, when, and in which contract or payment?',
  files: 'Attachments',
  secretsNotice: 'We never ask for your password, codes or card number, so leave them out.',
  send: 'Send to support',
  sent: 'We have your ticket',
  reply: 'Your reply',
  sendReply: 'Send reply',
  replySent: 'Reply sent',
  close: 'Close ticket',
  closed: 'Ticket closed',
  full: 'This ticket has reached its message limit. Open a new one to continue.',
  agent: {
    closesTicket: 'Also close the ticket',
    sendAndClose: 'Send and close',
    hint: 'The reply comes from “Mithaq support”, and the case log records your name.',
  },
  errors: {
    daily_ticket_limit: 'You can open {{limit}} tickets a day. Reply to one, or try tomorrow.',
    ticket_message_limit: 'This ticket has reached {{limit}} messages. Open a new one.',
    ticket_changed: 'The user has added a message. Read it, then send your reply.',
  },
};
