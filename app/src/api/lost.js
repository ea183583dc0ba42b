import { MINUTE } from '@lost-pet/common/time';
import { http } from './http';

/** The answer waits for the final count, which takes a while in a large city. */
const CITY_WIDE = { timeout: 2 * MINUTE };

export const reportLost = ({ petId, city }) =>
  http.post(`/api/lost/v1/${petId}/report`, { city }, CITY_WIDE);
export const reportSlipped = (petId) => http.post(`/api/lost/v1/${petId}/slipped`, {}, CITY_WIDE);
export const markFound = (petId) => http.post(`/api/lost/v1/${petId}/found`, {});
export const fetchRoute = async (petId) => (await http.get(`/api/lost/v1/${petId}/route`)).items;
export const fetchLostAlert = (alertId) => http.get(`/api/lost/v1/alerts/${alertId}`);
