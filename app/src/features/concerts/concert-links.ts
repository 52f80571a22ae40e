import {
  formatCalendarTitle,
  formatConcertLocation,
  getConcertCalendarPath,
  getConcertPeriod,
  getVenueMapUrl,
  type Concert,
} from '@wind-band/contract/concerts';
import { addDays } from '@wind-band/contract/tokyo-time';
import { Platform } from 'react-native';

export function getConcertPageUrl(serverUrl: string, concertId: string): string {
  return `${serverUrl}/concerts/${concertId}`;
}

/** Returns a link that searches for the venue in the phone's own map app. */
export function getMapUrl(concert: Concert): string {
  if (Platform.OS !== 'ios') return getVenueMapUrl(concert);
  return `https://maps.apple.com/?q=${encodeURIComponent(formatConcertLocation(concert))}`;
}

function listEventBounds({ date, startTime }: Concert): string[] {
  if (startTime === null) return [date, addDays(date, 1)];
  const { start, end } = getConcertPeriod(date, startTime);
  return [start.toISOString(), end.toISOString()];
}

export function getGoogleCalendarUrl(serverUrl: string, concert: Concert): string {
  const parameters = new URLSearchParams({
    action: 'TEMPLATE',
    text: formatCalendarTitle(concert),
    dates: listEventBounds(concert)
      .join('/')
      .replace(/[-:]|\.000/g, ''),
    location: formatConcertLocation(concert),
    details: getConcertPageUrl(serverUrl, concert.id),
  });
  return `https://calendar.google.com/calendar/render?${parameters.toString()}`;
}

/** iOS offers to add an iCalendar file to the calendar. Android would only download it, so it gets a prefilled event. */
export function getCalendarUrl(serverUrl: string, concert: Concert): string {
  if (Platform.OS === 'android') return getGoogleCalendarUrl(serverUrl, concert);
  return serverUrl + getConcertCalendarPath(concert.id);
}
