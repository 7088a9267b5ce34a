import { joinDetails } from '../../utils/joinDetails';

/** Gives "Niamh Byrne · BYR/2026/014". */
export const describeMatter = ({ clientName, reference }) => joinDetails(clientName, reference);
