import * as field from '@lost-pet/common/fields';
import { useQuery } from '@tanstack/react-query';
import { getCalendars, getLocales } from 'expo-localization';
import * as api from '../api/accounts';
import { fetchServerSetup } from '../api/http';
import { forgetAddress } from '../navigation/address';
import { beginSession, currentAccount, forgetAccount } from '../state/session';
import { saveEdit, useAction, useWithWaiting } from './useServerData';

export const useServerSetup = () =>
  useQuery({ queryKey: ['server'], queryFn: fetchServerSetup, staleTime: 60_000 });

const asList = (me) => [me];

export function useMe() {
  const query = useQuery({ queryKey: ['me'], queryFn: api.fetchMe, select: asList });
  return { ...query, data: useWithWaiting('profile', query.data)?.[0] };
}

export const profileEdit = (values) => ({
  kind: 'profile.change',
  id: currentAccount().userId,
  label: 'Your settings',
  values,
});

export const saveProfile = (values) => saveEdit(profileEdit(values));

export const NO_MAIL_SERVER = "This server sends no e-mail. The link is in the server's console.";

export function useResendConfirmation() {
  const sendsMail = useServerSetup().data?.sendsMail;
  return useAction(api.resendConfirmation, () =>
    sendsMail ? 'A new link is on its way.' : NO_MAIL_SERVER,
  );
}

export const useRoleRequest = () => useAction(api.requestRole);

export const signIn = async (details) => beginSession(await api.signIn(details));

export async function register(details) {
  const country = field.country.safeParse(getLocales()[0].regionCode).data;
  const timeZone = field.timeZone.safeParse(getCalendars()[0].timeZone).data;
  await beginSession(await api.register({ ...details, country, timeZone }));
}

/** Gives the sentence that says where the link went. */
export async function mailPasswordReset({ email }) {
  const { sendsMail } = await fetchServerSetup();
  await api.mailPasswordReset({ email });
  return sendsMail
    ? `If ${email} has an account, a link is on its way. It works for 1 hour.`
    : NO_MAIL_SERVER;
}

export async function signOut() {
  const account = currentAccount();
  await forgetAccount(account);
  forgetAddress();
  // The device has already forgotten the token, so it is signed out even with no connection.
  await api.signOut(account.token).catch(() => {});
}

export async function deleteAccount(details) {
  const account = currentAccount();
  await api.deleteAccount(details);
  await forgetAccount(account);
  forgetAddress();
}
