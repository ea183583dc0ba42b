export default { expoConfig: globalThis.phone?.config };
