/** Size limits that forms and the server both enforce. docs/limits.md publishes them. */
export const MAX = {
  petName: 40,
  breed: 60,
  ownerMessage: 280,
  note: 200,
  medicalTitle: 80,
  medicalDetail: 500,
  personName: 60,
  city: 80,
  password: 200,
  photoBytes: 25 * 1024 * 1024,
  photoPixels: 120_000_000,
  walkPoints: 50_000,
};

export const MIN_PASSWORD = 8;
