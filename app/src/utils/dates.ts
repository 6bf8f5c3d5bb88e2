import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {formatDistanceToNowStrict} from 'date-fns/formatDistanceToNowStrict';

type When = string | number | Date;

export const formatDate = (when: When) => format(when, 'MMM d, yyyy');

export const formatDateTime = (when: When) => format(when, 'MMM d, h:mm a');

export const formatAge = (when: When) =>
  differenceInMinutes(Date.now(), when) < 1 ? 'just now' : `${formatDistanceToNowStrict(when)} ago`;
