import { QUICK_REPLIES, replyInput } from '@lost-pet/common/inputs';
import { useReply } from '../../hooks/useAlerts';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { spellTime } from '../../utils/format';
import { Submit, TextField } from '../forms';
import { Banner, Button, ButtonRow, Card, Text } from '../ui';

function ReplyForm({ scanId }) {
  const reply = useReply();
  const form = useCheckedForm(
    () => replyInput,
    { text: '' },
    ({ text }) => reply.call({ scanId, text }),
  );
  return (
    <>
      <ButtonRow>
        {Object.entries(QUICK_REPLIES).map(([quick, label]) => (
          <Button key={quick} grows label={label} onPress={() => reply.run({ scanId, quick })} />
        ))}
      </ButtonRow>
      <TextField form={form} name="text" label="Or write a reply" />
      <Submit form={form} look="secondary" label="Send reply" />
    </>
  );
}

export function Replies({ scan }) {
  return (
    <Card title="Reply to the finder">
      <Text kind="detail">
        {scan.canReply
          ? 'Your reply appears on the page that they have open.'
          : "The finder's page closed 12 hours after the scan."}
      </Text>
      {scan.replies.map(({ by, name, quick, text, at }, index) => (
        <Banner
          key={index}
          tone="good"
          icon="check"
          title={text ?? QUICK_REPLIES[quick]}
          text={`${by === 'owner' ? 'You' : name} replied at ${spellTime(at)}`}
        />
      ))}
      {scan.canReply && <ReplyForm scanId={scan.id} />}
    </Card>
  );
}
