import { tagQrText } from '@lost-pet/common/tagCode';
import { killApp, launch, launchAs, phone, press, screen, see, type, waitFor } from './support/app';
import { taggedPet, unusedCode } from './support/backend';

let owner, pet;

async function open(name) {
  ({ owner, pet } = await taggedPet());
  await launchAs(owner, { stack: [{ name, params: { petId: pet.id } }] });
}

describe('Activate Tag', () => {
  beforeEach(() => open('ActivateTag'));

  const activations = () => phone.network.requests.filter(({ url }) => url.endsWith('/activate'));

  async function holdUp(code) {
    await press('Scan with camera');
    await screen.findByTestId('camera');
    for (let frame = 0; frame < 5; frame += 1) phone.showToCamera(tagQrText(owner.url, code));
  }

  test('activates once, though the camera reads the code in every frame', async () => {
    await holdUp(unusedCode());
    await see('Tag is active');
    expect(activations()).toHaveLength(1);
  });

  test('can scan again after a tag that is taken', async () => {
    await holdUp((await taggedPet()).code);
    await see('Tag already activated');
    await holdUp(unusedCode());
    await see('Tag is active');
    expect(activations()).toHaveLength(2);
  });

  test('falls back to typing when the camera is denied', async () => {
    phone.permissions.camera.answer = 'denied';
    await press('Scan with camera');
    await see(/The camera is not allowed or not available/);
    expect(screen.queryByTestId('camera')).toBeNull();
    await type('Tag code', unusedCode().toLowerCase());
    await press('Activate');
    await see('Tag is active');
  });
});

describe("a pet's photo", () => {
  const HEIC = { mimeType: 'image/heic', width: 3024, height: 4032, fileSize: 2_400_000 };

  beforeEach(() => open('EditPet'));

  async function pick(button, photo) {
    phone.nextPhoto = photo;
    await press(button);
    await see('Remove photo');
  }

  async function uploadedPhoto() {
    await globalThis.host.actions.eventually(
      async () => (await owner.get(`/api/pets/v1/${pet.id}`)).photoUrl,
    );
    expect(phone.network.uploads).toHaveLength(1);
    return globalThis.host.sharp(phone.network.uploads[0]).metadata();
  }

  test('in HEIC is shrunk and sent as a JPEG', async () => {
    await pick('Choose photo', HEIC);
    await press('Save');
    expect(await uploadedPhoto()).toMatchObject({ format: 'jpeg', width: 1500, height: 2000 });
  });

  test('from the camera is not enlarged', async () => {
    await pick('Take photo', { mimeType: 'image/jpeg', width: 800, height: 600 });
    await press('Save');
    expect(await uploadedPhoto()).toMatchObject({ format: 'jpeg', width: 800, height: 600 });
  });

  test('saved offline outlasts a restart and an emptied cache, and is cleared once sent', async () => {
    await pick('Choose photo', HEIC);
    phone.setOnline(false);
    await press('Save');
    await see(/Kept on this device/);
    await killApp();
    phone.emptyCache();
    phone.setOnline(true);
    launch();
    expect(await uploadedPhoto()).toMatchObject({ format: 'jpeg', height: 2000 });
    await waitFor(() => expect([...phone.files.keys()]).toEqual([]));
  });

  test('cannot be taken with the camera denied, and the form says so', async () => {
    phone.permissions.camera.answer = 'denied';
    await press('Take photo');
    await see(/The camera is not allowed. Allow it in your settings/);
    expect(screen.queryByText('Remove photo')).toBeNull();
  });
});
