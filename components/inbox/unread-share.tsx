import { type ReactNode, useEffect, useState } from 'react';
import { nounOf } from '@/core/shares/describe-share';
import type { Share } from '@/core/shares/share';
import { logged } from '@/services/log';
import { keptFile } from '@/services/shares/kept-files';
import { useAccountStore } from '@/stores/cloud/account-store';
import { useProgressStore } from '@/stores/shares/progress-store';
import { readShare, signInAndRead } from '@/stores/shares/read-share';
import { RunsLine } from '../cloud/runs-line';
import { Thumbnail } from '../photo/thumbnail';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { layout, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { ReadingLine } from './reading-line';

const TERMS: Partial<Record<Share['kind'], string>> = {
  photo: 'Pictures are read in the cloud, and none is kept there.',
  pdf: 'PDFs are read in the cloud, and none is kept there. Typed pages are free; a scan uses 1 run.',
};

function KeptPicture({ share: { id, picture } }: { share: Share }): ReactNode {
  const [base64, setBase64] = useState<string>();
  useEffect(() => {
    keptFile(id).then(setBase64, logged('showing a shared picture'));
  }, [id]);
  return picture && base64 ? <Thumbnail photo={{ ...picture, base64 }} /> : null;
}

/** What reading a share involves, and the button that starts it. */
export function UnreadShare({ share }: { share: Share }): ReactNode {
  const { isReading, setback, needsSignIn } = useProgressStore((all) => all[share.id]) ?? {};
  const isSignedOut = useAccountStore((state) => state.account === null);
  const isPhoto = share.kind === 'photo';
  const noun = nounOf(share);
  return (
    <>
      {TERMS[share.kind] ? (
        <Row gap="md">
          {isPhoto && <KeptPicture share={share} />}
          <Text variant="small" color="muted" style={layout.fill}>
            {TERMS[share.kind]}
          </Text>
        </Row>
      ) : null}
      {setback ? <Banner tone="info" text={setback} /> : null}
      {isReading ? (
        <ReadingLine shareId={share.id} noun={noun} />
      ) : isSignedOut && (isPhoto || needsSignIn) ? (
        <Button kind="secondary" icon="log-in" label="Sign in to read it" onPress={() => signInAndRead(share)} />
      ) : (
        <Button kind="secondary" label={`Read this ${noun}`} onPress={() => readShare(share)} />
      )}
      {isPhoto && <RunsLine namesCost />}
    </>
  );
}
