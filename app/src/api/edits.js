import { MINUTE, SECOND } from '@lost-pet/common/time';
import { http } from './http';

// A sighting sent at once takes the server's time, which a phone's wrong clock cannot upset.
const timeOf = (madeAt) =>
  Date.now() - madeAt > 2 * SECOND ? new Date(madeAt).toISOString() : undefined;

const recordCalls = (subject, path) => ({
  [`${subject}.create`]: ({ id, values }) => ['post', path, { id, ...values }],
  [`${subject}.change`]: ({ id, values }) => ['patch', `${path}/${id}`, values],
  [`${subject}.remove`]: ({ id }) => ['delete', `${path}/${id}`],
});

/** Everything that can wait for a connection. Each is safe to send twice. */
const CALLS = {
  ...recordCalls('pet', '/api/pets/v1'),
  ...recordCalls('entry', '/api/medical/v1'),
  'profile.change': ({ values }) => ['patch', '/api/accounts/v1/me', values],
  'caretaker.create': ({ id, values }) => ['put', `/api/caretakers/v1/${id}`, values],
  'caretaker.remove': ({ id }) => ['delete', `/api/caretakers/v1/${id}`],
  'sighting.create': ({ id, values, madeAt }) => [
    'post',
    `/api/lost/v1/${values.petId}/sightings`,
    { id, at: timeOf(madeAt), ...values },
  ],
  'walk.create': ({ id, values }) => ['post', '/api/walks/v1', { id, ...values }, 2 * MINUTE],
};

export const EDIT_KINDS = Object.keys(CALLS);

async function uploadPhoto({ token, photo, onProgress }) {
  const form = new FormData();
  form.append('photo', photo);
  onProgress(0);
  const { url } = await http.post('/api/photos/v1', form, {
    token,
    timeout: 5 * MINUTE,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return url;
}

export async function sendEdit(edit, options) {
  const values = options.photo
    ? { ...edit.values, [edit.photoField]: await uploadPhoto(options) }
    : edit.values;
  const [method, url, data, timeout] = CALLS[edit.kind]({ ...edit, values });
  try {
    await http.request({ method, url, data, timeout, token: options.token });
  } catch (error) {
    const isAlreadyGone = method === 'delete' && error.status === 404;
    if (!isAlreadyGone) throw error;
  }
}
