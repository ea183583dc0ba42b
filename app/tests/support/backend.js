const { actions, processes } = globalThis.host;

export const { addEntry, north, PARK, reportLost, setCaretaker, walkOf } = actions;

const TAGS_PER_FILE = 40;

let env, running, codes;

async function serve() {
  running = await processes.serveByCommand(env);
  env.PORT = running.url.split(':').at(-1);
}

// Each file that imports this has a real server of its own, which it is free to kill.
beforeAll(async () => {
  env = { DATA_DIR: await processes.tempFolder() };
  await serve();
  codes = await processes.mintByCommand(TAGS_PER_FILE, env);
});

beforeEach(() => {
  process.env.EXPO_PUBLIC_API_URL = running.url;
});

export const killServer = () => running.stop('SIGKILL');
export const restartServer = serve;

afterAll(killServer);

export const unusedCode = () => codes.pop();
export const signUp = (profile) => actions.signUp(running.url, profile);
export const scanTag = (code) => actions.scanTag(running.url, code);

/** An owner with a number, a dog called Luna and an active tag. */
export async function taggedPet(profile) {
  const owner = await signUp({ phone: actions.OWNER_PHONE, ...profile });
  const [pet, code] = [await actions.addPet(owner), unusedCode()];
  await owner.post('/api/tags/v1/activate', { code, petId: pet.id });
  return { owner, pet, code };
}
