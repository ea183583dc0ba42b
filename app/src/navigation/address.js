// A phone app has no address bar.
export const linking = undefined;
export const isDeepLink = () => false;
export const forgetAddress = () => {};
