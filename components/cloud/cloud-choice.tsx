import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { describeFallback } from '@/core/cloud/describe-failure';
import { hasCloudModel, isCloudSetUp } from '@/services/cloud/settings';
import { cancelCloudText, readDraftInCloud, useCloudTextStore } from '@/stores/capture/cloud-text-store';
import { useDraftStore } from '@/stores/capture/draft-store';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Icon } from '../ui/icon';
import { layout, Row } from '../ui/layout';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';
import { RunsLine } from './runs-line';

/** A quiet second opinion on the text in the box. The device's own reading is the default. */
export function CloudChoice(): ReactNode {
  const { isReading, failure } = useCloudTextStore();
  const isRead = useDraftStore(({ supplied, text }) => supplied?.parser === 'cloud' && supplied.text === text);
  const isFromPhoto = useDraftStore(({ source }) => source === 'photo');
  if (isFromPhoto) return null;
  return (
    <View>
      {failure && <Banner tone="info" text={describeFallback(failure)} />}
      {isReading || isRead ? (
        <Row style={styles.status}>
          {isReading ? <Spinner /> : <Icon name="check" color="done" size={SIZE.smallIcon} />}
          <Text variant="label" role="status" aria-live="polite" style={layout.fill}>
            {isReading ? 'Parsing in the cloud…' : 'Parsed in the cloud'}
          </Text>
          {isReading && <Button kind="quiet" label="Cancel" onPress={cancelCloudText} />}
        </Row>
      ) : (
        <Button kind="quiet" icon="cloud" label="Use cloud parsing" onPress={readDraftInCloud} style={styles.offer} />
      )}
      {!isReading && !isRead && isCloudSetUp() && (
        <Text variant="caption" color="muted">
          {hasCloudModel()
            ? 'A language model splits and names the items.'
            : 'It only mends mistyped dates and times. Otherwise it finds the same as this device.'}
        </Text>
      )}
      <RunsLine namesCost={!isRead} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: SIZE.target },
  offer: { alignSelf: 'flex-start', marginLeft: -SPACE.sm },
});
