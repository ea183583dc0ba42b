import { PageView } from '../components/tags/PageView';
import { Loaded, Screen } from '../components/ui';
import { usePreviewUrl } from '../hooks/usePets';

export function PreviewScreen({ route }) {
  return (
    <Screen title="What a finder sees" fills>
      <Loaded query={usePreviewUrl(route.params.petId)}>
        {(url) => <PageView url={url} title="The public page" />}
      </Loaded>
    </Screen>
  );
}
