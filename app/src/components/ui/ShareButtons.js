import { setStringAsync } from 'expo-clipboard';
import { showProblem, showToast } from '../../state/toast';
import { canShare, shareText } from '../../utils/outside';
import { Button } from './Button';

/** Copy puts `text` on the clipboard; Share hands the fuller `message` to the share sheet. */
export function ShareButtons({ text, message }) {
  const copy = () => setStringAsync(text).then(() => showToast('Copied'), showProblem);
  return (
    <>
      <Button grows look="secondary" icon="content-copy" label="Copy" onPress={copy} />
      {canShare && (
        <Button
          grows
          look="secondary"
          icon="share-variant"
          label="Share"
          onPress={() => shareText(message)}
        />
      )}
    </>
  );
}
