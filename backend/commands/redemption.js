import { setRedemption } from '../points/ledger.js';
import { withServices } from './environment.js';

export async function redemption(state) {
  await withServices(({ db }) => setRedemption(db, state === 'on'));
  console.log(`Redemption is ${state}.`);
}
