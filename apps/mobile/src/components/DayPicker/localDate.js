// Pickers speak in the device's own zone. Only the calendar day that they show is carried across,
// so 1 March stays 1 March wherever the phone is.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const toLocalDate = (day) => parseISO(day);

export const toDay = (localDate) => format(localDate, 'yyyy-MM-dd');
