import { Mailbox } from '../accounts/mailbox';

const query = new URLSearchParams(location.search);

/** The server that `npm run dev` started, unless the query string names another one. */
export const server = {
  apiUrl: query.get('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? '',
  mailbox: new Mailbox(query.get('mailUrl') ?? process.env.EXPO_PUBLIC_MAIL_URL ?? ''),
};
