import * as api from '../api/rewards';
import { useAction, usePages } from './useServerData';

export const useWalks = (petId) => usePages('walks', api.fetchWalks, { petId });
export const usePoints = () => usePages('points', api.fetchPoints);
export const useConvertPoints = () => useAction(api.convertPoints, () => 'Credit added');
