import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZE, SPACE } from '@/constants/theme';
import { CODE } from '@/core/cloud/sign-in';
import { enterEarlierCode, sendCode, typeEmail } from '@/stores/account/sign-in';
import { useSignInStore } from '@/stores/cloud/sign-in-store';
import { Button } from '../ui/button';
import { TextField } from '../ui/field';
import { Icon, type IconName } from '../ui/icon';
import { Column, layout } from '../ui/layout';
import { Line } from '../ui/page';
import { PolicyLink } from '../ui/policy-link';
import { Text } from '../ui/text';

const TERMS: { icon: IconName; text: string }[] = [
  { icon: 'key', text: `No password: we mail you a ${CODE.digits}-digit code. A new address gets a new account.` },
  { icon: 'upload-cloud', text: 'Signing in uploads your plan to your account, to sync it between your devices.' },
  { icon: 'trash-2', text: 'You can delete the account, and all that it holds, in Settings.' },
];

export function EmailStep({ reason }: { reason: string }): ReactNode {
  const { email, error, busyWith } = useSignInStore();
  return (
    <>
      <Text>{reason}</Text>
      <TextField
        label="E-mail address"
        placeholder="name@example.com"
        value={email}
        error={error}
        onChangeText={typeEmail}
        onSubmitEditing={sendCode}
        submitBehavior="submit"
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <Column gap="xs">
        <Button label="Send code" isBusy={busyWith === 'sending'} onPress={sendCode} />
        <Button kind="quiet" label="I already have a code" disabled={busyWith !== null} onPress={enterEarlierCode} />
      </Column>
      <View>
        {TERMS.map(({ icon, text }) => (
          <Line key={icon} style={[layout.row, styles.term]}>
            <Icon name={icon} size={SIZE.smallIcon} />
            <Text variant="small" color="muted" style={layout.fill}>
              {text}
            </Text>
          </Line>
        ))}
        <PolicyLink />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ term: { gap: SPACE.md, paddingVertical: SPACE.sm } });
