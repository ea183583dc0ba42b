const PATHS = {
  phone: 'M5 4h4l2 5-2.5 1.5a11 11 0 0 0 5 5L15 13l5 2v4l-2 2A16 16 0 0 1 3 6z',
  chat: 'M3 21l1.6-4.8a8.5 8.5 0 1 1 3.2 3.2z',
  pin: 'M12 22 6 14a7.3 7.3 0 1 1 12 0zm0-14a2 2 0 1 0 .01 0',
  warning: 'M12 3 2 20h20zm0 7v4m0 3v.1',
  tick: 'm4 13 5 5L20 7',
  paw: 'M12 12c-3 0-6 5-5 7s3 0 5 0 4 2 5 0-2-7-5-7M4 10v1m5-6v2m6-2v2m5 3v1',
};

export const icons = Object.fromEntries(
  Object.entries(PATHS).map(([name, path]) => [
    name,
    `<svg viewBox="0 0 24 24" aria-hidden="true"><path d="${path}"/></svg>`,
  ]),
);
