export const ACTIVATION_POINTS = 100;
export const SIGHTING_POINTS = 20;
export const METRES_PER_POINT = 100;
export const MOST_POINTS_PER_WALK = 50;
export const CENTS_PER_POINT = 1;

// Steps that make exactly 1,200 m can add up to 1,199.99.
const SUMMING_ERROR_M = 0.05;

export const pointsForWalk = ({ verified, metres }) =>
  verified
    ? Math.min(MOST_POINTS_PER_WALK, Math.floor((metres + SUMMING_ERROR_M) / METRES_PER_POINT))
    : 0;
