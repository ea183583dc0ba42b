export const ACTIVATION_POINTS = 100;
export const SIGHTING_POINTS = 20;
export const METRES_PER_POINT = 100;
export const MOST_POINTS_PER_WALK = 50;
export const CENTS_PER_POINT = 1;

export const pointsForWalk = ({ verified, distanceM }) =>
  verified ? Math.min(MOST_POINTS_PER_WALK, Math.floor(distanceM / METRES_PER_POINT)) : 0;
