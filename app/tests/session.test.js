import {
  inTouch,
  killApp,
  launch,
  launchAs,
  launchInBackground,
  phone,
  press,
  rememberSignIn,
  screen,
  see,
  signIn,
  type,
} from './support/app';
import { signUp, taggedPet } from './support/backend';

describe('the sign-in', () => {
  test('is kept in the keychain alone, readable while locked, and survives a restart', async () => {
    const { owner } = await taggedPet();
    launch();
    await signIn(owner);

    const { value, keychainAccessible } = phone.keychain.get('session.v1');
    const [userId, token] = value.split(' ');
    const me = await owner.with({ authorization: `Bearer ${token}` }).get('/api/accounts/v1/me');
    expect([userId, me.id]).toEqual([owner.user.id, owner.user.id]);
    expect(keychainAccessible).toBe('afterFirstUnlockThisDeviceOnly');

    await killApp();
    launch();
    await see('Luna');
    expect([...phone.storage].join()).not.toContain(token);
  });

  test("of a new account takes the phone's country and time zone", async () => {
    launch();
    await press('Create an account');
    await type('E-mail', 'newcomer@example.com');
    await type('Password', 'a long password');
    await press('Create account');
    await see('Add your first pet');
    const { responseText } = phone.network.requests.find(({ url }) => url.endsWith('/register'));
    expect(JSON.parse(responseText).user).toMatchObject({
      country: 'GB',
      timeZone: 'Europe/London',
    });
  });

  test('outlasts a keychain that cannot be read', async () => {
    rememberSignIn((await taggedPet()).owner);
    phone.isKeychainLocked = true;
    launch();
    await see(/Your sign-in could not be read/);
    expect(screen.queryByText('Welcome back')).toBeNull();

    phone.isKeychainLocked = false;
    await press('Retry');
    await see('Luna');
  });

  test('ends when the server answers 401', async () => {
    const person = await signUp();
    await launchAs(person);
    phone.leaveApp();
    await inTouch();
    phone.network.silenceSockets();
    await person.post('/api/accounts/v1/logout', {});
    phone.returnToApp();

    await see('Welcome back');
    expect(phone.network.requests.map(({ status }) => status)).toContain(401);
    expect(phone.keychain.size).toBe(0);
  });
});

describe("the server's address", () => {
  function addressWith({ hostUri, setting = '' }) {
    phone.config.hostUri = hostUri;
    process.env.EXPO_PUBLIC_API_URL = setting;
    phone.setOnline(false);
    launchInBackground();
    return require('../src/api/http').http.defaults.baseURL;
  }

  test('is the machine that serves the bundle in development', () => {
    expect(addressWith({ hostUri: 'laptop.test:8081' })).toBe('http://laptop.test:3000');
  });

  test('comes from EXPO_PUBLIC_API_URL in a release', () => {
    expect(addressWith({ setting: 'https://pets.test/' })).toBe('https://pets.test');
  });

  test('is asked for by name when a release has none', () => {
    expect(() => addressWith({})).toThrow('Set EXPO_PUBLIC_API_URL');
  });
});
