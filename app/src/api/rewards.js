import { http } from './http';

export const fetchWalks = (params) => http.get('/api/walks/v1', { params });
export const fetchPoints = (params) => http.get('/api/points/v1', { params });
export const convertPoints = (conversion) => http.post('/api/points/v1/convert', conversion);
