import { useQuery } from '@tanstack/react-query';
import * as api from '../api/lost';
import { currentPlace } from '../utils/location';
import { saveEdit, useAction } from './useServerData';

export const useReportLost = () => useAction(api.reportLost);
export const useReportSlipped = () => useAction(api.reportSlipped);
export const useMarkFound = () => useAction(api.markFound, ({ name }) => `Welcome home, ${name}.`);

export const usePetRoute = (petId) =>
  useQuery({ queryKey: ['route', petId], queryFn: () => api.fetchRoute(petId) });

export const useLostAlert = (alertId, options) =>
  useQuery({
    queryKey: ['lostAlert', alertId],
    queryFn: () => api.fetchLostAlert(alertId),
    ...options,
  });

export async function reportSighting(pet, note) {
  const { lat, lng } = await currentPlace();
  const sighting = {
    kind: 'sighting.create',
    label: `Sighting of ${pet.name}`,
    values: { petId: pet.id, lat, lng, note },
  };
  await saveEdit(sighting, 'Sighting sent. Thank you.');
}
