import { withWholePhone } from './accounts';
import { http } from './http';

/** For lists that the server caps at one page. */
const fetchAll = async (path, params) =>
  (await http.get(path, { params: { ...params, limit: 200 } })).items;

export const fetchPets = () => fetchAll('/api/pets/v1');
export const fetchEntrustedPets = () => fetchAll('/api/pets/v1/entrusted');
export const fetchEntries = (petId) => fetchAll('/api/medical/v1', { petId });

export const fetchWalkers = (petId) => fetchAll(`/api/pets/v1/${petId}/walkers`);
export const entrustPet = ({ petId, email }) =>
  http.post(`/api/pets/v1/${petId}/walkers`, { email });
export const withdrawTrust = ({ petId, walkerId }) =>
  http.delete(`/api/pets/v1/${petId}/walkers/${walkerId}`);

export const activateTag = (details) => http.post('/api/tags/v1/activate', details);
export const retireTag = (code) => http.post(`/api/tags/v1/${code}/retire`, {});
export const fetchPreviewUrl = async (petId) =>
  http.getUri(await http.post('/api/finder/v1/previews', { petId }));

export const fetchCaretaker = (petId) =>
  http
    .get(`/api/caretakers/v1/${petId}`)
    .then(withWholePhone, (error) => (error.status === 404 ? null : Promise.reject(error)));
export const applyCaretakerToAll = (petId) =>
  http.post(`/api/caretakers/v1/${petId}/apply-to-all`, {});
export const renewCaretakerLink = (petId) => http.post(`/api/caretakers/v1/${petId}/new-link`, {});
