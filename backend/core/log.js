import pino from 'pino';

export const createLog = (destination = pino.destination(2)) =>
  pino(
    {
      level: 'warn',
      // Drivers attach the failing row to their errors, so only these parts are written.
      serializers: { err: (error) => ({ code: error.code, stack: error.stack }) },
    },
    destination,
  );
