import QRCode from 'qrcode';
import { loadSettings } from '../../backend/commands/environment.js';
import { serve } from '../../backend/commands/serve.js';
import { unusedStarterTags } from '../../backend/tags/tags.js';
import { spellTagCode, tagQrText } from '../../common/tagCode.js';
import { onLan } from './lan.js';

async function showStarterTags({ db, settings: { publicUrl } }) {
  const codes = await unusedStarterTags(db);
  if (!codes.length)
    return console.log('\nNo starter tags are left. Make more with: npx lost-pet tags mint 4');
  console.log(`\nUnused starter tags: ${codes.map(spellTagCode).join('  ')}`);
  console.log(
    await QRCode.toString(tagQrText(publicUrl, codes[0]), { type: 'terminal', small: true }),
  );
  console.log(
    `Activate ${spellTagCode(codes[0])} in the app, then scan this code or open ${publicUrl}/t/${codes[0]}`,
  );
}

export async function serveWithStarterTags({ lan }) {
  const { settings, prepare } = lan ? await onLan(loadSettings()) : { settings: loadSettings() };
  const { services } = await serve(settings, { prepare });
  await showStarterTags(services);
  console.log(
    lan
      ? `Phones on this network can open ${settings.publicUrl}. Each warns once about the self-signed certificate.`
      : 'To scan with a phone on this Wi-Fi, run: npm start -- --lan',
  );
}
