import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** "2027-01-08" or a timestamp gives "8 Jan 2027". */
export const formatShortDate = isoText => format(parseISO(isoText), 'd MMM yyyy');

/** A timestamp gives "8 Jan 2027, 14:05" in the device's time zone. */
export const formatTimestamp = isoText => format(parseISO(isoText), 'd MMM yyyy, HH:mm');

/** A Date gives "2027-01-08" in the device's time zone. */
export const formatIsoDate = date => format(date, 'yyyy-MM-dd');

/** A timestamp gives "14:05" in the device's time zone. */
export const formatTimeOfDay = isoText => format(parseISO(isoText), 'HH:mm');
