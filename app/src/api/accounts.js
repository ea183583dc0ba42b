import { joinExtension } from '@lost-pet/common/phone';
import { http } from './http';

/** Forms and links work with a number and its extension as one text. */
export const withWholePhone = (record) => ({
  ...record,
  phone: joinExtension(record.phone, record.phoneExtension),
});

export const register = (details) => http.post('/api/accounts/v1/register', details);
export const signIn = (details) => http.post('/api/accounts/v1/login', details);
export const signOut = (token) => http.post('/api/accounts/v1/logout', {}, { token });
export const mailPasswordReset = (details) =>
  http.post('/api/accounts/v1/forgot-password', details);
export const resendConfirmation = () => http.post('/api/accounts/v1/resend-confirmation', {});
export const fetchMe = () => http.get('/api/accounts/v1/me').then(withWholePhone);
export const requestRole = (role) => http.post('/api/accounts/v1/role-request', { role });
export const deleteAccount = (data) => http.delete('/api/accounts/v1/me', { data });
