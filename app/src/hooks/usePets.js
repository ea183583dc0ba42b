import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import * as api from '../api/pets';
import { FLEETING, oneOf, useAction, useWithWaiting } from './useServerData';

const UNSENT_PET = { isUnsent: true, status: 'safe', tags: [], latestScan: null, lostAlert: null };
const NONE = [];
const PETS = { queryKey: ['pets'], queryFn: api.fetchPets };

export function usePets() {
  const query = useQuery(PETS);
  return { ...query, data: useWithWaiting('pet', query.data, UNSENT_PET) };
}

export const usePet = (petId) => oneOf(usePets(), petId);

/** A query about one pet. A pet that the server does not have yet gives `whenUnsent`. */
function usePetQuery(name, petId, queryFn, whenUnsent) {
  const { data: pet, ...petQuery } = usePet(petId);
  const query = useQuery({
    queryKey: [name, petId],
    queryFn,
    enabled: Boolean(pet) && !pet.isUnsent,
  });
  if (!pet) return petQuery;
  return pet.isUnsent ? { ...query, data: whenUnsent } : query;
}

export function useEntries(petId) {
  const query = usePetQuery('entries', petId, () => api.fetchEntries(petId), NONE);
  return {
    ...query,
    data: useWithWaiting('entry', query.data)?.filter((entry) => entry.petId === petId),
  };
}

/** Its `data` is null when the pet has no caretaker. */
export function useCaretaker(petId) {
  async function fetchIfAny({ client }) {
    const pets = await client.fetchQuery(PETS);
    return pets.some((pet) => pet.id === petId && pet.hasCaretaker)
      ? api.fetchCaretaker(petId)
      : null;
  }
  const { data, ...query } = usePetQuery('caretaker', petId, fetchIfAny, null);
  const saved = useMemo(
    () => (data === null ? NONE : data && [{ ...data, id: petId }]),
    [data, petId],
  );
  const caretakers = useWithWaiting('caretaker', saved);
  return { ...query, data: caretakers && (caretakers.find(({ id }) => id === petId) ?? null) };
}

export const useApplyCaretaker = () =>
  useAction(api.applyCaretakerToAll, ({ name }) => `${name} now covers all your pets.`);
export const useRenewLink = () =>
  useAction(api.renewCaretakerLink, () => 'The old link has stopped working.');

export const useEntrustedPets = () =>
  useQuery({ queryKey: ['entrusted'], queryFn: api.fetchEntrustedPets });
export const useWalkers = (petId) =>
  usePetQuery('walkers', petId, () => api.fetchWalkers(petId), NONE);
export const useEntrust = () => useAction(api.entrustPet);
export const useWithdrawTrust = () => useAction(api.withdrawTrust);

export const useActivateTag = () => useAction(api.activateTag);
export const useRetireTag = () => useAction(api.retireTag, () => 'Tag retired');

export const usePreviewUrl = (petId) =>
  useQuery({
    queryKey: ['preview', petId],
    queryFn: () => api.fetchPreviewUrl(petId),
    ...FLEETING,
    networkMode: 'online',
    staleTime: 'static',
    gcTime: 0,
  });
