import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes } from '../styles/theme';
import { currentPlace, mayLocate } from '../utils/location';
import { FLEETING, useAction } from './useServerData';

export const useIsWide = () => useWindowDimensions().width >= sizes.wide;

export function useNow(everyMs) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

/** Where this device is, if that is already allowed; `locate` asks. It never leaves the device. */
export function useOwnPlace() {
  const queryFn = async () => ((await mayLocate()) ? currentPlace() : null);
  const { data } = useQuery({
    queryKey: ['ownPlace'],
    queryFn,
    gcTime: 0,
    ...FLEETING,
    staleTime: 'static',
  });
  const locate = useAction(currentPlace);
  return { place: locate.result ?? data, locate };
}
