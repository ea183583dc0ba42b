export const locationDenied = () =>
  new Error('Location is not allowed. Allow it for this app in your settings, then try again.');

export const locationUnknown = () =>
  new Error('Your location could not be found. Turn location on, then try again.');
